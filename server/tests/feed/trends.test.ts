import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { seedCities } from '../../src/features/cities/seed.ts';
import { getBlurb } from '../../src/features/trends/getBlurb.ts';
import { buildTrendRecapsJob } from '../../src/features/trends/jobs.ts';
import { startWorker } from '../../src/jobs/worker.ts';
import { hideContent } from '../support/contents.ts';
import { createUnapprovedTitle, markContentImported } from '../support/feed.ts';
import { importProgrammes, importShowtimeRows } from '../support/listings.ts';
import { addToWatchlist, createList, rateTitle } from '../support/lists.ts';
import { publishReview } from '../support/reviews.ts';
import { db, services, visitor } from '../support/testServer.ts';
import { createTitle, createTitles } from '../support/titles.ts';
import { createUser, createUsers } from '../support/users.ts';

const [title, otherTitle] = await createTitles(2);

beforeEach(async () => {
  await db.query('DELETE FROM users; DELETE FROM trend_recaps');
});

async function addRatings(ratedTitle, userCount, locale = 'en-US') {
  for (let index = 0; index < userCount; index += 1) {
    await rateTitle(await createUser({ locale }), ratedTitle, 4.5);
  }
}

function backdateByOneWeek() {
  return db.query(`
    UPDATE ratings SET edited_at = edited_at - interval '1 week';
    UPDATE list_items SET added_at = added_at - interval '1 week';
    DELETE FROM trend_recaps WHERE week_of < date_trunc('week', now());
    UPDATE trend_recaps SET week_of = week_of - 7`);
}

async function getTrends({ locale = 'en-US', weekOf } = {}) {
  const request = visitor.get('/trends').query({ weekOf }).set('Accept-Language', locale);
  return (await request.expect(200)).body;
}

async function buildTrends(options) {
  await buildTrendRecapsJob.runJob(services);
  return getTrends(options);
}

async function buildRankedTitleIds(options) {
  const { recap } = await buildTrends(options);
  return recap?.entries.map((entry) => entry.titleId) ?? [];
}

describe('ranking', () => {
  it('has no recap on a server without activity', async () => {
    expect(await buildTrends()).toEqual({ weeks: [], recap: null });
  });

  it('ranks titles by their activity', async () => {
    await addRatings(title, 3);
    await addRatings(otherTitle, 4);

    expect(await buildRankedTitleIds()).toEqual([otherTitle.id, title.id]);
  });

  it("favors the activity of the recap's locale", async () => {
    await addRatings(title, 3, 'pt-BR');
    await addRatings(otherTitle, 4);

    expect(await buildRankedTitleIds({ locale: 'pt-BR' })).toEqual([title.id, otherTitle.id]);
  });

  it('counts watchlist additions', async () => {
    for (const user of await createUsers(3)) await addToWatchlist(user, title);

    const { recap } = await buildTrends();

    expect(recap.entries[0].blurb).toBe('Added to Want to Watch 3 times this week.');
  });

  it('ignores imported ratings and items', async () => {
    await addRatings(title, 3);
    await db.query(
      'UPDATE ratings SET is_imported = true; UPDATE list_items SET is_imported = true',
    );

    expect(await buildRankedTitleIds()).toEqual([]);
  });

  it.each([
    ['an imported', markContentImported],
    ['a hidden', hideContent],
  ])('ignores %s review', async (_description, updateReview) => {
    await updateReview(await publishReview(await createUser(), title));

    expect(await buildRankedTitleIds()).toEqual([]);
  });

  it('excludes an unapproved title', async () => {
    await addRatings(await createUnapprovedTitle(), 3);

    expect(await buildRankedTitleIds()).toEqual([]);
  });
});

describe('privacy', () => {
  it('ignores the ratings of fewer than three users', async () => {
    await addRatings(title, 2);

    expect(await buildRankedTitleIds()).toEqual([]);
  });

  it("counts one user's private lists once", async () => {
    const user = await createUser();
    for (const name of ['One', 'Two', 'Three']) await createList(user, { name, titles: [title] });

    expect(await buildRankedTitleIds()).toEqual([]);
  });

  it("leaves a private rating out of a reviewed title's blurb", async () => {
    await publishReview(await createUser(), title);
    await addRatings(title, 1);

    const { recap } = await buildTrends();

    expect(recap.entries[0].blurb).toBe('Picked up a new review this week.');
  });

  it("gives no extra weight to a locale's only user", async () => {
    await addRatings(title, 2);
    await addRatings(title, 1, 'pt-BR');
    await addRatings(otherTitle, 4);

    expect(await buildRankedTitleIds({ locale: 'pt-BR' })).toEqual([otherTitle.id, title.id]);
  });
});

