import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  COLORS,
  FONT_FAMILIES,
  TYPE_SCALE,
  type ColorName,
  type FontWeightName,
} from '@/lib/theme/tokens';

type TextVariant = keyof typeof TYPE_SCALE;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeightName;
  hasTabularDigits?: boolean;
};

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  metadata: 'foreground-subtle',
  overline: 'accent',
};

const DEFAULT_MAX_FONT_SCALE = 2;
/** Large type scales less, as on iOS, so that one word of a heading still fits the screen. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  heading: 1.25,
  subheading: 1.4,
  articleHeadline: 1.4,
  section: 1.6,
  articleTitle: 1.6,
};

/** Font and color come from props and override classes; use `className` for layout only. */
export const Text = memo(function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'foreground',
  weight,
  hasTabularDigits = false,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TYPE_SCALE[variant],
        { color: COLORS[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        hasTabularDigits && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
});
