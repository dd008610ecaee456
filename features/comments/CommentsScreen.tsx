import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getContentPath } from '@/features/contents/getContentPath';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getEngagementQueryOptions } from './queries';
import { ThreadLayout } from './ThreadLayout';

const PARENT_ICONS = { article: 'document-text-outline', video: 'play-outline' } as const;

export function CommentsScreen({ contentId }: { contentId: string }) {
  const { t } = useTranslation();
  const { type, commentCount = 0 } = useQuery(getEngagementQueryOptions(contentId)).data ?? {};
  // A notification opens this screen without the parent's screen beneath it.
  const parentButton = (type === 'article' || type === 'video') && (
    <IconButton
      icon={PARENT_ICONS[type]}
      label={t(`comments.openParent.${type}`)}
      onPress={() => router.dismissTo(getContentPath(type, contentId))}
    />
  );

  return (
    <ThreadLayout
      contentId={contentId}
      header={
        <ScreenHeader title={t('comments.count', { count: commentCount })} actions={parentButton} />
      }
    />
  );
}
