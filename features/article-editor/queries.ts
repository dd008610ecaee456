import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

import type { Draft } from './draft';

export const LIST_STATUSES = ['draft', 'published'] as const;
export type ListStatus = (typeof LIST_STATUSES)[number];

export const draftKeys = {
  detail: (articleId: string) => ['articleDrafts', 'detail', articleId] as const,
  lists: ['articleDrafts', 'list'] as const,
};

export function getListStatus({ status }: Pick<Draft, 'status'>): ListStatus {
  return status === 'draft' ? 'draft' : 'published';
}

export function getDraftQueryOptions(articleId: string) {
  return queryOptions({
    queryKey: draftKeys.detail(articleId),
    queryFn: ({ signal }): Promise<Draft> =>
      unwrapResponse(
        api.GET('/articles/{id}/draft', { params: { path: { id: articleId } }, signal }),
      ),
    // Another device may have edited any draft that the server has.
    refetchOnMount: ({ state }) => (state.data?.updatedAt === null ? true : 'always'),
    meta: { persistence: 'priority' },
  });
}

export function getOwnArticlesQueryOptions(status: ListStatus) {
  return createPagedQueryOptions([...draftKeys.lists, status], (cursor, signal) =>
    unwrapResponse(api.GET('/me/articles', { params: { query: { status, cursor } }, signal })),
  );
}

export function getCachedDraft(articleId: string): Draft | undefined {
  return queryClient.getQueryData(getDraftQueryOptions(articleId).queryKey);
}

/** Removes the article from both cached lists, then puts `summary` first in the list of its status. */
export function updateCachedLists(
  articleId: string,
  summary?: Schemas['ArticleDraftSummary'],
): void {
  for (const status of LIST_STATUSES) {
    queryClient.setQueryData(getOwnArticlesQueryOptions(status).queryKey, (data) => {
      if (!data) return undefined;

      const pages = data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== articleId),
      }));
      if (summary && getListStatus(summary) === status) pages[0]?.items.unshift(summary);
      return { ...data, pages };
    });
  }
}

export function cacheDraft(draft: Schemas['ArticleDraft']): void {
  const { bodyHtml, bodyImages, bodyTitles, ...summary } = draft;
  queryClient.setQueryData(getDraftQueryOptions(draft.id).queryKey, draft);
  updateCachedLists(draft.id, summary);
}
