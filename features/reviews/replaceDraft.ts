import type { Schemas } from '@/lib/api/types';

type ReviewDraft = Schemas['ReviewDraft'];

/** Moves `newDraft` to the front. A draft without content is removed, as the server omits it. */
export function replaceDraft(drafts: ReviewDraft[], newDraft: ReviewDraft): ReviewDraft[] {
  const { titleId, ratingScore, body, spoiler } = newDraft;
  const otherDrafts = drafts.filter((draft) => draft.titleId !== titleId);
  const hasContent = ratingScore !== null || spoiler !== null || Boolean(body?.trim());
  return hasContent ? [newDraft, ...otherDrafts] : otherDrafts;
}
