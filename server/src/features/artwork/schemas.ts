import { z } from 'zod';

import { isGlyphName } from './glyphs.ts';

const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'color must have the form #RRGGBB');

export const artworkSchema = z.object({
  glyph: z.string().refine(isGlyphName, 'glyph must be an icon name in @iconify-json/game-icons'),
  layout: z.enum(['disc', 'rays', 'rings', 'split', 'arch', 'pattern', 'horizon', 'crop']),
  font: z.enum(['anton', 'bebas-neue', 'cinzel', 'limelight', 'abril-fatface', 'rye', 'michroma']),
  /** Background, shape and ink. Ink fills the name and, except in the `crop` layout, the glyph. */
  colors: z.tuple([colorSchema, colorSchema, colorSchema]),
});

export type Artwork = z.infer<typeof artworkSchema>;

export const mediaTypeSchema = z.enum(['poster', 'backdrop', 'trailer']);
export type MediaType = z.infer<typeof mediaTypeSchema>;
