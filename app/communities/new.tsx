import { NewCommunityScreen } from '@/features/communities/NewCommunityScreen';

export default function NewCommunityRoute() {
  return <NewCommunityScreen />;
}
