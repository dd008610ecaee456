import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS, type ColorName } from '@/lib/theme/tokens';

const TINT_OPACITY = 0.15;

/** Returns the translucent background for an icon or a label drawn in `color`. */
export function getTintColor(color: ColorName): string {
  return color.startsWith('foreground')
    ? COLORS.control
    : applyOpacity(COLORS[color], TINT_OPACITY);
}
