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

const MAX_FONT_SCALE = 2;

/** Font and color come from props and override classes; use `className` for layout only. */
export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'foreground',
  weight,
  hasTabularDigits = false,
  style,
  ...textProps
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
}
