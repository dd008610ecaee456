import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { FlatList, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRefreshControl } from '@/components/useRefreshControl';
import { PostCard } from '@/features/posts/PostCard';
import { PostsSkeleton } from '@/features/posts/PostsSkeleton';
import { joinedPostsQueryOptions } from '@/features/posts/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import { CommunityAvatar } from './CommunityAvatar';
import { openCommunity } from './communityNavigation';
import { joinedCommunitiesQueryOptions, type Community } from './queries';

const TILE_SIZE = 92;
const CAROUSEL_STYLE = { gap: SPACING.gap, paddingHorizontal: SPACING.gutter };

function CommunityCarousel({ query }: { query: UseInfiniteQueryResult<Community[]> }) {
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

/** The signed-in user's communities, above the latest posts from all of them. */
export function JoinedFeed({ onDiscover }: { onDiscover: () => void }) {
  const { t } = useTranslation();
  const communitiesQuery = useInfiniteQuery(joinedCommunitiesQueryOptions);
  const postsQuery = useInfiniteQuery(joinedPostsQueryOptions);
  const refreshControl = useRefreshControl(() =>
    Promise.all([communitiesQuery.refetch(), postsQuery.refetch({ throwOnError: true })]),
  );

  return (
    <PagedList
      query={postsQuery}
      keyExtractor={(post) => post.id}
      renderItem={({ item }) => <PostCard post={item} hasCommunityName />}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={<CommunityCarousel query={communitiesQuery} />}
      refreshControl={refreshControl}
      skeleton={<PostsSkeleton />}
      emptyView={
        communitiesQuery.data?.length ? (
          <EmptyView
            icon="chatbubbles-outline"
            title={t('posts.empty.title')}
            message={t('posts.empty.joinedMessage')}
          />
        ) : (
          <EmptyView
            icon="people-outline"
            title={t('communities.empty.joined.title')}
            message={t('communities.empty.joined.message')}
            action={{ label: t('communities.empty.joined.action'), onPress: onDiscover }}
          />
        )
      }
    />
  );
}
