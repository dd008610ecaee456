import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { openTitle } from '@/lib/titles/titleNavigation';

import { Icon } from './Icon';
import { PosterImage } from './PosterImage';
import { Touchable } from './Touchable';
import { useRatingShortcut } from './useRatingShortcut';

type TitlePosterProps = {
  title: Schemas['TitleSummary'];
  /** Omit to fill a grid cell. */
  width?: number;
  /** Replaces opening the title page. */
  onPress?: () => void;
  /** When set, the poster is announced as a checkbox; otherwise as a button. */
  isSelected?: boolean;
};

/** A press opens the title page and a long press opens the rating sheet. */
export const TitlePoster = memo(function TitlePoster({
  title,
  width,
  onPress = () => openTitle(title),
  isSelected,
}: TitlePosterProps) {
  const ratingShortcut = useRatingShortcut(title);

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={title.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width }}
      {...ratingShortcut}
    >
      <PosterImage title={title} width={width} />
      {isSelected && (
        <View className="absolute inset-0 items-end rounded-poster border-2 border-accent p-1">
          <View className="h-7 w-7 items-center justify-center rounded-full border-2 border-background bg-accent">
            <Icon name="checkmark" size={16} color="on-accent" />
          </View>
        </View>
      )}
    </Touchable>
  );
});
