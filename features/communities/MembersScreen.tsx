import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SectionTitle } from '@/components/SectionTitle';
import { TabSelector } from '@/components/TabSelector';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { BannedUserList } from './BannedUserList';
import { MemberRow } from './MemberRow';
import { getCommunityQueryOptions, getMembersQueryOptions } from './queries';

export function MembersScreen({ communityId }: { communityId: string }) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState('members');
  const { data: community } = useQuery(getCommunityQueryOptions(communityId));
  const membersQuery = useInfiniteQuery(getMembersQueryOptions(communityId));
  const isOwner = community?.viewerRole === 'owner';
  const tabs = [
    { value: 'members', label: t('communities.members.heading') },
    { value: 'banned', label: t('communities.members.banned') },
  ];

  return (
    <ScreenLayout header={<ScreenHeader title={community?.name} />}>
      <View className="pb-2">
        {isOwner ? (
          <TabSelector tabs={tabs} value={tabName} onChange={setTabName} />
        ) : (
          <SectionTitle title={t('communities.members.heading')} />
        )}
      </View>
      {isOwner && tabName === 'banned' ? (
        <BannedUserList communityId={communityId} />
      ) : (
        <PagedList
          query={membersQuery}
          keyExtractor={(membership) => membership.userId}
          renderItem={({ item }) => <MemberRow membership={item} isViewerOwner={isOwner} />}
          skeleton={<RowListSkeleton image="avatar" />}
          emptyView={
            <EmptyView
              icon="people-outline"
              title={t('communities.members.emptyTitle')}
              message={t('communities.members.emptyMessage')}
            />
          }
        />
      )}
    </ScreenLayout>
  );
}
