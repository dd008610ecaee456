import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { TemplatePickerSheet } from '@/features/custom-lists/TemplatePickerSheet';
import { useListLimitGuard } from '@/features/custom-lists/useListLimitGuard';
import { ListsVisitorView } from '@/features/lists/ListsVisitorView';
import { useOwnLists } from '@/features/lists/useOwnLists';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ListsGrid } from './ListsGrid';

function TileRowSkeleton() {
  return (
    <View className="flex-row gap-gap">
      <Skeleton className="h-[173px] flex-1 rounded-card" />
      <Skeleton className="h-[173px] flex-1 rounded-card" />
    </View>
  );
}

function ListsSkeleton() {
  return (
    <View className="gap-gap">
      <TileRowSkeleton />
      <Skeleton className="h-16 rounded-panel" />
      <Skeleton className="mt-2.5 h-6 w-28 rounded-full" />
      <TileRowSkeleton />
    </View>
  );
}

export function ListsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const listsQuery = useOwnLists();
  const runWithinListLimit = useListLimitGuard();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (!user) {
    return (
      <ScreenLayout isScrollable header={<TabHeader title={t('lists.heading')} />}>
        <ListsVisitorView />
      </ScreenLayout>
    );
  }

  function openPicker() {
    runWithinListLimit(() => setIsPickerOpen(true));
  }

  const createButton = listsQuery.data && (
    <IconButton icon="add" variant="accent" label={t('customLists.newList')} onPress={openPicker} />
  );
  return (
    <ScreenLayout header={<TabHeader title={t('lists.heading')} actions={createButton} />}>
      <QueryView query={listsQuery} skeleton={<ListsSkeleton />}>
        {(lists) => <ListsGrid lists={lists} onCreateList={openPicker} />}
      </QueryView>
      {isPickerOpen && <TemplatePickerSheet onClose={() => setIsPickerOpen(false)} />}
    </ScreenLayout>
  );
}
