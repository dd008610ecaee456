import { View } from 'react-native';

import { Icon } from './Icon';

export const MAX_SCORE = 5;
export const SCORE_STEP = 0.5;

type StarRowProps = {
  score: number;
  starSize: number;
  /** The width that each star is centered in. */
  cellWidth: number;
};

/** Draws the stars of `RatingInput`. */
export function StarRow({ score, starSize, cellWidth }: StarRowProps) {
  return (
    <View className="pointer-events-none flex-row">
      {Array.from({ length: MAX_SCORE }, (_, starIndex) => {
        const isFull = score >= starIndex + 1;
        const isHalf = !isFull && score >= starIndex + SCORE_STEP;
        return (
          <View key={starIndex} className="items-center" style={{ width: cellWidth }}>
            <Icon name="star" size={starSize} color={isFull ? 'accent' : 'track'} />
            {isHalf && (
              <View className="absolute left-0 w-1/2 overflow-hidden">
                <View className="items-center" style={{ width: cellWidth }}>
                  <Icon name="star" size={starSize} color="accent" />
                </View>
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}
