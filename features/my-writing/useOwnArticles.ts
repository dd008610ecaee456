import { useInfiniteQuery } from '@tanstack/react-query';

import { createEmptyDraft, type Draft } from '@/features/article-editor/draft';
import { deleteArticleMutation, type QueuedDraftSave } from '@/features/article-editor/mutations';
import {
  getCachedDraft,
  getListStatus,
  getOwnArticlesQueryOptions,
  type ListStatus,
} from '@/features/article-editor/queries';
import { applySaves, useQueuedSaves } from '@/features/article-editor/queuedSaves';
import { createLocalExcerpt } from '@/features/articles/bodyText';
import type { Schemas } from '@/lib/api/types';
import { isMutationOfKind } from '@/lib/offline/mutationDefinition';
import { usePendingMutations } from '@/lib/offline/useMutationQueue';

export type OwnArticle = Omit<Draft, 'bodyHtml' | 'bodyImages' | 'bodyTitles'> &
  Pick<Schemas['ArticleDraftSummary'], 'excerpt' | 'hasUnpublishedChanges'>;

/** `listedArticle` is undefined for an article that the fetched pages do not include. */
function createEditedArticle(
  articleId: string,
  listedArticle: OwnArticle | undefined,
  queuedSaves: QueuedDraftSave[],
): OwnArticle {
  const saves = queuedSaves.filter(({ payload }) => payload.articleId === articleId);
  const baseDraft = {
    ...(getCachedDraft(articleId) ?? createEmptyDraft(articleId)),
    ...listedArticle,
  };
  const draft = applySaves(baseDraft, saves);
  const excerpt = createLocalExcerpt(draft.bodyHtml) || (listedArticle?.excerpt ?? '');
  return { ...draft, excerpt, hasUnpublishedChanges: true };
}

/** Returns the user's articles of `status`, with the queued saves and deletions applied. */
export function useOwnArticles(status: ListStatus) {
  const query = useInfiniteQuery(getOwnArticlesQueryOptions(status));
  const queuedSaves = useQueuedSaves();
  const pendingMutations = usePendingMutations();

  const articlesById = new Map<string, OwnArticle>(
    query.data?.map((article) => [article.id, article]),
  );
  for (const articleId of new Set(queuedSaves.map(({ payload }) => payload.articleId))) {
    articlesById.set(
      articleId,
      createEditedArticle(articleId, articlesById.get(articleId), queuedSaves),
    );
  }
  for (const mutation of pendingMutations) {
    if (isMutationOfKind(mutation, deleteArticleMutation))
      articlesById.delete(mutation.payload.articleId);
  }

  const articles = [...articlesById.values()].filter(
    (article) => getListStatus(article) === status,
  );
  return { query, articles };
}
