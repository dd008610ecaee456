import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { ChipRowSkeleton } from '@/components/ChipRowSkeleton';
import { IconButton } from '@/components/IconButton';
import { PageHeadingSkeleton } from '@/components/PageHeadingSkeleton';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SearchField } from '@/components/SearchField';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { updateListPreferences, useListPreferencesStore } from './listPreferences';
import { ListsVisitorView } from './ListsVisitorView';
import { SystemListContent } from './SystemListContent';
import { SYSTEM_LISTS, type SystemTemplate } from './systemLists';
import { useOwnListItems } from './useOwnLists';

export function SystemListScreen({ template }: { template: SystemTemplate }) {
  const { t } = useTranslation();
  const listId = useCurrentUser()?.[SYSTEM_LISTS[template].idField];
  const itemsQuery = useOwnListItems(listId);
  const isGrid = useListPreferencesStore((state) => state[template].layout === 'grid');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const clearSearch = useCallback(() => setSearchText(''), []);

  if (listId === undefined) {
    return (
      <ScreenLayout isScrollable header={<ScreenHeader />}>
        <ListsVisitorView />
      </ScreenLayout>
    );
  }

  function toggleSearch() {
    setIsSearchOpen(!isSearchOpen);
    clearSearch();
  }

  const actions = (
    <>
      <IconButton
        icon={isSearchOpen ? 'close' : 'search-outline'}
        label={t(isSearchOpen ? 'lists.closeSearch' : 'lists.search')}
        onPress={toggleSearch}
      />
      <IconButton
        icon={isGrid ? 'list-outline' : 'grid-outline'}
        label={t(isGrid ? 'lists.showRows' : 'lists.showGrid')}
        onPress={() => updateListPreferences(template, { layout: isGrid ? 'rows' : 'grid' })}
      />
    </>
  );
  const skeleton = (
    <>
      <View className="pb-2.5">
        <PageHeadingSkeleton title={t(`lists.${template}.name`)} />
        <ChipRowSkeleton />
      </View>
      {isGrid ? <PosterGridSkeleton /> : <RowListSkeleton />}
    </>
  );
  const hasActions = isSearchOpen || itemsQuery.data?.length !== 0;

  return (
    <ScreenLayout header={<ScreenHeader actions={hasActions && actions} />}>
      {isSearchOpen && (
        <View className="pb-gap">
          <SearchField
            autoFocus
            value={searchText}
            placeholder={t('lists.search')}
            onChangeText={setSearchText}
          />
        </View>
      )}
      <QueryView query={itemsQuery} skeleton={skeleton}>
        {(items) => (
          <SystemListContent
            listId={listId}
            template={template}
            items={items}
            searchText={searchText}
            onClearSearch={clearSearch}
            onRefresh={itemsQuery.refetch}
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
