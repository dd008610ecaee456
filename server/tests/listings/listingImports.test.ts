import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { seedCities } from '../../src/features/cities/seed.ts';
import { deleteExpiredListingsJob, linkListedTitlesJob } from '../../src/features/listings/jobs.ts';
import {
  getSchedule,
  importCsv,
  importProgrammes,
  importShowtimeRows,
  importXmltv,
  listEveningBroadcasts,
} from '../support/listings.ts';
import { db, services } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';

beforeAll(() => seedCities(db));
beforeEach(() => db.query('DELETE FROM theaters; DELETE FROM channels; DELETE FROM titles'));

describe('showtime import', () => {
  it('changes nothing when it is repeated', async () => {
    await importShowtimeRows([{}]);

    expect(await importShowtimeRows([{}])).toMatchObject({ added: 0, unchanged: 1 });
  });

  it('reads a Brazilian spreadsheet', async () => {
    await importCsv(
      'Cinema;Latitude;Longitude;Filme;Data;Horário;Versão\nCine Ipê;-23,55;-46,64;Roma;20/01/2099;19h30;Legendado',
    );

    expect((await getSchedule()).items).toMatchObject([
      {
        theaterName: 'Cine Ipê',
        lat: -23.55,
        version: 'subtitled',
        startsAt: '2099-01-20T22:30:00Z',
      },
    ]);
  });

  it.each([
    [{ lat: 'south' }, 'line 3: lat: "south" is not a number'],
    [{ title: '' }, 'line 3: title: is missing'],
    [{ starts_at: '2099-01-20' }, 'line 3: time: "2099-01-20" is not a time of day such as 19:30'],
  ])('skips and reports the row %j', async (row, expectedMessage) => {
    expect(await importShowtimeRows([{}, row])).toMatchObject({
      added: 1,
      badRows: [expectedMessage],
    });
  });

  it('reads ambiguous dates in the given order', async () => {
    await importShowtimeRows([{ starts_at: '01/02/2099 19:30' }], { dateOrder: 'month-first' });

    expect((await getSchedule()).date).toBe('2099-01-02');
  });

  it('replaces only the dates in the file', async () => {
    await importShowtimeRows([
      { starts_at: '2099-01-20 19:30' },
      { starts_at: '2099-01-21 19:30' },
    ]);

    const report = await importShowtimeRows([{ starts_at: '2099-01-20 20:00' }], { replace: true });

    expect(report).toMatchObject({ added: 1, removed: 1 });
  });

  it('refuses to replace from a file with a bad row', async () => {
    await expect(importShowtimeRows([{}, { title: '' }], { replace: true })).rejects.toThrow(
      'skipped=1',
    );
  });
});

describe('broadcast import', () => {
  it('changes nothing when it is repeated', async () => {
    await importProgrammes([{}]);

    expect(await importProgrammes([{}])).toMatchObject({ added: 0, updated: 0, unchanged: 1 });
  });

  it('counts a changed programme as updated', async () => {
    await importProgrammes([{ title: 'Jornal' }]);

    expect(await importProgrammes([{ title: 'Futebol' }])).toMatchObject({ added: 0, updated: 1 });
  });

  it('replaces the broadcasts that a newer guide overlaps', async () => {
    await importProgrammes([{ title: 'Jornal', start: '20990120200000 -0300' }]);

    await importProgrammes([{ title: 'Tom &amp; Jerry', start: '20990120203000 -0300' }]);

    expect(await listEveningBroadcasts()).toMatchObject([{ titleName: 'Tom & Jerry' }]);
  });

  it.each([
    [{ title: '' }, 'line 3: title is missing'],
    [
      { stop: '20990120190000 -0300' },
      'line 3: stop="20990120190000 -0300" is not a time after start',
    ],
    [{}, 'line 3: repeats the channel and start of line 2'],
  ])('skips and reports the programme %j', async (programme, expectedMessage) => {
    expect(await importProgrammes([{}, programme])).toMatchObject({
      added: 1,
      badRows: [expectedMessage],
    });
  });

  it.each([
    ['<tv><programme>', 'BR', 'not well-formed XML'],
    ['<html></html>', 'BR', 'not XMLTV'],
    ['<tv></tv>', 'Brazil', 'country=Brazil'],
  ])('refuses %s for country=%s', async (text, country, expectedMessage) => {
    await expect(importXmltv(text, { country })).rejects.toThrow(expectedMessage);
  });

  it('deletes expired broadcasts', async () => {
    await importProgrammes([{ start: '20200120200000 -0300' }]);

    await deleteExpiredListingsJob.runJob(services);

    expect(await listEveningBroadcasts({ date: '2020-01-20' })).toEqual([]);
  });
});

describe('title links', () => {
  it('keeps a listing whose title is not in the catalog', async () => {
    await importShowtimeRows([{ title: 'Estreia' }]);

    expect((await getSchedule()).items).toMatchObject([{ titleId: null, titleName: 'Estreia' }]);
  });

  it('links a listing to a title that is added later', async () => {
    await importShowtimeRows([{ title: 'ESTRÉIA' }]);
    const title = await createTitle({ originalName: 'Estreia' });

    await linkListedTitlesJob.runJob(services);

    expect((await getSchedule()).items[0].titleId).toBe(title.id);
  });

  it.each([
    [2021, [2021]],
    ['', []],
  ])('links a remake listed with year="%s" to the years %j', async (year, expectedYears) => {
    await createTitle({ originalName: 'Dune', year: 1984 });
    await createTitle({ originalName: 'Dune', year: 2021 });

    await importShowtimeRows([{ title: 'Dune', year }]);

    expect((await getSchedule()).titles.map((title) => title.year)).toEqual(expectedYears);
  });

  it('does not link a short programme to a film of the same name', async () => {
    await createTitle({ originalName: 'Roma' });

    await importProgrammes([{ title: 'Roma', stop: '20990120203000 -0300' }]);

    expect(await listEveningBroadcasts()).toMatchObject([{ title: null }]);
  });
});
