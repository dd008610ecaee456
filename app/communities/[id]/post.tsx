import { useLocalSearchParams } from 'expo-router';

import { NewPostScreen } from '@/features/communities/NewPostScreen';

export default function NewPostRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NewPostScreen communityId={id} />;
}
