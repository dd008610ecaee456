import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { Text } from 'react-native';

import { COLORS, type ColorName } from '@/lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FAMILY = Ionicons.getFontFamily();

export function getIconGlyph(name: IconName): string {
  return String.fromCodePoint(Number(Ionicons.glyphMap[name]));
}

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
};

/**
 * Hidden from screen readers: the enclosing control carries the label. The font loads at startup,
 * so this omits `<Ionicons>`, which adds two components and a font check to each icon.
 */
export const Icon = memo(function Icon({ name, size = 22, color = 'foreground' }: IconProps) {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={{ fontFamily: ICON_FONT_FAMILY, fontSize: size, color: COLORS[color] }}
    >
      {getIconGlyph(name)}
    </Text>
  );
});
