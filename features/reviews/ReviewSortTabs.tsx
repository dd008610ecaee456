import { TabSelector } from '@/components/TabSelector';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useReviewSortStore } from './useTitleReviews';

const REVIEW_SORTS: Schemas['ReviewSort'][] = ['helpful', 'new'];

export function ReviewSortTabs() {
  const { t } = useTranslation();
  const { sort } = useReviewSortStore();

  return (
    <TabSelector
      tabs={REVIEW_SORTS.map((value) => ({ value, label: t(`reviews.sort.${value}`) }))}
      value={sort}
      onChange={(newSort) => useReviewSortStore.setState({ sort: newSort })}
    />
  );
}
