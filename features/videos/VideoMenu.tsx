import { ContentMenu } from '@/features/contents/ContentMenu';
import { useDeleteAction } from '@/features/contents/useDeleteAction';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { deleteVideo } from './actions';
import type { Video } from './queries';

export function VideoMenu({ video }: { video: Video }) {
  const isOwner = useCurrentUser()?.id === video.userId;
  const { deleteAction, confirmationSheet } = useDeleteAction({
    namespace: 'videos',
    sendDeletion: () => deleteVideo(video.id),
  });

  return (
    <>
      <ContentMenu content={video} type="video" actions={isOwner ? [deleteAction] : []} />
      {confirmationSheet}
    </>
  );
}
