import { PostComposer } from '@/features/posts/PostComposer';

import { CommunityLoader } from './CommunityLoader';

export function NewPostScreen({ communityId }: { communityId: string }) {
  return (
    <CommunityLoader communityId={communityId}>
      {(community) => <PostComposer community={community} />}
    </CommunityLoader>
  );
}
