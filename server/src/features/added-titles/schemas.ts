import { z } from 'zod';

import { nameSchema } from '../catalog/schemas.ts';
import { titleKindSchema, type TitleKind } from '../titles/codes.ts';
import { yearSchema } from '../titles/schemas.ts';

export const newTitleSchema = z
  .object({
    name: nameSchema,
    kind: titleKindSchema,
    year: yearSchema.nullish(),
  })
  .meta({ id: 'NewTitle' });

/** A title as a user typed it or a user's file names it. Parse with `nameSchema` and `yearSchema` first. */
export interface TitleReference {
  name: string;
  originalName?: string;
  /** Omit when the file does not say: either kind then matches, and a new title is a movie. */
  kind?: TitleKind;
  year?: number | null;
  imdbId?: string | null;
  /** The URI of the film, not that of a diary entry or a review. */
  letterboxdUri?: string | null;
}

export interface TitleMatch {
  /** Empty for a title that the catalog does not have. */
  candidateIds: string[];
  isExact: boolean;
  /** Only the user can tell which candidate, if any, is meant. */
  isAmbiguous: boolean;
}
