import { useLocalSearchParams } from 'expo-router';

import { MembersScreen } from '@/features/communities/MembersScreen';

export default function MembersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MembersScreen communityId={id} />;
}
