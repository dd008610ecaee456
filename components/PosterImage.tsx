import { memo } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/lib/api/types';
import { POSTER_ASPECT_RATIO } from '@/lib/theme/tokens';

import { RemoteImage } from './RemoteImage';

const MAX_SMALL_WIDTH = 80;
const GRID_CELL_WIDTH = 120;

type PosterImageProps = {
  title: Pick<Schemas['TitleSummary'], 'posterUrl' | 'dominantColor'>;
  /** Omit to fill a grid cell. */
  width?: number;
};

const PosterOutline = memo(function PosterOutline({ className }: { className: string }) {
  return <View className={`absolute inset-0 border border-divider ${className}`} />;
});

/** A poster without press handling; `TitlePoster` is the interactive one. */
export const PosterImage = memo(function PosterImage({ title, width }: PosterImageProps) {
  const displayWidth = width ?? GRID_CELL_WIDTH;
  const radiusClassName =
    displayWidth <= MAX_SMALL_WIDTH ? 'rounded-poster-small' : 'rounded-poster';

  return (
    <RemoteImage
      path={title.posterUrl}
      displayWidth={displayWidth}
      placeholderColor={title.dominantColor}
      className={radiusClassName}
      style={{ width: width ?? '100%', aspectRatio: POSTER_ASPECT_RATIO }}
    >
      <PosterOutline className={radiusClassName} />
    </RemoteImage>
  );
});
