import { beforeEach, expect, it } from 'vitest';

import { clearRating, markWatched, rateTitle } from '../support/lists.ts';
import { db } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

let user;

beforeEach(async () => {
  // Unapproved titles are never suggested, which hides those of earlier tests.
  await db.query('UPDATE titles SET is_approved = false');
  user = await createUser();
});

async function createRatedTitle({ ratingCount = 50, average = 4, ...overrides } = {}) {
  const title = await createTitle(overrides);
  await db.query('UPDATE titles SET rating_count = $2, half_star_sum = $3 WHERE id = $1', [
    title.id,
    ratingCount,
    ratingCount * average * 2,
  ]);
  return title;
}

async function getSuggestedIds(genres = ['drama']) {
  const { body } = await user.api.get('/suggestions').query({ genres }).expect(200);
  return { topRated: body.topRated.map(({ id }) => id), popular: body.popular.map(({ id }) => id) };
}

it('ranks the titles of either genre by average', async () => {
  const drama = await createRatedTitle({ genres: ['drama'], average: 3.5 });
  const crime = await createRatedTitle({ genres: ['action', 'crime'], average: 4.5 });
  await createRatedTitle({ genres: ['horror'], average: 5 });

  expect(await getSuggestedIds(['drama', 'crime'])).toEqual({
    topRated: [crime.id, drama.id],
    popular: [],
  });
});

it('offers titles with fewer than 50 ratings by popularity instead', async () => {
  const obscureTitle = await createRatedTitle({ ratingCount: 49, popularity: 10 });
  const popularTitle = await createTitle({ popularity: 90 });

  expect(await getSuggestedIds()).toEqual({
    topRated: [],
    popular: [popularTitle.id, obscureTitle.id],
  });
});

it('omits a title that the user rated', async () => {
  await rateTitle(user, await createRatedTitle(), 4);

  expect(await getSuggestedIds()).toEqual({ topRated: [], popular: [] });
});

it('suggests a title again after its rating is cleared', async () => {
  const title = await createRatedTitle();
  await rateTitle(user, title, 4);

  await clearRating(user, title);

  expect((await getSuggestedIds()).topRated).toEqual([title.id]);
});

it('omits a watched title from the popular titles', async () => {
  await markWatched(user, await createTitle());

  expect((await getSuggestedIds()).popular).toEqual([]);
});

it.each(['', '?genres=unknown'])('rejects the query "%s"', async (query) => {
  await user.api.get(`/suggestions${query}`).expect(400);
});
