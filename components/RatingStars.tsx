import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { MAX_SCORE } from './StarRow';
import { Text } from './Text';

const STAR_GLYPHS = String.fromCodePoint(Number(Ionicons.glyphMap.star)).repeat(MAX_SCORE);

type RatingStarsProps = { score: number; size?: number };

/** Clips one line of glyphs over another, because a view per star makes list cells slow to render. */
export const RatingStars = memo(function RatingStars({ score, size = 13 }: RatingStarsProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const glyphStyle = { fontFamily: Ionicons.getFontFamily(), fontSize: size, lineHeight: size + 1 };
  // Wider than the glyphs, which would otherwise wrap inside the clipping view.
  const overlayStyle = { ...glyphStyle, width: size * (MAX_SCORE + 1) };

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.scoreOutOfFive', { score: format.formatScore(score) })}
      className="flex-row"
    >
      <View>
        <Text aria-hidden allowFontScaling={false} color="track" style={glyphStyle}>
          {STAR_GLYPHS}
        </Text>
        <View
          className="absolute overflow-hidden"
          style={{ width: `${(score / MAX_SCORE) * 100}%` }}
        >
          <Text aria-hidden allowFontScaling={false} color="accent" style={overlayStyle}>
            {STAR_GLYPHS}
          </Text>
        </View>
      </View>
    </View>
  );
});
