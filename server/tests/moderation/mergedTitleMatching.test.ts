import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getLibrary, importFile, uploadFile } from '../support/imports.ts';
import { createStaffUser } from '../support/moderation.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

const HEADER = 'Name,Year,Letterboxd URI';

let staff;
let user;
let target;
let name;

async function addTitle(fields) {
  const response = await user.api
    .post('/titles')
    .send({ kind: 'movie', ...fields })
    .expect(200);
  return response.body.id;
}

async function mergeTitle(sourceId, targetId = target.id) {
  await staff.api.post(`/moderation/titles/${sourceId}/merge`).send({ targetId }).expect(200);
}

/** Imports `rows` as watched titles, and returns the ids of all titles in the importer's lists. */
async function importRows(importer, rows) {
  await importFile(importer, [HEADER, ...rows], 'watched.csv');
  const lists = await getLibrary(importer);
  return lists.flatMap(({ items }) => items.map(({ titleId }) => titleId));
}

async function importAndMerge(rows) {
  for (const titleId of await importRows(user, rows)) await mergeTitle(titleId);
}

beforeAll(async () => {
  staff = await createStaffUser();
});

beforeEach(async () => {
  user = await createUser();
  target = await createTitle({ originalName: randomUUID(), year: 2000 });
  name = randomUUID();
});

describe('importing a merged title again', () => {
  it.each([
    ['another name', () => `${name},2000,`],
    ['another year', () => `${target.originalName},1990,`],
    ['no year', () => `${name},,`],
    ['a film URI and another name and year', () => `${name},1990,https://boxd.it/a1`],
  ])('finds the kept title for a row with %s', async (_description, createRow) => {
    await importAndMerge([createRow()]);

    expect(await importRows(user, [createRow()])).toEqual([target.id]);
  });

  it('finds the kept title for each of two merged film URIs', async () => {
    const rows = [`${name},2000,https://boxd.it/b1`, `${name},2000,https://boxd.it/b2`];
    await importAndMerge(rows);

    expect(await importRows(user, rows)).toEqual([target.id]);
  });

  it('counts no new title in the preview', async () => {
    await importAndMerge([`${name},1990,`]);

    const { preview } = await uploadFile(user, [HEADER, `${name},1990,`], 'watched.csv');

    expect(preview).toMatchObject({ titleCount: 1, newTitleCount: 0 });
  });

  it('still finds the kept title by its own name and another film URI', async () => {
    await importAndMerge([`${name},2000,https://boxd.it/c1`]);
    const row = `${target.originalName},2000,https://boxd.it/c2`;

    expect(await importRows(await createUser(), [row])).toEqual([target.id]);
  });
});

describe('adding a merged title again', () => {
  it('returns the kept title', async () => {
    await mergeTitle(await addTitle({ name, year: 1990 }));

    expect(await addTitle({ name: name.toUpperCase(), year: 1990 })).toBe(target.id);
  });

  it('returns the title that two merges kept', async () => {
    const intermediateId = await addTitle({ name, year: 1995 });
    await mergeTitle(await addTitle({ name, year: 1990 }), intermediateId);
    await mergeTitle(intermediateId);

    expect(await addTitle({ name, year: 1990 })).toBe(target.id);
  });

  it('adds a namesake of another year', async () => {
    await mergeTitle(await addTitle({ name, year: 1990 }));

    expect(await addTitle({ name, year: 1991 })).not.toBe(target.id);
  });

  it('prefers a catalog title that has the merged name and year', async () => {
    await mergeTitle(await addTitle({ name, year: 1990 }));
    const namesake = await createTitle({ originalName: name, year: 1990 });

    expect(await addTitle({ name, year: 1990 })).toBe(namesake.id);
  });

  it('does not count a merged title as a namesake when the year is missing', async () => {
    await mergeTitle(await addTitle({ name: target.originalName, year: 1990 }));

    expect(await addTitle({ name: target.originalName })).toBe(target.id);
  });
});
