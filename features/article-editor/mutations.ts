import { listLines } from '@/features/articles/bodyText';
import { articleKeys } from '@/features/articles/queries';
import { removeOwnFeedItem } from '@/features/feed/queries';
import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n/translate';
import {
  isMutationOfKind,
  type MutationDefinition,
  type QueuedMutation,
} from '@/lib/offline/mutationDefinition';
import { removeMutations } from '@/lib/offline/mutationQueue';

import { toRequestBody, type DraftFields } from './draft';
import { cacheDraft, draftKeys, updateCachedLists } from './queries';

interface ArticlePayload {
  articleId: string;
  /** Names the article in the pending edits sheet. */
  title: string;
}

interface SaveDraftPayload extends ArticlePayload {
  changes: Partial<DraftFields>;
  /** The server had no copy when this was queued, so `changes` applies to an empty draft. */
  isNew: boolean;
}

export type QueuedDraftSave = QueuedMutation<SaveDraftPayload>;

export const saveDraftMutation: MutationDefinition<SaveDraftPayload, Schemas['SavedArticleDraft']> =
  {
    kind: 'articleDraft.save',
    sendRequest: ({ articleId, changes }, header) =>
      unwrapResponse(
        api.PUT('/articles/{id}', {
          params: { path: { id: articleId }, header },
          body: toRequestBody(changes),
        }),
      ),
    getAffectedQueryKeys: ({ articleId }) => [draftKeys.detail(articleId), draftKeys.lists],
    writeResult: (savedDraft, { articleId, changes }) => {
      cacheDraft(savedDraft);
      // An earlier body that was refused while this one waited must not be shown over it.
      if (changes.bodyHtml === undefined) return;
      void removeMutations(
        (mutation) =>
          isDraftSave(mutation, articleId) &&
          isRefused(mutation) &&
          'bodyHtml' in mutation.payload.changes,
      );
    },
    describeEdit: ({ title }) => ({
      subject: title || translate('articles.untitled'),
      action: translate('articleEditor.edits.saveDraft'),
    }),
    getCoalescingKey: ({ articleId, changes }) =>
      `${articleId}:${Object.keys(changes).sort().join()}`,
    isSuperseded: (savedDraft) => savedDraft.isBodySuperseded,
    getTypedText: ({ changes }) =>
      changes.bodyHtml ? listLines(changes.bodyHtml).join('\n') : changes.title,
  };

export const deleteArticleMutation: MutationDefinition<ArticlePayload> = {
  kind: 'article.delete',
  sendRequest: ({ articleId }, header) =>
    unwrapResponse(api.DELETE('/articles/{id}', { params: { path: { id: articleId }, header } })),
  getAffectedQueryKeys: () => [draftKeys.lists],
  writeResult: (_result, { articleId }) => {
    updateCachedLists(articleId);
    removeOwnFeedItem(articleId);
    queryClient.removeQueries({ queryKey: draftKeys.detail(articleId) });
    void queryClient.invalidateQueries({ queryKey: articleKeys.all });
  },
  describeEdit: ({ title }) => ({
    subject: title || translate('articles.untitled'),
    action: translate('articleEditor.edits.delete'),
  }),
};

export const articleMutations = [saveDraftMutation, deleteArticleMutation];

export function isDraftSave(
  mutation: QueuedMutation,
  articleId: string,
): mutation is QueuedDraftSave {
  return isMutationOfKind(mutation, saveDraftMutation) && mutation.payload.articleId === articleId;
}

/** A refused save, such as an oversized one, still holds the newest text. A superseded one does not. */
export function isRefused({ failureCode }: QueuedMutation): boolean {
  return failureCode !== null && failureCode !== 'edit_superseded';
}
