import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TabSelector } from '@/components/TabSelector';
import { getProfileQueryOptions } from '@/features/profile/queries';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ProfileRow } from './ProfileRow';
import { getFollowListQueryOptions, type FollowListName } from './queries';

const LIST_NAMES = ['followers', 'following'] as const;

type FollowListScreenProps = { userId: string; initialListName: FollowListName };

export function FollowListScreen({ userId, initialListName }: FollowListScreenProps) {
  const { t } = useTranslation();
  const [listName, setListName] = useState(initialListName);
  const isOwn = useCurrentUser()?.id === userId;
  const { data: profile } = useQuery(getProfileQueryOptions(userId));
  const query = useInfiniteQuery(getFollowListQueryOptions(userId, listName));
  const findFriendsAction = {
    label: t('friends.heading'),
    onPress: () => router.push('/find-friends'),
  };

  return (
    <ScreenLayout header={<ScreenHeader title={profile?.displayName} />}>
      <TabSelector
        tabs={LIST_NAMES.map((value) => ({ value, label: t(`follows.tabs.${value}`) }))}
        value={listName}
        onChange={setListName}
      />
      <PagedList
        // Resets the scroll offset.
        key={listName}
        query={query}
        keyExtractor={(user) => user.id}
        renderItem={({ item }) => <ProfileRow user={item} />}
        ListHeaderComponent={<View className="h-2" />}
        skeleton={<RowListSkeleton image="avatar" />}
        emptyView={
          <EmptyView
            icon="people-outline"
            title={t(`follows.empty.${listName}.title`)}
            message={t(`follows.empty.${listName}.${isOwn ? 'ownMessage' : 'message'}`)}
            action={isOwn ? findFriendsAction : undefined}
          />
        }
      />
    </ScreenLayout>
  );
}
