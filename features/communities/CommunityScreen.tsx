import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useRefreshControl } from '@/components/useRefreshControl';
import { PostCard } from '@/features/posts/PostCard';
import { PostsSkeleton } from '@/features/posts/PostsSkeleton';
import { getCommunityPostsQueryOptions } from '@/features/posts/queries';
import { isUnavailableError } from '@/lib/api/ApiError';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CommunityActions } from './CommunityActions';
import { CommunityHeader } from './CommunityHeader';
import { CommunityScreenSkeleton } from './CommunitySkeletons';
import { getCommunityQueryOptions } from './queries';

/** The scroll offset at which the name has left the screen. */
const COLLAPSED_SCROLL_OFFSET = 220;

export function CommunityScreen({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery(getCommunityQueryOptions(communityId));
  const postsQuery = useInfiniteQuery(getCommunityPostsQueryOptions(communityId));
  const [isCollapsed, setIsCollapsed] = useState(false);
  const refreshControl = useRefreshControl(() =>
    Promise.all([refetch(), postsQuery.refetch({ throwOnError: true })]),
  );
  const actions = data && !isUnavailableError(error) && <CommunityActions community={data} />;

  // A new post may change the cover, and a refused one means that the membership has ended.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <ScreenLayout
      header={<ScreenHeader title={isCollapsed ? data?.name : undefined} actions={actions} />}
    >
      <QueryView query={{ data, error, refetch }} skeleton={<CommunityScreenSkeleton />}>
        {(community) => (
          <PagedList
            query={postsQuery}
            keyExtractor={(post) => post.id}
            renderItem={({ item }) => <PostCard post={item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={<CommunityHeader community={community} />}
            refreshControl={refreshControl}
            onScroll={({ nativeEvent }) =>
              setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSED_SCROLL_OFFSET)
            }
            skeleton={<PostsSkeleton />}
            emptyView={
              <EmptyView
                icon="chatbubbles-outline"
                title={t('posts.empty.title')}
                message={t(
                  community.viewerRole
                    ? 'posts.empty.memberMessage'
                    : 'posts.empty.nonMemberMessage',
                )}
              />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
