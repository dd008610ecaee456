import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuRow } from '@/components/MenuRow';
import { showToast } from '@/components/showToast';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { LIMITS } from '@/lib/api/generated/limits';
import { playSuccessHaptic } from '@/lib/device/haptics';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { publishImportedReviews } from './actions';

export function PublishReviewsRow({ importId, count }: { importId: string; count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);
  const publication = useOnlineMutation({
    mutationFn: () => publishImportedReviews(importId),
    onSuccess() {
      playSuccessHaptic();
      showToast({ message: t('imports.reviews.published') });
    },
  });
  const label = t('imports.reviews.publish', { count });

  return (
    <>
      <MenuRow
        icon="send-outline"
        label={label}
        description={t('imports.reviews.rules', {
          minLength: LIMITS.reviewBody.minLength,
          maxLength: formatNumber(LIMITS.reviewBody.maxLength),
        })}
        disabled={publication.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('imports.reviews.confirmTitle')}
          message={t('imports.reviews.confirmMessage')}
          confirmLabel={label}
          onConfirm={() => publication.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
