import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/imports/ImportScreen';
import { ImportSignInGuard } from '@/features/imports/ImportSignInGuard';

export default function ImportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ImportSignInGuard>
      <ImportScreen importId={id} />
    </ImportSignInGuard>
  );
}
