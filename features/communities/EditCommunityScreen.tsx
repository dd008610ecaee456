import { CommunityForm } from './CommunityForm';
import { CommunityLoader } from './CommunityLoader';

export function EditCommunityScreen({ communityId }: { communityId: string }) {
  return (
    <CommunityLoader communityId={communityId} isOwnerOnly>
      {(community) => <CommunityForm community={community} />}
    </CommunityLoader>
  );
}
