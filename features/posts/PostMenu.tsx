import { ContentMenu } from '@/features/contents/ContentMenu';
import { useDeleteAction } from '@/features/contents/useDeleteAction';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { deletePost } from './actions';
import type { Post } from './queries';

type PostMenuProps = { post: Post; placement: 'card' | 'header' };

export function PostMenu({ post, placement }: PostMenuProps) {
  const viewerId = useCurrentUser()?.id;
  const canDelete = viewerId === post.userId || viewerId === post.community.ownerId;
  const { deleteAction, confirmationSheet } = useDeleteAction({
    namespace: 'posts',
    sendDeletion: () => deletePost(post),
    shouldNavigateBack: placement === 'header',
  });

  return (
    <>
      <ContentMenu
        content={post}
        type="post"
        variant={placement === 'card' ? 'plain' : undefined}
        actions={canDelete ? [deleteAction] : []}
      />
      {confirmationSheet}
    </>
  );
}
