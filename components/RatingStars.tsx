import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import type { ColorName } from '@/lib/theme/tokens';

import { getIconGlyph, ICON_FONT_FAMILY } from './Icon';
import { MAX_SCORE } from './StarRow';
import { Text } from './Text';

const STAR_GLYPHS = getIconGlyph('star').repeat(MAX_SCORE);

const StarGlyphs = memo(function StarGlyphs({ size, color }: { size: number; color: ColorName }) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      color={color}
      style={{
        position: 'absolute',
        // Wider than the glyphs, which would otherwise wrap inside the clipping view.
        width: size * (MAX_SCORE + 1),
        fontFamily: ICON_FONT_FAMILY,
        fontSize: size,
        lineHeight: size + 1,
      }}
    >
      {STAR_GLYPHS}
    </Text>
  );
});

type RatingStarsProps = {
  score: number;
  /** The font size, which is also the width of one star. */
  size?: number;
};

/** Clips one line of glyphs over another, because a view per star makes list cells slow to render. */
export const RatingStars = memo(function RatingStars({ score, size = 13 }: RatingStarsProps) {
  const { t } = useTranslation();
  const format = useFormatter();

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.scoreOutOfFive', { score: format.formatScore(score) })}
      className="overflow-hidden"
      style={{ width: size * MAX_SCORE }}
    >
      <StarGlyphs size={size} color="track" />
      <View className="overflow-hidden" style={{ width: size * score, height: size + 1 }}>
        <StarGlyphs size={size} color="accent" />
      </View>
    </View>
  );
});
