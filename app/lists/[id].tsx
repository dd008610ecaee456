import { useLocalSearchParams } from 'expo-router';

import { PublicListScreen } from '@/features/lists/PublicListScreen';

export default function PublicListRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PublicListScreen listId={id} />;
}
