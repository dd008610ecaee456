import type { Schemas } from '@/lib/api/types';

import { createApiClient, readBody } from './users';

/** Returns the demo article whose headline starts with `headlinePrefix`. */
export async function findDemoArticle(headlinePrefix: string): Promise<Schemas['ArticleSummary']> {
  const request = createApiClient().GET('/articles', { params: { query: { limit: 100 } } });
  const article = (await readBody(request)).items.find(({ title }) =>
    title.startsWith(headlinePrefix),
  );
  if (!article) {
    throw new Error(`No article matches headlinePrefix=${headlinePrefix}`);
  }
  return article;
}
