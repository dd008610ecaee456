import { useLocalSearchParams } from 'expo-router';

import { FollowListScreen } from '@/features/follows/FollowListScreen';

export default function FollowersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FollowListScreen userId={id} initialListName="followers" />;
}
