import Ionicons from '@expo/vector-icons/Ionicons';

import { COLORS, type ColorName } from '@/lib/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
};

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'foreground' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
