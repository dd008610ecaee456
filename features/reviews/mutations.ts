import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n/translate';
import {
  isMutationOfKind,
  type MutationDefinition,
  type QueuedMutation,
} from '@/lib/offline/mutationDefinition';

import { reviewDraftsQueryOptions, reviewKeys } from './queries';
import { replaceDraft } from './replaceDraft';

type DraftMutationDefinition<Fields = unknown> = MutationDefinition<
  { title: Schemas['TitleSummary'] } & Fields,
  Schemas['ReviewDraft']
>;

function writeDraft(draft: Schemas['ReviewDraft']): void {
  queryClient.setQueryData(
    reviewDraftsQueryOptions.queryKey,
    (drafts) => drafts && replaceDraft(drafts, draft),
  );
}

export const saveReviewDraftMutation: DraftMutationDefinition<{
  changes: Schemas['ReviewDraftChanges'];
}> = {
  kind: 'reviewDraft.save',
  sendRequest: ({ title, changes }, header) =>
    unwrapResponse(
      api.PUT('/titles/{id}/review', { params: { path: { id: title.id }, header }, body: changes }),
    ),
  getAffectedQueryKeys: () => [reviewKeys.drafts],
  writeResult: writeDraft,
  getCoalescingKey: ({ title, changes }) => [title.id, ...Object.keys(changes).sort()].join(),
  isSuperseded: (draft, { changes }) =>
    changes.body !== undefined && changes.body.normalize('NFC').trim() !== draft.body,
  getTypedText: ({ changes }) => changes.body,
  describeEdit: ({ title }) => ({
    subject: title.name,
    action: translate('reviews.editor.saveDraft'),
  }),
};

export const discardReviewDraftMutation: DraftMutationDefinition = {
  kind: 'reviewDraft.discard',
  sendRequest: ({ title }, header) =>
    unwrapResponse(
      api.DELETE('/titles/{id}/review/draft', { params: { path: { id: title.id }, header } }),
    ),
  getAffectedQueryKeys: () => [reviewKeys.drafts],
  writeResult: writeDraft,
  describeEdit: ({ title }) => ({
    subject: title.name,
    action: translate('reviews.draft.discard'),
  }),
};

export const reviewMutations: MutationDefinition[] = [
  saveReviewDraftMutation,
  discardReviewDraftMutation,
];

export function isDraftSaveOfTitle(mutation: QueuedMutation, titleId: string): boolean {
  return (
    isMutationOfKind(mutation, saveReviewDraftMutation) && mutation.payload.title.id === titleId
  );
}
