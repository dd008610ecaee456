import { useLocalSearchParams } from 'expo-router';

import { DiaryEntriesScreen } from '@/features/imports/DiaryEntriesScreen';
import { ImportSignInGuard } from '@/features/imports/ImportSignInGuard';

export default function DiaryEntriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ImportSignInGuard>
      <DiaryEntriesScreen importId={id} />
    </ImportSignInGuard>
  );
}
