import { createHash } from 'node:crypto';

import { DEFAULT_STYLE, GENRE_STYLES, type NonEmptyArray } from './genreStyles.ts';
import type { Artwork } from './schemas.ts';

/** `crop` is excluded: it needs a shape color that contrasts with the background. */
const LAYOUTS: NonEmptyArray<Artwork['layout']> = [
  'disc',
  'rays',
  'rings',
  'split',
  'arch',
  'pattern',
  'horizon',
];

function selectByHash<Item>(items: NonEmptyArray<Item>, key: string): Item {
  const hash = createHash('sha256').update(key).digest().readUInt32BE();
  return items[hash % items.length] ?? items[0];
}

/** Returns artwork that depends only on `id` and the set of `genres`, whatever their order. */
export function deriveArtwork(id: string, genres: readonly string[]): Artwork {
  const genreEntry = Object.entries(GENRE_STYLES).find(([genre]) => genres.includes(genre));
  const style = genreEntry?.[1] ?? DEFAULT_STYLE;
  return {
    glyph: selectByHash(style.glyphs, `glyph:${id}`),
    layout: selectByHash(LAYOUTS, `layout:${id}`),
    font: selectByHash(style.fonts, `font:${id}`),
    colors: selectByHash(style.palettes, `colors:${id}`),
  };
}
