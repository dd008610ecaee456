import { useInfiniteQuery } from '@tanstack/react-query';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { useRefreshControl } from '@/components/useRefreshControl';
import { PostCard } from '@/features/posts/PostCard';
import { PostsSkeleton } from '@/features/posts/PostsSkeleton';
import { joinedPostsQueryOptions } from '@/features/posts/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityCarousel } from './CommunityCarousel';
import { joinedCommunitiesQueryOptions } from './queries';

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
