import { memo } from 'react';
import { View } from 'react-native';
import { useIsActive, type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import { PendingMarker } from '@/components/PendingMarker';
import { Text } from '@/components/Text';
import { TitlePoster } from '@/components/TitlePoster';
import { Touchable } from '@/components/Touchable';
import { isItemMutation, isMutationOfTitle } from '@/features/lists/applyPendingMutations';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';
import { COLORS, SHADOWS } from '@/lib/theme/tokens';

import { DragHandle } from './DragHandle';
import { RankNumber } from './RankNumber';

const POSTER_WIDTH = 48;
const DRAGGED_STYLE = { backgroundColor: COLORS['surface-raised'], boxShadow: SHADOWS.raised };

interface EditableItemRowProps {
  listId: string;
  item: Schemas['ListItem'];
  index: number;
  isRanked: boolean;
  onEdit: (item: Schemas['ListItem']) => void;
  onMove: (event: ReorderableListReorderEvent) => void;
}

export const EditableItemRow = memo(function EditableItemRow({
  listId,
  item,
  index,
  isRanked,
  onEdit,
  onMove,
}: EditableItemRowProps) {
  const { t } = useTranslation();
  const { title, note } = item;
  const isDragged = useIsActive();
  const syncStatus = useSyncStatus(
    (mutation) => isItemMutation(mutation, listId) && isMutationOfTitle(mutation, title.id),
  );

  return (
    <View
      testID="list-item"
      className="-mx-2.5 flex-row items-center rounded-panel pl-2.5"
      style={isDragged && DRAGGED_STYLE}
    >
      <View className="flex-row items-center gap-2 py-2">
        {isRanked && <RankNumber position={index + 1} />}
        <TitlePoster title={title} width={POSTER_WIDTH} />
      </View>
      <Touchable
        className="flex-1 justify-center gap-0.5 self-stretch py-1.5 pl-gap"
        onPress={() => onEdit(item)}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {title.name} <Text variant="metadata">{title.year}</Text>
        </Text>
        <Text
          variant="label"
          weight="regular"
          color={note === '' ? 'foreground-subtle' : 'foreground-muted'}
          numberOfLines={2}
        >
          {note === '' ? t('customLists.item.addNote') : note}
        </Text>
        {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
      </Touchable>
      <DragHandle name={title.name} index={index} onMove={onMove} />
    </View>
  );
});
