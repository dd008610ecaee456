import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { View } from 'react-native';

import { EmptyView } from '@/components/EmptyView';
import { SectionTitle } from '@/components/SectionTitle';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useScrollPadding } from '@/components/useScrollPadding';
import { listKeys } from '@/features/lists/queries';
import { isSystemTemplate } from '@/features/lists/systemLists';
import { FailedEditsNotice } from '@/features/mutations/FailedEditsNotice';
import { RadarRow } from '@/features/radar/RadarRow';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { CustomListTile } from './CustomListTile';
import { SystemListTile } from './SystemListTile';

const COLUMN_COUNT = 2;

interface ListsGridProps {
  lists: Schemas['List'][];
  onCreateList: () => void;
}

function refreshLists(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: listKeys.all });
}

function renderFullWidthTile({ item }: ListRenderItemInfo<Schemas['List']>) {
  return (
    <View className="pb-gap">
      <CustomListTile list={item} />
    </View>
  );
}

function renderColumnTile({ item, index }: ListRenderItemInfo<Schemas['List']>) {
  return (
    <View className={`grow pb-gap ${index % COLUMN_COUNT === 0 ? 'pr-1.5' : 'pl-1.5'}`}>
      <CustomListTile list={item} />
    </View>
  );
}

export function ListsGrid({ lists, onCreateList }: ListsGridProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(refreshLists);
  const customLists = lists.filter((list) => !list.isSystem);

  const header = (
    <View className="gap-gap">
      <FailedEditsNotice />
      <View className="flex-row flex-wrap gap-gap">
        {lists.map(
          (list) =>
            isSystemTemplate(list.template) && (
              <SystemListTile key={list.id} list={list} template={list.template} />
            ),
        )}
      </View>
      <RadarRow />
      {customLists.length > 0 && <SectionTitle title={t('customLists.yourLists')} />}
    </View>
  );

  return (
    <View className="-mx-gutter flex-1">
      <FlashList
        data={customLists}
        numColumns={isLargeText ? 1 : COLUMN_COUNT}
        renderItem={isLargeText ? renderFullWidthTile : renderColumnTile}
        keyExtractor={(list) => list.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={scrollPadding}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyView
            icon="albums-outline"
            title={t('customLists.noListsTitle')}
            message={t('customLists.noListsMessage')}
            action={{ label: t('customLists.chooseTemplate'), onPress: onCreateList }}
          />
        }
      />
    </View>
  );
}
