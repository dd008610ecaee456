import { router } from 'expo-router';
import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ContentCounts } from '@/features/comments/ContentCounts';
import { AuthorByline } from '@/features/contents/AuthorByline';
import { getListQueryOptions } from '@/features/lists/queries';
import { getListName } from '@/features/lists/systemLists';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import { useTemplateLabel } from './useTemplateLabel';

const POSTER_COUNT = 5;

interface ListCardProps {
  list: Schemas['List'];
  /** `profile` leaves out the author. */
  variant?: 'feed' | 'profile';
}

/** Seeds the detail query with stale data, so that the heading shows while it loads. */
function openList(list: Schemas['List']): void {
  queryClient.setQueryData(
    getListQueryOptions(list.id).queryKey,
    (cachedList) => cachedList ?? { ...list, watchedCount: null },
    { updatedAt: 0 },
  );
  router.push(`/lists/${list.id}`);
}

function PosterStrip({ titles }: { titles: Schemas['TitleSummary'][] }) {
  const slots = Array.from({ length: POSTER_COUNT }, (_value, index) => titles[index]);

  return (
    <View aria-hidden className="flex-row gap-1.5">
      {slots.map((title, index) => (
        <View
          key={index}
          className="flex-1 rounded-poster bg-surface"
          style={{ aspectRatio: POSTER_ASPECT_RATIO }}
        >
          {title && <PosterImage title={title} />}
        </View>
      ))}
    </View>
  );
}

/** A full-width card for feeds, profiles and search. Draws no rule of its own. */
export function ListCard({ list, variant = 'feed' }: ListCardProps) {
  const { t } = useTranslation();
  const relativeTime = useFormatter().formatRelativeTime(list.publishedAt ?? list.createdAt);
  const metadata = joinMetadata([
    useTemplateLabel(list),
    t('lists.titleCount', { count: list.itemCount }),
  ]);

  return (
    <View className="pb-1 pt-4">
      {variant === 'feed' && (
        <View className="pb-2">
          <AuthorByline
            size="small"
            author={list.author}
            subtitle={joinMetadata([t('customLists.madeList'), relativeTime])}
          />
        </View>
      )}
      <Touchable className="gap-2.5" onPress={() => openList(list)}>
        <View className="gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {getListName(list, t)}
          </Text>
          <Text variant="metadata">{metadata}</Text>
        </View>
        <PosterStrip titles={list.previewTitles} />
        {list.description !== '' && (
          <Text color="foreground-muted" numberOfLines={2}>
            {list.description}
          </Text>
        )}
      </Touchable>
      <ContentCounts content={list} type="list" />
    </View>
  );
}

export function ListCardSkeleton() {
  return (
    <View className="gap-2.5 py-4">
      <Skeleton className="h-5 w-48 rounded-full" />
      <Skeleton className="h-3 w-24 rounded-full" />
      <Skeleton className="h-24 rounded-poster" />
      <Skeleton className="h-4 w-56 rounded-full" />
    </View>
  );
}
