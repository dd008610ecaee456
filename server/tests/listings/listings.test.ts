import { addHours } from 'date-fns/addHours';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { refreshDemoListings } from '../../dev/demo/listings/refreshDemoListings.ts';
import { seedCities } from '../../src/features/cities/seed.ts';
import {
  getBody,
  getSchedule,
  importProgrammes,
  importShowtimeRows,
  listEveningBroadcasts,
} from '../support/listings.ts';
import { db, visitor } from '../support/testServer.ts';
import { createTitle, createTitles } from '../support/titles.ts';

beforeAll(() => seedCities(db));
beforeEach(() => db.query('DELETE FROM theaters; DELETE FROM channels'));

describe('city suggestions', () => {
  it.each([
    ['sao paulo', 'São Paulo', 'BR'],
    ['CDMX', 'Mexico City', 'MX'],
    ['Cidade do México', 'Mexico City', 'MX'],
    ['Nueva York', 'New York City', 'US'],
    ['bogo', 'Bogotá', 'CO'],
    ['cordoba', 'Córdoba', 'AR'],
    ['Córdoba, España', 'Córdoba', 'ES'],
  ])('ranks first for "%s" the city %s, %s', async (query, name, countryCode) => {
    const { items } = await getBody('/cities', { query });

    expect(items[0]).toMatchObject({ name, countryCode });
  });

  it('names a city in the language of the reader', async () => {
    const response = await visitor.get('/cities?query=nyc').set('Accept-Language', 'es-419');

    expect(response.body.items[0]).toMatchObject({ name: 'Nueva York', regionName: 'New York' });
  });

  it('reads a wildcard as text', async () => {
    expect((await getBody('/cities', { query: '%' })).items).toEqual([]);
  });
});

describe('showtimes', () => {
  it('lists the theaters within range, nearest first', async () => {
    await importShowtimeRows([
      { theater: 'Far', lat: -23.7 },
      { theater: 'Near', lat: -23.56 },
      { theater: 'Out of range', lat: -22.9 },
    ]);

    const { theaters } = await getBody('/showtimes', { lat: -23.55, lng: -46.64 });

    expect(theaters).toMatchObject([{ name: 'Near', distanceKm: 1.11 }, { name: 'Far' }]);
  });

  it('measures from rounded coordinates', async () => {
    await importShowtimeRows([{ lat: -23.55, lng: -46.64 }]);

    const { theaters } = await getBody('/showtimes', { lat: -23.5541, lng: -46.6438 });

    expect(theaters[0].distanceKm).toBe(0);
  });

  it('selects the day in the time zone of the theater', async () => {
    await importShowtimeRows([
      { starts_at: '2099-01-20 23:30' },
      { starts_at: '2099-01-21 14:00' },
    ]);

    const { items } = await getSchedule({ date: '2099-01-20' });

    expect(items).toMatchObject([
      { startsAt: '2099-01-21T02:30:00Z', localStartsAt: '2099-01-20T23:30:00' },
    ]);
  });

  it('hides past showtimes', async () => {
    await importShowtimeRows([{ starts_at: addHours(new Date(), -1).toISOString() }]);

    expect((await getSchedule()).items).toEqual([]);
  });

  it('filters by title', async () => {
    const title = await createTitle({ originalName: 'Bacurau' });
    await importShowtimeRows([{}, { title: 'Bacurau', starts_at: '2099-01-22 14:00' }]);

    expect((await getSchedule({ titleId: title.id })).items).toMatchObject([{ titleId: title.id }]);
  });

  it.each([
    ['', 400],
    ['lat=1', 400],
    ['lat=&lng=', 400],
    ['lat=91&lng=0', 400],
    ['city=lima&date=0000-01-01', 400],
    ['city=zzzzzz', 404],
  ])('answers ?%s with status %i', async (query, expectedStatus) => {
    await visitor.get(`/showtimes?${query}`).expect(expectedStatus);
  });
});

describe('broadcasts', () => {
  it('lists what overlaps the evening in the time zone of the city', async () => {
    await importProgrammes([
      { start: '20990120190000 +0000' },
      { start: '20990120203000 +0000' },
      { start: '20990121040000 +0000' },
      { start: '20990121050000 +0000' },
    ]);

    expect(await listEveningBroadcasts()).toMatchObject([
      { localStartsAt: '2099-01-20T17:30:00' },
      { localStartsAt: '2099-01-21T01:00:00' },
    ]);
  });

  it.each([
    ['Campinas', 1],
    ['Rio de Janeiro', 0],
  ])('gives %s %i broadcasts of a São Paulo state channel', async (city, expectedCount) => {
    await importProgrammes([{}], { country: 'br', region: 'sao paulo' });

    expect(await listEveningBroadcasts({ city })).toHaveLength(expectedCount);
  });

  it('gives the next broadcast of a title', async () => {
    const title = await createTitle({ originalName: 'Pantanal', kind: 'show' });
    await importProgrammes([
      { title: 'Pantanal', start: '20200120210000 -0300', stop: '20200120220000 -0300' },
      { title: 'Pantanal', start: '20990120210000 -0300' },
    ]);

    const { broadcast } = await getBody(`/titles/${title.id}/next-broadcast`, { city: 'Manaus' });

    expect(broadcast).toMatchObject({
      channelName: 'Canal Um',
      localStartsAt: '2099-01-20T20:00:00',
    });
  });
});

describe('availability', () => {
  it('offers the nearest covered city to an area without showtimes', async () => {
    await importShowtimeRows([{}, { lat: 19.43, lng: -99.13 }]);

    const coverage = await getBody('/listings/coverage', { city: 'Curitiba' });

    expect(coverage.nearestCityWithShowtimes.name).toBe('São Paulo');
  });

  it.each([
    [{ city: 'sao paulo' }, 1],
    [{ city: 'lima' }, 0],
    [{}, 1],
  ])('finds for %j %i titles in theaters', async (query, expectedCount) => {
    await createTitle({ slug: 'aquarius', originalName: 'Aquarius' });
    await importShowtimeRows([
      { title: 'Aquarius', starts_at: addHours(new Date(), 1).toISOString() },
    ]);

    expect((await getBody('/listings/titles', query)).inTheaters).toHaveLength(expectedCount);
  });

  it('brings a month-old sample schedule up to date', async () => {
    await createTitles(2, { kind: 'movie' });
    await createTitles(2, { kind: 'show' });
    await refreshDemoListings(db);
    await db.query(`UPDATE showtimes SET starts_at = starts_at - interval '30 days'`);

    await refreshDemoListings(db);

    expect((await getSchedule()).theaters[0].isSample).toBe(true);
  });
});
