import { infiniteQueryOptions, keepPreviousData, queryOptions } from '@tanstack/react-query';

import { titleKeys } from '@/features/titles/queries';
import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions, type Page } from '@/lib/api/pagination';
import { queryClient, transientQueryOptions } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

/** In display order. */
export const RESULT_TYPES = ['titles', 'people', 'users', 'lists', 'communities'] as const;

export type ResultType = (typeof RESULT_TYPES)[number];
export type SearchFilter = ResultType | 'all';
export type ResultsByType = {
  [Type in ResultType]: Schemas['SearchResults'][Type]['items'][number];
};

type SearchRequest = { params: { query: { query: string; cursor?: string } }; signal: AbortSignal };

const PAGE_FETCHERS: {
  [Type in ResultType]: (request: SearchRequest) => Promise<Page<ResultsByType[Type]>>;
} = {
  titles: (request) => unwrapResponse(api.GET('/titles', request)),
  people: (request) => unwrapResponse(api.GET('/people', request)),
  users: (request) => unwrapResponse(api.GET('/users', request)),
  lists: (request) => unwrapResponse(api.GET('/public-lists', request)),
  communities: (request) => unwrapResponse(api.GET('/communities', request)),
};

const SEARCH_KEY = 'search';

export function refetchSearches(): void {
  void queryClient.invalidateQueries({ queryKey: [SEARCH_KEY] });
  void queryClient.invalidateQueries({ queryKey: titleKeys.searches });
}

export function getGroupedSearchQueryOptions(query: string) {
  return queryOptions({
    ...transientQueryOptions,
    queryKey: [SEARCH_KEY, 'all', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/search', { params: { query: { query } }, signal })),
    placeholderData: keepPreviousData,
  });
}

export function getFilteredSearchQueryOptions<Type extends ResultType>(type: Type, query: string) {
  return infiniteQueryOptions({
    ...createPagedQueryOptions([SEARCH_KEY, type, query], (cursor, signal) =>
      PAGE_FETCHERS[type]({ params: { query: { query, cursor } }, signal }),
    ),
    ...transientQueryOptions,
    placeholderData: keepPreviousData,
  });
}
