import type { Schemas } from '@/lib/api/types';

import { createApiClient, readBody } from './users';

/** Returns the best match for `name` in the seeded catalog. */
export async function findTitle(name: string): Promise<Schemas['TitleSummary']> {
  const request = createApiClient().GET('/titles', { params: { query: { query: name } } });
  const [title] = (await readBody(request)).items;
  if (!title) {
    throw new Error(`No title matches name=${name}`);
  }
  return title;
}
