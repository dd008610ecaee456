import { useLocalSearchParams } from 'expo-router';

import { EditCommunityScreen } from '@/features/communities/EditCommunityScreen';

export default function EditCommunityRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditCommunityScreen communityId={id} />;
}
