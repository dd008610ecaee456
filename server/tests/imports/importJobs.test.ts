import { beforeEach, describe, expect, it } from 'vitest';

import { getUploadKey, removeUserImportFiles } from '../../src/features/imports/importFiles.ts';
import { removeExpiredImportsJob, runImportStepJob } from '../../src/features/imports/jobs.ts';
import {
  confirmImport,
  importFile,
  listImportItems,
  runImportJobs,
  uploadFile,
} from '../support/imports.ts';
import { getWatchedItems } from '../support/lists.ts';
import { db, runPendingJobs, services } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

const HEADER = 'Name,Year,Letterboxd URI';
const ROMA_FILE = [HEADER, 'Roma,2018,'];
const AMBIGUOUS_FILE = [HEADER, 'Crash,2004,'];
const TWO_BATCH_FILE = [
  HEADER,
  ...Array.from({ length: 510 }, (_, index) => `Film ${index},2000,`),
];

const roma = await createTitle({
  originalName: 'Roma',
  year: 2018,
  externalIds: { imdb: 'tt6155172' },
});
await createTitle({ originalName: 'Crash', year: 2004 });
const crashShow = await createTitle({ originalName: 'Crash', year: 2004, kind: 'show' });
let user;

beforeEach(async () => {
  user = await createUser();
});

async function countWatchedItems() {
  const { rows } = await db.query('SELECT item_count FROM lists WHERE id = $1', [
    user.watchedListId,
  ]);
  return rows[0].item_count;
}

function hasUploadedFile({ id }) {
  return services.storage.hasFile(getUploadKey({ id, userId: user.id }));
}

async function chooseTitle(result, titleId) {
  const [{ position }] = await listImportItems(user, result, 'ambiguous-entries');
  await user.api
    .post(`/imports/${result.id}/ambiguous-entries/resolve`)
    .send({ position, titleId })
    .expect(200);
}

describe('a preview', () => {
  it('creates no title and no list item', async () => {
    const upload = await uploadFile(user, [HEADER, 'Unseen,1999,']);

    expect(upload).toMatchObject({
      status: 'preview',
      preview: { watchedCount: 1, newTitleCount: 1 },
    });
    expect((await db.query(`SELECT FROM titles WHERE original_name = 'Unseen'`)).rowCount).toBe(0);
    expect(await countWatchedItems()).toBe(0);
  });

  it('can be switched to the watchlist', async () => {
    const upload = await uploadFile(user, ROMA_FILE);

    await user.api.patch(`/imports/${upload.id}`).send({ targetList: 'want' }).expect(200);

    expect((await runImportJobs(user, upload)).preview).toMatchObject({
      watchedCount: 0,
      watchlistCount: 1,
    });
  });

  it.each(['', '/notices', '/ambiguous-entries', '/diary-entries'])(
    'hides %j from another user',
    async (path) => {
      const upload = await uploadFile(user, ROMA_FILE);

      await (await createUser()).api.get(`/imports/${upload.id}${path}`).expect(404);
    },
  );
});

describe('dates of unknown order', () => {
  const DIARY_FILE = ['Name,Year,Watched Date', 'Roma,2018,03/04/2021'];

  it('fail with the line and the value', async () => {
    expect((await uploadFile(user, DIARY_FILE, 'diário.csv')).failure).toEqual({
      code: 'ambiguous_dates',
      fileName: 'diário.csv',
      lineNumber: 2,
      value: '03/04/2021',
    });
  });

  it.each([
    ['day-first', '2021-04-03'],
    ['month-first', '2021-03-04'],
  ])('are read %s when the user says so', async (dateOrder, watchedOn) => {
    const upload = await uploadFile(user, DIARY_FILE);

    await user.api.patch(`/imports/${upload.id}`).send({ dateOrder }).expect(200);
    await confirmImport(user, await runImportJobs(user, upload));
    await runPendingJobs();

    expect(await getWatchedItems(user)).toMatchObject([{ watchedOn }]);
  });
});

