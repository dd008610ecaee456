import { api, unwrapResponse } from '@/lib/api/client';
import { createPagedQueryOptions } from '@/lib/api/pagination';

export const blocksQueryOptions = createPagedQueryOptions(['blocks'], (cursor, signal) =>
  unwrapResponse(api.GET('/me/blocks', { params: { query: { cursor } }, signal })),
);
