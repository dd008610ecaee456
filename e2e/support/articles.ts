import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

import { createApiClient, readBody, type TestUser } from './users';

export const VALID_BODY_HTML = `<p>${'A sentence about a film. '.repeat(5).trim()}</p>`;

export function publishArticle(
  author: TestUser,
  overrides: Partial<Schemas['ArticlePublication']> = {},
) {
  return readBody(
    author.api.POST('/articles/{id}/publish', {
      params: { path: { id: randomUUID() } },
      body: {
        title: 'Notes from the third row',
        bodyHtml: VALID_BODY_HTML,
        tag: 'opinion',
        ...overrides,
      },
    }),
  );
}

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
