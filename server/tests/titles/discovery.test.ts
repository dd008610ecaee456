import { beforeEach, expect, it } from 'vitest';

import { db, visitor } from '../support/testServer.ts';
import { createTitle, createTitles } from '../support/titles.ts';

beforeEach(() => db.query('DELETE FROM titles'));

async function getItems(path) {
  return (await visitor.get(path).expect(200)).body.items;
}

it('lists only the collections that have titles', async () => {
  await createTitle({ kind: 'show', year: 1995, countries: ['BR'] });

  const collections = await getItems('/title-collections');

  expect(collections.map(({ key }) => key)).toEqual(['latin-america', 'shows']);
});

it('varies the genres of the starter titles', async () => {
  await createTitles(2, { genres: ['action'], popularity: 90 });
  await createTitle({ genres: ['horror'], popularity: 10 });

  const titles = await getItems('/starter-titles');

  expect(titles.map(({ genres }) => genres[0])).toEqual(['action', 'horror', 'action']);
});

it('ranks a similar title by the same director first', async () => {
  const crew = [{ personName: 'Eva', role: 'director' }];
  const [title, sameDirector] = await createTitles(2, { crew });
  const sameGenre = await createTitle({ popularity: 50 });
  await createTitle({ genres: ['horror'] });

  const titles = await getItems(`/titles/${title.id}/similar`);

  expect(titles.map(({ id }) => id)).toEqual([sameDirector.id, sameGenre.id]);
});
