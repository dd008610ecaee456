import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { countCharacters } from '@/lib/text/countCharacters';

export type ReviewFields = Required<Schemas['ReviewDraftChanges']>;

/** `characterCount` is the distance from the limit. */
export type ReviewValidation =
  | { status: 'empty' | 'scoreRequired' }
  | { status: 'tooShort' | 'tooLong'; characterCount: number }
  | { status: 'ready'; content: Schemas['ReviewContent'] };

export function validateReview({ ratingScore, body, spoiler }: ReviewFields): ReviewValidation {
  const { minLength, maxLength } = LIMITS.reviewBody;
  const length = countCharacters(body);

  if (length === 0) return { status: 'empty' };
  if (length < minLength) return { status: 'tooShort', characterCount: minLength - length };
  if (length > maxLength) return { status: 'tooLong', characterCount: length - maxLength };
  if (ratingScore === null) return { status: 'scoreRequired' };
  return { status: 'ready', content: { ratingScore, body, spoiler } };
}
