import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import type { paths } from '@/lib/api/generated/schema';
import { createPagedQueryOptions } from '@/lib/api/pagination';

export type ArticleFilters = Omit<
  NonNullable<paths['/articles']['get']['parameters']['query']>,
  'cursor'
>;

export const articleKeys = {
  all: ['articles'] as const,
  lists: ['articles', 'list'] as const,
  detail: (articleId: string) => ['articles', 'detail', articleId] as const,
};

export function getArticleQueryOptions(articleId: string) {
  return queryOptions({
    queryKey: articleKeys.detail(articleId),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/articles/{id}', { params: { path: { id: articleId } }, signal })),
  });
}

export function getArticleListQueryOptions(filters: ArticleFilters) {
  return createPagedQueryOptions([...articleKeys.lists, filters], (cursor, signal) =>
    unwrapResponse(api.GET('/articles', { params: { query: { ...filters, cursor } }, signal })),
  );
}