describe('matching', () => {
  const IMDB_HEADER = 'Const,Your Rating,Title,Original Title,Title Type,Year';

  it('uses the IMDb id and halves the rating', async () => {
    await importFile(user, [IMDB_HEADER, 'tt6155172,7,Rome,,Movie,2019']);

    expect(await getWatchedItems(user)).toMatchObject([{ titleId: roma.id, score: 3.5 }]);
  });

  it('uses the original title and the type', async () => {
    await importFile(user, [IMDB_HEADER, 'tt0000002,7,Colisão,Crash,Série de TV,2004']);

    expect(await getWatchedItems(user)).toMatchObject([{ titleId: crashShow.id }]);
  });

  it('skips and counts episodes', async () => {
    const result = await importFile(user, [IMDB_HEADER, 'tt0000003,7,Pilot,,tvEpisode,2004']);

    expect(result).toMatchObject({
      status: 'completed',
      preview: { episodeCount: 1, titleCount: 0 },
    });
  });

  it('accepts a catalog title that is one year off', async () => {
    await importFile(user, [HEADER, 'Roma,2017,']);

    expect(await getWatchedItems(user)).toMatchObject([{ titleId: roma.id }]);
  });

  it('adds a title one year off when another row matches exactly', async () => {
    await importFile(user, [HEADER, 'Roma,2019,', 'Roma,2018,']);

    expect(await countWatchedItems()).toBe(2);
  });

  it('keeps two URIs with one name and year apart', async () => {
    await importFile(user, [HEADER, 'Twin,1897,https://boxd.it/a', 'Twin,1897,https://boxd.it/b']);

    expect(await countWatchedItems()).toBe(2);
  });

  it('leaves an ambiguous film out until the user chooses', async () => {
    const result = await importFile(user, AMBIGUOUS_FILE);

    expect(result.summary).toMatchObject({ ambiguousTitleCount: 1, pendingRowCount: 1 });
    expect(await countWatchedItems()).toBe(0);
  });

  it('imports the chosen title', async () => {
    await chooseTitle(await importFile(user, AMBIGUOUS_FILE), crashShow.id);

    expect(await getWatchedItems(user)).toMatchObject([{ titleId: crashShow.id }]);
  });

  it('does not ask again about a film that was added as a new title', async () => {
    await chooseTitle(await importFile(user, AMBIGUOUS_FILE), null);

    const result = await importFile(user, AMBIGUOUS_FILE);

    expect(result.summary.ambiguousTitleCount).toBe(0);
    expect(await countWatchedItems()).toBe(1);
  });
});

describe('a running import', () => {
  async function importFirstBatch() {
    const upload = await uploadFile(user, TWO_BATCH_FILE);
    await confirmImport(user, upload);
    await runImportStepJob.runJob(services, { id: upload.id }, 1);
    return upload;
  }

  it.each([
    [5, { status: 'completed' }],
    [6, { status: 'failed', failure: { code: 'server_error' } }],
  ])('ends on attempt %i of a step with %j', async (attemptCount, expectedImport) => {
    const upload = await importFirstBatch();

    await runImportStepJob.runJob(services, { id: upload.id }, attemptCount);

    expect(await runImportJobs(user, upload)).toMatchObject(expectedImport);
  });

  it('stops when the account is deleted', async () => {
    await importFirstBatch();
    await db.query('UPDATE users SET deleted_at = now(), email = NULL WHERE id = $1', [user.id]);

    await runPendingJobs();

    expect(await countWatchedItems()).toBe(500);
  });
});

describe('the uploaded file', () => {
  it('is removed by the import', async () => {
    expect(await hasUploadedFile(await importFile(user, ROMA_FILE))).toBe(false);
  });

  it('is removed with the other files of its user', async () => {
    const upload = await uploadFile(user, ROMA_FILE);

    await removeUserImportFiles(services, user.id);

    expect(await hasUploadedFile(upload)).toBe(false);
  });

  it('is removed after 30 days without confirmation', async () => {
    const upload = await uploadFile(user, ROMA_FILE);
    await db.query(`UPDATE imports SET updated_at = now() - interval '31 days'`);

    await removeExpiredImportsJob.runJob(services, {});

    expect(await hasUploadedFile(upload)).toBe(false);
  });
});
