import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { FailedEditsNotice } from '@/features/mutations/FailedEditsNotice';
import { queryClient } from '@/lib/api/queryClient';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ListsVisitorView } from './ListsVisitorView';
import { listKeys } from './queries';
import { SystemListCard } from './SystemListCard';
import { isSystemTemplate } from './systemLists';
import { useOwnLists } from './useOwnLists';

function refreshLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listKeys.all });
}

function OwnListsSkeleton() {
  return (
    <View className="flex-row gap-gap">
      <Skeleton className="h-[173px] flex-1 rounded-card" />
      <Skeleton className="h-[173px] flex-1 rounded-card" />
    </View>
  );
}

function OwnLists() {
  const listsQuery = useOwnLists();

  return (
    <QueryView query={listsQuery} skeleton={<OwnListsSkeleton />}>
      {(lists) => (
        <View className="gap-gap">
          <FailedEditsNotice />
          <View className="flex-row gap-gap">
            {lists.map(
              (list) =>
                isSystemTemplate(list.template) && (
                  <SystemListCard key={list.id} list={list} template={list.template} />
                ),
            )}
          </View>
        </View>
      )}
    </QueryView>
  );
}

export function ListsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <ScreenLayout
      isScrollable
      header={<TabHeader title={t('lists.heading')} />}
      onRefresh={user ? refreshLists : undefined}
    >
      {user ? <OwnLists /> : <ListsVisitorView />}
    </ScreenLayout>
  );
}
