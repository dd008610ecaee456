import { useQuery } from '@tanstack/react-query';

import { ScreenHeader } from '@/components/ScreenHeader';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getEngagementQueryOptions } from './queries';
import { ThreadLayout } from './ThreadLayout';

export function CommentsScreen({ contentId }: { contentId: string }) {
  const { t } = useTranslation();
  const { data: engagement } = useQuery(getEngagementQueryOptions(contentId));

  return (
    <ThreadLayout
      contentId={contentId}
      header={
        <ScreenHeader title={t('comments.count', { count: engagement?.commentCount ?? 0 })} />
      }
    />
  );
}
