import type { FlashListRef } from '@shopify/flash-list';
import { useInfiniteQuery, useIsMutating } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { ScrollView } from 'react-native';

import { Divider } from '@/components/Divider';
import { PagedList } from '@/components/PagedList';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useScrollPadding } from '@/components/useScrollPadding';
import { followingQueryOptions, restartFeed } from '@/features/feed/queries';
import { useTabPressScroll } from '@/features/feed/useTabPressScroll';
import { FOLLOW_MUTATION_KEY } from '@/features/follows/useFollow';
import { ReviewListSkeleton } from '@/features/reviews/ReviewSkeletons';
import type { Schemas } from '@/lib/api/types';
import { openSignInPrompt } from '@/lib/auth/requireSignIn';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

import { FeedCard } from './FeedCard';
import { FollowSuggestions } from './FollowSuggestions';

function FollowingFeed({ isSelected }: { isSelected: boolean }) {
  const listRef = useRef<FlashListRef<Schemas['FeedItem']>>(null);
  useTabPressScroll(listRef, isSelected);
  const query = useInfiniteQuery(followingQueryOptions);
  const refreshControl = useRefreshControl(() => restartFeed(followingQueryOptions));
  const isEmpty = query.data?.length === 0;

  // The suggestions stay after the first follow fills the feed, so that the user can follow more.
  const [areSuggestionsPinned, setAreSuggestionsPinned] = useState(false);
  const isSavingFollow = useIsMutating({ mutationKey: FOLLOW_MUTATION_KEY }) > 0;
  if (isEmpty && isSavingFollow && !areSuggestionsPinned) setAreSuggestionsPinned(true);

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={areSuggestionsPinned ? [] : query.data}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <FeedCard item={item} />}
      ItemSeparatorComponent={Divider}
      refreshControl={refreshControl}
      skeleton={<ReviewListSkeleton variant="feed" />}
      emptyView={
        isEmpty ? (
          <FollowSuggestions state="empty" onPress={() => router.push('/find-friends')} />
        ) : (
          <FollowSuggestions state="ready" onPress={() => setAreSuggestionsPinned(false)} />
        )
      }
    />
  );
}

export function FollowingTab({ isSelected }: { isSelected: boolean }) {
  const user = useCurrentUser();
  const scrollPadding = useScrollPadding();

  if (user) return <FollowingFeed key={user.id} isSelected={isSelected} />;
  return (
    <ScrollView className="-mx-gutter" contentContainerStyle={scrollPadding}>
      <FollowSuggestions state="visitor" onPress={openSignInPrompt} />
    </ScrollView>
  );
}
