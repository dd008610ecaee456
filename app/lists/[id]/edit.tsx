import { useLocalSearchParams } from 'expo-router';

import { EditListScreen } from '@/features/custom-lists/EditListScreen';

export default function EditListRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditListScreen listId={id} />;
}
