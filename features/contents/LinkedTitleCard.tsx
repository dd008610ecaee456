import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { IconButton } from '@/components/IconButton';
import { joinMetadata } from '@/components/joinMetadata';
import { TitleRow } from '@/components/TitleRow';
import { addToWatchlist, removeFromWatchlist } from '@/features/ratings/actions';
import { useTitleState } from '@/features/ratings/useTitleState';
import type { Schemas } from '@/lib/api/types';
import { playToggleHaptic } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function LinkedTitleCard({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const { watchlistItem } = useTitleState(title.id);

  function toggleWatchlist() {
    playToggleHaptic();
    if (watchlistItem) removeFromWatchlist(watchlistItem);
    else addToWatchlist(title);
  }

  return (
    <View className="rounded-panel bg-surface px-2.5 py-0.5">
      <TitleRow
        title={title}
        subtitle={joinMetadata([title.year, title.directorName])}
        trailing={
          <IconButton
            role="checkbox"
            aria-checked={watchlistItem !== null}
            icon={watchlistItem ? 'bookmark' : 'bookmark-outline'}
            color={watchlistItem ? 'info' : 'foreground'}
            label={joinMetadata([t('ratings.wantToWatch'), title.name])}
            onPress={toggleWatchlist}
          />
        }
      >
        <AverageRating average={title.avgRating} />
      </TitleRow>
    </View>
  );
}
