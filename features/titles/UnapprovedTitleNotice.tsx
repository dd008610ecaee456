import { Notice } from '@/components/Notice';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function UnapprovedTitleNotice({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();

  if (title.isApproved) {
    return null;
  }
  return (
    <Notice
      tone="accent"
      icon="hourglass-outline"
      message={t('addTitle.awaitingReview')}
      className="mt-2"
    />
  );
}
