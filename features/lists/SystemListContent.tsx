import { router } from 'expo-router';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { EMPTY_FILTERS } from './filterListItems';
import { ListChipRow } from './ListChipRow';
import { ListItemsView } from './ListItemsView';
import { useListPreferencesStore } from './listPreferences';
import { RandomPickButton } from './RandomPickButton';
import { SystemListHeading } from './SystemListHeading';
import type { SystemTemplate } from './systemLists';
import { useVisibleItems } from './useVisibleItems';

interface SystemListContentProps {
  listId: string;
  template: SystemTemplate;
  items: Schemas['ListItem'][];
  searchText: string;
  onClearSearch: () => void;
  onRefresh: () => unknown;
}

export const SystemListContent = memo(function SystemListContent({
  listId,
  template,
  items,
  searchText,
  onClearSearch,
  onRefresh,
}: SystemListContentProps) {
  const { t } = useTranslation();
  const { layout, sort } = useListPreferencesStore((state) => state[template]);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const visibleItems = useVisibleItems(items, sort, filters, searchText);

  function clearFilters() {
    setFilters(EMPTY_FILTERS);
    onClearSearch();
  }

  const hasItems = items.length > 0;
  const header = (
    <View className="pb-2.5">
      <SystemListHeading listId={listId} template={template} items={items} />
      {hasItems && (
        <ListChipRow template={template} items={items} filters={filters} onChange={setFilters} />
      )}
      {hasItems && template === 'want' && <RandomPickButton items={visibleItems} />}
    </View>
  );
  const importAction = { label: t('imports.action'), onPress: () => router.push('/import') };
  const emptyView = hasItems ? (
    <EmptyView
      icon="funnel-outline"
      title={t('lists.noMatchTitle')}
      message={t('lists.noMatchMessage')}
      action={{ label: t('lists.filters.clear'), onPress: clearFilters }}
    />
  ) : (
    <EmptyView
      title={t(`lists.${template}.emptyTitle`)}
      message={t(`lists.${template}.emptyMessage`)}
      action={{ label: t('lists.findTitles'), onPress: () => router.navigate('/explore') }}
      secondaryAction={template === 'watched' ? importAction : undefined}
    />
  );

  return (
    <ListItemsView
      items={visibleItems}
      layout={layout}
      showsAverage={sort.field === 'average' || (template === 'want' && sort.field !== 'score')}
      header={header}
      emptyView={emptyView}
      onRefresh={onRefresh}
    />
  );
});
