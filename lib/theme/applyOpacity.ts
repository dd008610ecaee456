const MAX_ALPHA = 255;
const HEX_RADIX = 16;

/** Appends `opacity` (0 to 1) to `hexColor`, which must have the form #RRGGBB. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * MAX_ALPHA);
  return hexColor + alpha.toString(HEX_RADIX).padStart(2, '0');
}
