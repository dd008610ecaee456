import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { transientQueryOptions } from '@/lib/api/queryClient';

export const titleKeys = {
  detail: (titleId: string) => ['titles', 'detail', titleId] as const,
  similar: (titleId: string) => ['titles', 'similar', titleId] as const,
  searches: ['titles', 'search'] as const,
  search: (query: string) => ['titles', 'search', 'results', query] as const,
  nearMatches: (name: string) => ['titles', 'search', 'near-matches', name] as const,
  collections: ['titles', 'collections'] as const,
  starters: ['titles', 'starters'] as const,
};

export function getTitleQueryOptions(titleId: string) {
  return queryOptions({
    queryKey: titleKeys.detail(titleId),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/titles/{id}', { params: { path: { id: titleId } }, signal })),
  });
}

export function getSimilarTitlesQueryOptions(titleId: string) {
  return queryOptions({
    queryKey: titleKeys.similar(titleId),
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/titles/{id}/similar', { params: { path: { id: titleId } }, signal }),
      ),
    select: (page) => page.items,
  });
}

export function getTitleSearchQueryOptions(query: string) {
  return infiniteQueryOptions({
    ...createPagedQueryOptions(titleKeys.search(query), (cursor, signal) =>
      unwrapResponse(api.GET('/titles', { params: { query: { query, cursor } }, signal })),
    ),
    ...transientQueryOptions,
    placeholderData: keepPreviousData,
  });
}

export function getNearMatchesQueryOptions(name: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: titleKeys.nearMatches(name),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/catalog/near-matches', { params: { query: { name } }, signal })),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });
}

export const titleCollectionsQueryOptions = queryOptions({
  queryKey: titleKeys.collections,
  queryFn: ({ signal }) => unwrapResponse(api.GET('/title-collections', { signal })),
  select: (page) => page.items,
});

/** Popular titles of varied genres, offered before anything has been typed. */
export const starterTitlesQueryOptions = queryOptions({
  queryKey: titleKeys.starters,
  queryFn: ({ signal }) => unwrapResponse(api.GET('/starter-titles', { signal })),
  select: (page) => page.items,
});
