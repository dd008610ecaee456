import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/features/imports/ImportScreen';

export default function ImportRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ImportScreen importId={id} />;
}
