import { router } from 'expo-router';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Explains why the rating of a reviewed title cannot be cleared, nor the title unwatched. */
export function RatingRequiredSheet({ reviewId }: { reviewId: string }) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      title={t('reviews.ratingRequired.title')}
      message={t('reviews.ratingRequired.message')}
      confirmLabel={t('reviews.ratingRequired.openReview')}
      cancelLabel={t('common.goBack')}
      onConfirm={() => router.push(`/reviews/${reviewId}`)}
    />
  );
}
