import { randomUUID } from 'node:crypto';

import { catalogEntrySchema } from '../../src/features/catalog/schemas.ts';
import { saveCatalogEntries } from '../../src/features/catalog/service.ts';
import { getCatalogTitleId } from '../../src/features/catalog/stableIds.ts';
import { db, visitor } from './testServer.ts';

/** `overrides` are fields of a catalog file's line. */
export async function createTitle(overrides = {}) {
  const defaults = {
    slug: randomUUID(),
    kind: 'movie',
    year: 2000,
    originalName: 'Untitled',
    genres: ['drama'],
  };
  const entry = catalogEntrySchema.parse({ ...defaults, ...overrides });
  await saveCatalogEntries(db, [entry]);
  return { ...entry, id: getCatalogTitleId(entry.slug) };
}

export async function createTitles(titleCount, overrides = {}) {
  const titles = [];
  while (titles.length < titleCount) titles.push(await createTitle(overrides));
  return titles;
}

export async function getTitle(title, { api = visitor, locale = 'en-US' } = {}) {
  const response = await api.get(`/titles/${title.id}`).set('Accept-Language', locale).expect(200);
  return response.body;
}
