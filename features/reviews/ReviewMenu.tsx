import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { navigateBack } from '@/components/navigateBack';
import { showToast } from '@/components/showToast';
import { ContentMenu, type ContentAction } from '@/features/contents/ContentMenu';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteReview } from './actions';
import { openReviewEditor } from './reviewNavigation';

export function ReviewMenu({ review }: { review: Schemas['ReviewSummary'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnReview = useCurrentUser()?.id === review.userId;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const deletion = useOnlineMutation({
    mutationFn: deleteReview,
    onSuccess: () => {
      showToast({ message: t('reviews.deletion.done') });
      if (navigation.isFocused()) navigateBack();
    },
  });

  const authorActions: ContentAction[] = [
    {
      icon: 'create-outline',
      label: t('reviews.edit'),
      onPress: () => openReviewEditor(review.title),
    },
    {
      icon: 'trash-outline',
      label: t('reviews.deletion.action'),
      isDestructive: true,
      onPress: () => setIsConfirmingDeletion(true),
    },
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
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          title={t('reviews.deletion.title')}
          message={t('reviews.deletion.message')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate(review)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}
