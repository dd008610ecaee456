import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { POSTER_ASPECT_RATIO, SHADOWS } from '@/lib/theme/tokens';

import { PosterImage } from './PosterImage';

const POSTER_WIDTH = 58;
const POSTER_STYLE = {
  width: POSTER_WIDTH,
  aspectRatio: POSTER_ASPECT_RATIO,
  boxShadow: SHADOWS.raised,
};

/** In drawing order: the first title comes last, so that it is on top. */
const SLOTS = [
  { titleIndex: 1, style: { left: 4, top: 8, transform: [{ rotate: '-9deg' }] } },
  { titleIndex: 2, style: { right: 4, top: 8, transform: [{ rotate: '9deg' }] } },
  { titleIndex: 0, style: { top: 0 } },
];

type PosterStackProps = {
  titles: readonly ComponentProps<typeof PosterImage>['title'][];
};

/** Fans out the first three `titles`, with a blank frame for each missing one. */
export function PosterStack({ titles }: PosterStackProps) {
  return (
    <View aria-hidden className="h-[108px] w-full max-w-36 items-center self-center">
      {SLOTS.map(({ titleIndex, style }) => {
        const title = titles[titleIndex];
        return (
          <View
            key={titleIndex}
            className="absolute rounded-poster-small"
            style={[POSTER_STYLE, style]}
          >
            {title ? (
              <PosterImage title={title} width={POSTER_WIDTH} />
            ) : (
              <View className="flex-1 rounded-poster-small border border-outline bg-surface-raised" />
            )}
          </View>
        );
      })}
    </View>
  );
}
