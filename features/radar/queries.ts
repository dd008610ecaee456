import { queryOptions } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';

import type { GenreRatings } from './computeRadar';

export function getSuggestionsQueryOptions(topAxes: GenreRatings[]) {
  // Sorted, so that the cached result survives the two genres swapping ranks.
  const genres = topAxes.map((axis) => axis.genre).sort();

  return queryOptions({
    queryKey: ['suggestions', genres],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/suggestions', { params: { query: { genres } }, signal })),
  });
}
