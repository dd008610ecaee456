import { useInfiniteQuery } from '@tanstack/react-query';
import { FlatList, View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import { getTitleVideosQueryOptions } from './queries';
import { VideoLink } from './VideoLink';

const ITEM_STYLE = { width: 248 };
const CONTENT_STYLE = { gap: SPACING.gap, paddingHorizontal: SPACING.gutter };

export function TitleVideosSection({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const {
    data: videos = [],
    hasNextPage,
    isFetching,
    fetchNextPage,
  } = useInfiniteQuery(getTitleVideosQueryOptions(title.id));

  function loadNextPage() {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  if (videos.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t('videos.heading')} />
      <View className="-mx-gutter">
        <FlatList
          horizontal
          data={videos}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={CONTENT_STYLE}
          onEndReached={loadNextPage}
          renderItem={({ item }) => (
            <View style={ITEM_STYLE}>
              <VideoLink video={item} displayWidth={ITEM_STYLE.width}>
                <Text variant="metadata" numberOfLines={1} className="-mb-1.5">
                  {item.author.displayName}
                </Text>
              </VideoLink>
            </View>
          )}
        />
      </View>
    </View>
  );
}
