import { useLocalSearchParams } from 'expo-router';

import { ImportSignInGuard } from '@/features/imports/ImportSignInGuard';
import { NoticesScreen } from '@/features/imports/NoticesScreen';

export default function NoticesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ImportSignInGuard>
      <NoticesScreen importId={id} />
    </ImportSignInGuard>
  );
}
