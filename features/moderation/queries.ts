import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';
import { transientQueryOptions } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';

export type CaseSummary = Schemas['ModerationCaseSummary'];
export type Decision = Schemas['ModerationDecision'];

export const MODERATION_KEY = 'moderation';

/** Hidden content is never written to the phone, and other moderators change the queue at any time. */
const STAFF_QUERY_OPTIONS = { ...transientQueryOptions, staleTime: 0 };

export const casesQueryOptions = {
  ...createPagedQueryOptions([MODERATION_KEY, 'cases'], (cursor, signal) =>
    unwrapResponse(api.GET('/moderation/cases', { params: { query: { cursor } }, signal })),
  ),
  ...STAFF_QUERY_OPTIONS,
};

export const pendingTitlesQueryOptions = {
  ...createPagedQueryOptions([MODERATION_KEY, 'titles'], (cursor, signal) =>
    unwrapResponse(api.GET('/moderation/titles', { params: { query: { cursor } }, signal })),
  ),
  ...STAFF_QUERY_OPTIONS,
};

export type DecisionCollection = 'suspensions' | 'decisions';

export function getDecisionsQueryOptions(collection: DecisionCollection) {
  return {
    ...createPagedQueryOptions([MODERATION_KEY, collection], (cursor, signal) =>
      unwrapResponse(
        api.GET(`/moderation/${collection}`, { params: { query: { cursor } }, signal }),
      ),
    ),
    ...STAFF_QUERY_OPTIONS,
  };
}

export function getCaseQueryOptions(id: string) {
  return queryOptions({
    ...STAFF_QUERY_OPTIONS,
    queryKey: [MODERATION_KEY, 'case', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/moderation/cases/{id}', { params: { path: { id } }, signal })),
  });
}

export function getMergeCandidatesQueryOptions(id: string) {
  return queryOptions({
    ...STAFF_QUERY_OPTIONS,
    queryKey: [MODERATION_KEY, 'candidates', id],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/moderation/titles/{id}/candidates', { params: { path: { id } }, signal }),
      ),
    select: (page) => page.items,
  });
}
