import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { showToast } from '@/components/showToast';
import { ContentMenu, type ContentAction } from '@/features/contents/ContentMenu';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deletePost } from './actions';
import type { Post } from './queries';

type PostMenuProps = { post: Post; variant?: 'plain'; onDeleted?: () => void };

export function PostMenu({ post, variant, onDeleted }: PostMenuProps) {
  const { t } = useTranslation();
  const viewerId = useCurrentUser()?.id;
  const canDelete = viewerId === post.userId || viewerId === post.community.ownerId;
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useOnlineMutation({
    mutationFn: deletePost,
    onSuccess: () => {
      showToast({ message: t('posts.deletion.done') });
      onDeleted?.();
    },
  });

  const deleteAction: ContentAction = {
    icon: 'trash-outline',
    label: t('posts.deletion.action'),
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };

  return (
    <>
      <ContentMenu
        content={post}
        type="post"
        variant={variant}
        actions={canDelete ? [deleteAction] : []}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('posts.deletion.title')}
          message={t('posts.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate(post)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
