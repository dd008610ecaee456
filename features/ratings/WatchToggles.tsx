import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useIsLargeText } from '@/components/useIsLargeText';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { addToWatchlist, markWatched, removeFromWatchlist, unmarkWatched } from './actions';
import { useTitleState } from './useTitleState';

export function WatchToggles({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const { watchedItem, watchlistItem } = useTitleState(title.id);
  const isStacked = useIsLargeText();
  const buttonSize = useIsNarrowWindow() ? 'small' : 'large';

  function toggleWatched() {
    playToggleHaptic();
    if (watchedItem) unmarkWatched(watchedItem, watchlistItem);
    else markWatched(title);
  }

  function toggleWatchlist() {
    playToggleHaptic();
    if (watchlistItem) removeFromWatchlist(watchlistItem);
    else addToWatchlist(title);
  }

  return (
    <View className={isStacked ? 'gap-2.5' : 'flex-row gap-2.5'}>
      <Button
        role="checkbox"
        aria-checked={watchedItem !== null}
        label={t('ratings.watched')}
        icon={watchedItem ? 'checkmark-circle' : 'checkmark-circle-outline'}
        variant={watchedItem ? 'success' : 'secondary'}
        size={buttonSize}
        className={isStacked ? '' : 'flex-1'}
        onPress={toggleWatched}
      />
      <Button
        role="checkbox"
        aria-checked={watchlistItem !== null}
        label={t('ratings.wantToWatch')}
        icon={watchlistItem ? 'bookmark' : 'bookmark-outline'}
        variant={watchlistItem ? 'info' : 'secondary'}
        size={buttonSize}
        className={isStacked ? '' : 'min-w-[156px] flex-1'}
        onPress={toggleWatchlist}
      />
    </View>
  );
}