describe('weeks', () => {
  it("reports each title's rank in the previous week", async () => {
    await addRatings(title, 3);
    await backdateByOneWeek();
    await addRatings(title, 3);
    await addRatings(otherTitle, 4);

    const { recap } = await buildTrends();

    expect(recap.entries).toMatchObject([
      { titleId: otherTitle.id, rank: 1, previousRank: null },
      { titleId: title.id, rank: 2, previousRank: 1 },
    ]);
  });

  it('completes a week that ended after its last build', async () => {
    await addRatings(title, 3);
    await buildTrends();
    await addRatings(title, 1);
    await backdateByOneWeek();

    const { recap } = await buildTrends();

    expect(recap.entries[0].blurb).toBe('4 new ratings, averaging 4.5.');
  });

  it('returns a past week', async () => {
    await addRatings(title, 3);
    await backdateByOneWeek();
    await addRatings(otherTitle, 3);
    const { weeks } = await buildTrends();

    const { recap } = await getTrends({ weekOf: weeks[1] });

    expect(recap).toMatchObject({ weekOf: weeks[1], entries: [{ titleId: title.id }] });
  });

  it.each([
    ['2001-01-01', 404],
    ['2027-02-31', 400],
  ])('answers weekOf=%s with status %i', async (weekOf, status) => {
    await visitor.get('/trends').query({ weekOf }).expect(status);
  });

  it('builds the recap when the worker starts', async () => {
    await addRatings(title, 3);

    const worker = await startWorker(services);
    onTestFinished(() => worker.stop());

    await expect.poll(getTrends).toHaveProperty('recap.entries.length', 1);
  });
});

describe('availability', () => {
  let movie;
  let show;

  beforeAll(async () => {
    const { rows } = await db.query('SELECT current_date + 2 AS date');
    const [{ date }] = rows;
    await seedCities(db);
    movie = await createTitle({ originalName: 'Bacurau' });
    show = await createTitle({ originalName: 'Pantanal', kind: 'show' });
    await importShowtimeRows([{ title: 'Bacurau', year: movie.year, starts_at: `${date} 19:30` }]);
    await importProgrammes([
      { title: 'Pantanal', start: `${date.replaceAll('-', '')}200000 -0300` },
    ]);
  });

  it.each([
    ['pt-BR', ['in_theaters', 'on_air']],
    ['es-419', [null, null]],
  ])('marks titles listed in Brazil for %s as %j', async (locale, expected) => {
    await addRatings(movie, 4);
    await addRatings(show, 3);

    const { recap } = await buildTrends({ locale });

    expect(recap.entries.map((entry) => entry.availability)).toEqual(expected);
  });

  it('lists a show on air that has no activity', async () => {
    await addRatings(movie, 3);

    const { recap } = await buildTrends({ locale: 'pt-BR' });

    expect(recap.onAirShows).toMatchObject([{ id: show.id }]);
  });
});

describe('blurbs', () => {
  const figures = {
    rank: 8,
    previousRank: null,
    bestEarlierRank: null,
    isMostReviewed: false,
    averageScore: 4,
    ratingCount: 1214,
    reviewCount: 9,
    watchedCount: 1300,
    watchlistCount: 0,
    customListCount: 0,
  };

  it.each([
    [{ previousRank: 11 }, 'Up 3 spots, with 1,214 new ratings averaging 4.0.'],
    [{ rank: 1, previousRank: 1 }, 'Still on top, with 1,214 new ratings averaging 4.0.'],
    [{ rank: 4, previousRank: 10, bestEarlierRank: 2 }, 'Back in the top five.'],
    [{ rank: 4, previousRank: null, bestEarlierRank: 2 }, '1,214 new ratings, averaging 4.0.'],
    [{ isMostReviewed: true }, 'The most reviewed title on the chart, with 9 new reviews.'],
    [{ ratingCount: 0, averageScore: null }, 'Watched by 1,300 members this week.'],
  ])('words %o as "%s"', (overrides, expected) => {
    expect(getBlurb({ ...figures, ...overrides }, 'en-US')).toBe(expected);
  });

  it('formats numbers for the locale', () => {
    expect(getBlurb(figures, 'pt-BR')).toBe('1.214 novas avaliações, com média 4,0.');
  });
});
