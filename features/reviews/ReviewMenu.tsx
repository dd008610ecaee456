import type { MenuAction } from '@/components/ActionMenu';
import { ContentMenu } from '@/features/contents/ContentMenu';
import { useDeleteAction } from '@/features/contents/useDeleteAction';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteReview } from './actions';
import { openReviewEditor } from './reviewNavigation';

export function ReviewMenu({ review }: { review: Schemas['ReviewSummary'] }) {
  const { t } = useTranslation();
  const isOwnReview = useCurrentUser()?.id === review.userId;
  const { deleteAction, confirmationSheet } = useDeleteAction({
    namespace: 'reviews',
    sendDeletion: () => deleteReview(review),
  });

  const authorActions: MenuAction[] = [
    {
      icon: 'create-outline',
      label: t('reviews.edit'),
      onPress: () => openReviewEditor(review.title),
    },
    deleteAction,
  ];

  return (
    <>
      <ContentMenu
        content={review}
        type="review"
        shareMessage={t('reviews.shareMessage', {
          author: review.author.displayName,
          name: review.title.name,
        })}
        actions={isOwnReview ? authorActions : []}
      />
      {confirmationSheet}
    </>
  );
}
