import { icons as iconSet } from '@iconify-json/game-icons';

/** Side of the square viewBox that every game-icons glyph uses. */
const SOURCE_SIZE = 512;

const glyphsByName = new Map(Object.entries<{ body: string }>(iconSet.icons));

interface GlyphOptions {
  centerX?: number;
  centerY?: number;
  size: number;
  color: string;
  opacity?: number;
}

export function isGlyphName(name: string): boolean {
  return glyphsByName.has(name);
}

export function drawGlyph(
  name: string,
  { centerX = 0, centerY = 0, size, color, opacity = 1 }: GlyphOptions,
): string {
  const glyph = glyphsByName.get(name);
  if (!glyph) {
    throw new Error(`glyph name=${name} is not in @iconify-json/game-icons`);
  }
  const transform = `translate(${centerX - size / 2} ${centerY - size / 2}) scale(${size / SOURCE_SIZE})`;
  return `<g transform="${transform}" color="${color}" fill-opacity="${opacity}">${glyph.body}</g>`;
}
