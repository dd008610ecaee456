import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlatList, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useShouldShowSkeleton } from '@/components/useShouldShowSkeleton';
import { SPACING } from '@/lib/theme/tokens';

import { CommunityAvatar } from './CommunityAvatar';
import { openCommunity } from './communityNavigation';
import { type Community } from './queries';

/** Fits a word as long as "Latinoamericano" on one line. */
const TILE_SIZE = 108;
const SKELETON_TILE_COUNT = 4;
const CAROUSEL_STYLE = { gap: SPACING.gap, paddingHorizontal: SPACING.gutter };

function CarouselSkeleton() {
  return (
    <View className="-mr-gutter flex-row gap-gap overflow-hidden pb-8 pt-4">
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5">
          <Skeleton className="rounded-panel" style={{ width: TILE_SIZE, height: TILE_SIZE }} />
          <Skeleton className="h-3 w-4/5 rounded-md" />
        </View>
      ))}
    </View>
  );
}

export function CommunityCarousel({ query }: { query: UseInfiniteQueryResult<Community[]> }) {
  const shouldShowSkeleton = useShouldShowSkeleton(query);

  if (shouldShowSkeleton) return <CarouselSkeleton />;
  if (!query.data?.length) return null;
  return (
    <>
      <View className="-mx-gutter pb-gap pt-4">
        <FlatList
          horizontal
          data={query.data}
          keyExtractor={(community) => community.id}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={CAROUSEL_STYLE}
          onEndReached={() => {
            if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
          }}
          renderItem={({ item }) => (
            <Touchable onPress={() => openCommunity(item)}>
              <View className="gap-1.5" style={{ width: TILE_SIZE }}>
                <CommunityAvatar community={item} size={TILE_SIZE} />
                <Text variant="metadata" weight="semibold" color="foreground" numberOfLines={2}>
                  {item.name}
                </Text>
              </View>
            </Touchable>
          )}
        />
      </View>
      <Divider />
    </>
  );
}
