import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { getPersonId } from '../../src/features/catalog/stableIds.ts';
import { db, visitor } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';

const PERSON_NAME = 'Inês Araújo';

beforeAll(async () => {
  const directorCredit = { personName: PERSON_NAME, role: 'director' };
  await createTitle({
    originalName: 'Alpha',
    year: 1999,
    popularity: 90,
    countries: ['BR'],
    cast: [{ personName: PERSON_NAME, character: 'Rita' }, { personName: 'Ines Soto' }],
    crew: [directorCredit],
  });
  await createTitle({
    originalName: 'Beta',
    year: 2000,
    popularity: 50,
    countries: ['US', 'BR'],
    genres: ['horror'],
    crew: [directorCredit],
  });
  await createTitle({ originalName: 'Gamma', kind: 'show', year: 1990, countries: ['MX'] });
  await db.query(
    `UPDATE titles SET rating_count = 10, half_star_sum = 100 - popularity WHERE kind = 'movie'`,
  );
});

async function getBody(path, query = {}) {
  return (await visitor.get(path).query(query).expect(200)).body;
}

/** Reads one item a page, so that each result also depends on the cursor. */
async function listNames(path, query) {
  const { items, nextCursor } = await getBody(path, { ...query, limit: 1 });
  const laterNames = nextCursor ? await listNames(path, { ...query, cursor: nextCursor }) : [];
  return [...items.map((item) => item.name), ...laterNames];
}

describe('browsing', () => {
  it.each([
    [{}, ['Alpha', 'Beta', 'Gamma']],
    [{ genre: 'horror' }, ['Beta']],
    [{ decade: 1990 }, ['Alpha', 'Gamma']],
    [{ kind: 'show' }, ['Gamma']],
    [{ country: 'BR' }, ['Alpha', 'Beta']],
    [{ country: 'BR', decade: 1990 }, ['Alpha']],
    [{ collection: 'latin-america' }, ['Alpha', 'Gamma']],
    [{ sort: 'newest' }, ['Beta', 'Alpha', 'Gamma']],
    [{ sort: 'top-rated' }, ['Beta', 'Alpha']],
  ])('lists for %j: %j', async (query, expectedNames) => {
    expect(await listNames('/catalog/titles', query)).toEqual(expectedNames);
  });

  it.each([{ decade: 1995 }, { genre: 'opera' }, { country: 'Brazil' }])('rejects %j', (query) =>
    visitor.get('/catalog/titles').query(query).expect(400),
  );

  it('offers the values that titles have', async () => {
    expect(await getBody('/catalog/facets')).toEqual({
      kinds: ['movie', 'show'],
      genres: ['drama', 'horror'],
      decades: [2000, 1990],
      countries: ['BR', 'MX', 'US'],
    });
  });
});

describe('people', () => {
  it('lists each title of a filmography once, the newest first', async () => {
    const { filmography } = await getBody(`/people/${getPersonId(PERSON_NAME)}`);

    expect(filmography).toMatchObject([
      { title: { name: 'Beta' }, roles: ['director'], character: null },
      { title: { name: 'Alpha' }, roles: ['actor', 'director'], character: 'Rita' },
    ]);
  });

  it('summarizes a person by their main role and most popular title', async () => {
    const { items } = await getBody('/people', { query: PERSON_NAME });

    expect(items).toMatchObject([
      { titleCount: 2, roles: ['director', 'actor'], knownFor: { name: 'Alpha' } },
    ]);
  });

  it('answers 404 for an unknown person', () => visitor.get(`/people/${randomUUID()}`).expect(404));

  it.each([
    ['INES', [PERSON_NAME, 'Ines Soto']],
    ['arau in', [PERSON_NAME]],
    ["' | !", []],
  ])('finds for %j: %j', async (query, expectedNames) => {
    expect(await listNames('/people', { query })).toEqual(expectedNames);
  });
});
