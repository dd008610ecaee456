import { CommunitiesScreen } from '@/features/communities/CommunitiesScreen';

export default function CommunitiesRoute() {
  return <CommunitiesScreen />;
}
