import { View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { RowListSkeleton } from '@/components/RowListSkeleton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { LikeButton } from '@/features/comments/LikeButton';
import { useOwnListItems } from '@/features/lists/useOwnLists';
import { useWatchedCount } from '@/features/lists/useWatchedCount';
import type { Schemas } from '@/lib/api/types';
import { useIsOnline } from '@/lib/api/useIsOnline';

import { AddTitlesButton } from './AddTitlesButton';
import { EditableItems } from './EditableItems';
import { ListHeading } from './ListHeading';
import { ListMenu } from './ListMenu';

/** The owner's view of a custom list. */
export function ListEditorScreen({ list }: { list: Schemas['List'] }) {
  const itemsQuery = useOwnListItems(list.id);
  const items = itemsQuery.data;
  const watchedCount = useWatchedCount(items?.map((item) => item.titleId));
  // Liking needs a connection, and the offline pill needs the header's width.
  const isLikeable = useIsOnline() && list.isPublic && !list.isHidden;

  const countedList = { ...list, itemCount: items?.length ?? list.itemCount };
  const heading = <ListHeading list={countedList} watchedCount={watchedCount} />;
  const actions = (
    <>
      {isLikeable && (
        <View className="pr-2">
          <LikeButton content={list} />
        </View>
      )}
      <ListMenu list={countedList} items={items ?? []} isEditable />
    </>
  );

  return (
    <ScreenLayout
      header={<ScreenHeader actions={actions} />}
      footer={items && <AddTitlesButton listId={list.id} items={items} />}
    >
      <QueryView
        query={itemsQuery}
        skeleton={
          <>
            {heading}
            <RowListSkeleton />
          </>
        }
      >
        {(loadedItems) => <EditableItems list={list} items={loadedItems} header={heading} />}
      </QueryView>
    </ScreenLayout>
  );
}
