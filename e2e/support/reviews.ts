import type { Schemas } from '@/lib/api/types';

import { readBody, type TestUser } from './users';

export const REVIEW_BODY = 'Slow to start, then impossible to leave.';

export function publishReview(
  user: TestUser,
  id: string,
  overrides: Partial<Schemas['ReviewContent']> = {},
) {
  const body = { ratingScore: 4, body: REVIEW_BODY, ...overrides };
  return readBody(user.api.POST('/titles/{id}/review/publish', { params: { path: { id } }, body }));
}
