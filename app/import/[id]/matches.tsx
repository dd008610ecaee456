import { useLocalSearchParams } from 'expo-router';

import { AmbiguousEntriesScreen } from '@/features/imports/AmbiguousEntriesScreen';
import { ImportSignInGuard } from '@/features/imports/ImportSignInGuard';

export default function AmbiguousEntriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ImportSignInGuard>
      <AmbiguousEntriesScreen importId={id} />
    </ImportSignInGuard>
  );
}
