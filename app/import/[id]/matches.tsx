import { useLocalSearchParams } from 'expo-router';

import { AmbiguousEntriesScreen } from '@/features/imports/AmbiguousEntriesScreen';

export default function AmbiguousEntriesRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AmbiguousEntriesScreen importId={id} />;
}
