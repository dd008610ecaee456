import { beforeAll, expect, it } from 'vitest';

import { seedCatalog } from '../../src/features/catalog/service.ts';
import { db, visitor } from '../support/testServer.ts';

beforeAll(() => seedCatalog(db));

async function searchTitles(query, paging = {}) {
  return (
    await visitor
      .get('/titles')
      .query({ query, ...paging })
      .expect(200)
  ).body;
}

it.each([
  ['cidade de deus', 'City of God'],
  ['ciudad de dios', 'City of God'],
  ['city of god', 'City of God'],
  ['CIDADE DE DEUZ', 'City of God'],
  ['amelie', 'Amélie'],
  ['walle', 'WALL·E'],
  ['interst', 'Interstellar'],
  ['bad breaking', 'Breaking Bad'],
  ['matirx', 'The Matrix'],
  ['godfater', 'The Godfather'],
  ['roma', 'Roma'],
])('finds first for %j: %s', async (query, expectedName) => {
  const { items } = await searchTitles(query);

  expect(items[0].name).toBe(expectedName);
});

it.each([1984, 2021])('tells remakes apart by the year %i', async (year) => {
  const { items } = await searchTitles(`dune ${year}`);

  expect(items[0]).toMatchObject({ name: 'Dune', year });
});

it.each(['', '!!!', "zzq' | 'the", 'zzq:* & !(', '\\', '%_', '🎬'])(
  'treats %j as plain text',
  async (query) => {
    expect((await searchTitles(query)).items).toEqual([]);
  },
);

it.each([
  ['Cidade de Deus: o filme', 'City of God'],
  ['the godfater movie', 'The Godfather'],
  ['Up', 'Up'],
  ['The Night of the Shooting Stars', undefined],
])('offers as the nearest match for %j: %s', async (name, expectedName) => {
  const response = await visitor.get('/catalog/near-matches').query({ name }).expect(200);

  expect(response.body.items[0]?.name).toBe(expectedName);
});

it('adds no partial corrections to a word that has matches', async () => {
  const { items } = await searchTitles('cine');

  expect(items.map(({ name }) => name)).toEqual(['Cinema Paradiso']);
});

it('continues on the next page without gaps or repeats', async () => {
  const expectedPage = await searchTitles('it', { limit: 4 });

  const firstPage = await searchTitles('it', { limit: 1 });
  const secondPage = await searchTitles('it', { limit: 3, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toEqual(expectedPage.items);
});

it('hides an unapproved title from those who do not hold it', async () => {
  await db.query(`UPDATE titles SET is_approved = false WHERE slug = 'bacurau-2019'`);
  await db.query('SELECT refresh_titles(array_agg(id)) FROM titles WHERE NOT is_approved');

  expect((await searchTitles('bacurau')).items).toEqual([]);
});
