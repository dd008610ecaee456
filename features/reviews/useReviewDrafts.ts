import { useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryView';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { isMutationOfKind, type QueuedMutation } from '@/lib/offline/mutationDefinition';
import { usePendingMutations } from '@/lib/offline/useMutationQueue';

import { discardReviewDraftMutation, reviewMutations, saveReviewDraftMutation } from './mutations';
import { reviewDraftsQueryOptions } from './queries';
import { replaceDraft } from './replaceDraft';

type ReviewDraft = Schemas['ReviewDraft'];

const EMPTY_DRAFT = { status: 'draft', ratingScore: null, body: null, spoiler: null } as const;

function applyDraftMutation(drafts: ReviewDraft[], mutation: QueuedMutation): ReviewDraft[] {
  if (isMutationOfKind(mutation, saveReviewDraftMutation)) {
    const { title, changes } = mutation.payload;
    const oldDraft = drafts.find((draft) => draft.titleId === title.id) ?? EMPTY_DRAFT;
    const updatedAt = new Date(mutation.createdAt).toISOString();
    return replaceDraft(drafts, { ...oldDraft, ...changes, title, titleId: title.id, updatedAt });
  }
  if (isMutationOfKind(mutation, discardReviewDraftMutation)) {
    return drafts.filter((draft) => draft.titleId !== mutation.payload.title.id);
  }
  return drafts;
}

/** Returns the user's review drafts with pending edits applied, most recently edited first. */
export function useReviewDrafts(): QueryState<ReviewDraft[]> {
  const enabled = useCurrentUser() !== null;
  const { data, error, refetch } = useQuery({ ...reviewDraftsQueryOptions, enabled });
  const mutations = usePendingMutations((mutation) =>
    reviewMutations.some((definition) => isMutationOfKind(mutation, definition)),
  );

  return { data: data && mutations.reduce(applyDraftMutation, data), error, refetch };
}

/** `data` is null if the user has no draft for `titleId`. */
export function useReviewDraft(titleId: string): QueryState<ReviewDraft | null> {
  const { data: drafts, ...query } = useReviewDrafts();
  return { ...query, data: drafts && (drafts.find((draft) => draft.titleId === titleId) ?? null) };
}
