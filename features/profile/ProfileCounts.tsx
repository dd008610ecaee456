import { router } from 'expo-router';
import { View } from 'react-native';

import { ErrorView } from '@/components/ErrorView';
import type { QueryState } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOwnListItems } from '@/features/lists/useOwnLists';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

type CountProps = {
  name: 'watched' | 'reviews' | 'followers' | 'following';
  /** Undefined while loading. */
  count: number | undefined;
  onPress?: () => void;
};

function Count({ name, count, ...pressProps }: CountProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const Container = pressProps.onPress ? Touchable : View;

  return (
    <Container accessible className="min-h-touch min-w-touch" {...pressProps}>
      {count === undefined ? (
        <Skeleton className="my-1 h-[18px] w-8 rounded" />
      ) : (
        <Text variant="section" hasTabularDigits>
          {format.formatNumber(count)}
        </Text>
      )}
      <Text variant="metadata">{t(`profile.counts.${name}`, { count: count ?? 0 })}</Text>
    </Container>
  );
}

/** Counts the list on the device, which includes pending edits. */
function OwnWatchedCount({ listId }: { listId: string }) {
  const { data: items } = useOwnListItems(listId);

  return (
    <Count
      name="watched"
      count={items?.length}
      onPress={() => router.push('/lists/watched', { withAnchor: true })}
    />
  );
}

type ProfileCountsProps = { userId: string; query: QueryState<Schemas['Profile']> };

export function ProfileCounts({ userId, query }: ProfileCountsProps) {
  const isOnline = useIsOnline();
  const currentUser = useCurrentUser();
  const isOwn = currentUser?.id === userId;
  const profile = query.data;
  const watchedList = profile?.watchedList;

  if (!profile && !isOnline) return null;
  if (!profile && query.error) {
    return <ErrorView isInline error={query.error} onRetry={() => query.refetch()} />;
  }
  return (
    <View
      className={`flex-row flex-wrap gap-y-2 ${isOwn || watchedList ? 'justify-between gap-x-3' : 'gap-x-10'}`}
    >
      {isOwn && <OwnWatchedCount listId={currentUser.watchedListId} />}
      {!isOwn && watchedList && (
        <Count
          name="watched"
          count={watchedList.itemCount}
          onPress={() => router.push(`/lists/${watchedList.id}`)}
        />
      )}
      <Count name="reviews" count={profile?.reviewCount} />
      <Count
        name="followers"
        count={profile?.followerCount}
        onPress={() => router.push(`/users/${userId}/followers`)}
      />
      <Count
        name="following"
        count={profile?.followingCount}
        onPress={() => router.push(`/users/${userId}/following`)}
      />
    </View>
  );
}
