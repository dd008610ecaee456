import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { joinMetadata } from '@/components/joinMetadata';
import { PendingMarker } from '@/components/PendingMarker';
import { PosterImage } from '@/components/PosterImage';
import { SelectionMark } from '@/components/SelectionMark';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isItemMutation, isMutationOfTitle } from '@/features/lists/applyPendingMutations';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { useSyncStatus } from '@/lib/offline/useMutationQueue';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import { addItem, removeItem } from './actions';
import type { ListMembership } from './useListMemberships';

const POSTER_WIDTH = 32;
const BLANK_POSTER_STYLE = { width: POSTER_WIDTH, aspectRatio: POSTER_ASPECT_RATIO };

interface MembershipRowProps {
  membership: ListMembership;
  title: Schemas['TitleSummary'];
}

export function MembershipRow({ membership, title }: MembershipRowProps) {
  const { t } = useTranslation();
  const { list, itemCount, item, index } = membership;
  const coverTitle = list.previewTitles[0] ?? item?.title;
  const syncStatus = useSyncStatus(
    (mutation) => isItemMutation(mutation, list.id) && isMutationOfTitle(mutation, title.id),
  );

  function toggleMembership() {
    playToggleHaptic();
    if (item) removeItem(list.id, item, index);
    else addItem(list.id, itemCount, title);
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={item !== undefined}
      className="flex-row items-center gap-3.5 py-2"
      onPress={toggleMembership}
    >
      {coverTitle ? (
        <PosterImage title={coverTitle} width={POSTER_WIDTH} />
      ) : (
        <View
          className="items-center justify-center rounded-poster-small bg-control"
          style={BLANK_POSTER_STYLE}
        >
          <Icon name="list" size={16} color="foreground-subtle" />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle" numberOfLines={2}>
          {list.name}
        </Text>
        <Text variant="metadata">
          {joinMetadata([
            t('lists.titleCount', { count: itemCount }),
            list.isPublic ? null : t('lists.private'),
          ])}
        </Text>
      </View>
      {syncStatus !== 'synced' && <PendingMarker status={syncStatus} />}
      <SelectionMark isSelected={item !== undefined} />
    </Touchable>
  );
}
