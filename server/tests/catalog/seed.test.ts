import { beforeAll, expect, it } from 'vitest';

import { seedCatalog } from '../../src/features/catalog/service.ts';
import { prepareDatabase } from '../../src/prepareDatabase.ts';
import { db } from '../support/testServer.ts';
import { collectReport } from './importFiles.ts';

beforeAll(() => prepareDatabase(db));

it('gives at least 600 titles a name and a synopsis in three languages', async () => {
  const { rowCount } = await db.query(
    'SELECT FROM title_translations GROUP BY title_id HAVING count(name) = 3 AND count(synopsis) = 3',
  );

  expect(rowCount).toBeGreaterThanOrEqual(600);
});

it('has no bad row', async () => {
  const { badRows } = await collectReport((listener) => seedCatalog(db, listener));

  expect(badRows).toEqual([]);
});

it('rewrites no title on a second run', async () => {
  const selectRowVersions = 'SELECT id, xmin FROM titles ORDER BY id';
  const { rows: expectedRows } = await db.query(selectRowVersions);

  await prepareDatabase(db);

  expect((await db.query(selectRowVersions)).rows).toEqual(expectedRows);
});

it('gives a title the same id on every server', async () => {
  const { rows } = await db.query(`SELECT id FROM titles WHERE slug = 'city-of-god-2002'`);

  expect(rows).toEqual([{ id: 'eb75e831-3de7-5e03-8353-f8827fde9a93' }]);
});

it('creates no users', async () => {
  expect((await db.query('SELECT FROM users')).rowCount).toBe(0);
});
