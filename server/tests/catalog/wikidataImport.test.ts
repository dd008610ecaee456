import { gzipSync } from 'node:zlib';

import { beforeEach, expect, it } from 'vitest';

import { importWikidataDump } from '../../src/features/catalog/wikidata/service.ts';
import { db } from '../support/testServer.ts';
import { createTitle, getTitle } from '../support/titles.ts';
import { collectReport, findTitleByName, formatLine, writeInputFile } from './importFiles.ts';

beforeEach(() => db.query('DELETE FROM titles'));

function createStatement(value, fields = {}) {
  return { mainsnak: { datavalue: { value } }, rank: 'normal', ...fields };
}

function createItem(id, labelsByLanguage, claims = {}) {
  const labels = Object.fromEntries(
    Object.entries(labelsByLanguage).map(([language, value]) => [language, { language, value }]),
  );
  return { type: 'item', id, labels, claims };
}

function createFilm(claims = {}, labels = { en: 'Harbor' }) {
  return createItem('Q1', labels, {
    P31: [createStatement({ id: 'Q11424' })],
    P577: [
      createStatement({ time: '+1991-01-01T00:00:00Z' }),
      createStatement({ time: '+1990-00-00T00:00:00Z' }),
    ],
    ...claims,
  });
}

function formatDump(entities) {
  return `[\n${entities.map(formatLine).join(',\n')}\n]\n`;
}

async function importContents(contents, fileName) {
  const filePath = await writeInputFile(contents, fileName);
  return collectReport((listener) => importWikidataDump(db, filePath, listener));
}

function importEntities(entities) {
  return importContents(formatDump(entities));
}

it.each([
  ['the earliest year', {}, { year: 1990 }],
  [
    'a series with its seasons',
    { P31: [createStatement({ id: 'Q5398426' })], P2437: [createStatement({ amount: '+3' })] },
    { kind: 'show', seasonCount: 3 },
  ],
  [
    'a runtime in hours',
    { P2047: [createStatement({ amount: '+1.5', unit: 'http://www.wikidata.org/entity/Q25235' })] },
    { runtimeMinutes: 90 },
  ],
  [
    'the original name',
    { P1476: [createStatement({ text: 'O Porto', language: 'pt-br' })] },
    { originalName: 'O Porto', originalLanguage: 'pt' },
  ],
  [
    'no deprecated statement',
    { P577: [createStatement({ time: '+1950-01-01T00:00:00Z' }, { rank: 'deprecated' })] },
    { year: null },
  ],
  [
    'an unknown value as missing',
    { P577: [{ mainsnak: { snaktype: 'somevalue' } }] },
    { year: null },
  ],
])('reads %s', async (_name, claims, expectedFields) => {
  await importEntities([createFilm(claims)]);

  expect(await findTitleByName('Harbor')).toMatchObject(expectedFields);
});

it('resolves items that come before or after the film', async () => {
  await importEntities([
    createItem('Q2', { mul: 'Eva Luna' }),
    createFilm({
      P57: [createStatement({ id: 'Q2' })],
      P136: [createStatement({ id: 'Q3' })],
      P495: [createStatement({ id: 'Q4' }), createStatement({ id: 'Q5' })],
    }),
    createItem('Q3', { en: 'romantic comedy' }),
    createItem('Q4', {}, { P297: [createStatement('BR')] }),
    createItem('Q5', { en: 'United Kingdom' }),
  ]);

  expect(await findTitleByName('Harbor')).toMatchObject({
    directorName: 'Eva Luna',
    genres: ['comedy', 'romance'],
    countries: ['BR', 'GB'],
  });
});

it('keeps two people with one name apart', async () => {
  await importEntities([
    createFilm({ P161: [createStatement({ id: 'Q2' }), createStatement({ id: 'Q3' })] }),
    createItem('Q2', { en: 'Eva Luna' }),
    createItem('Q3', { en: 'Eva Luna' }),
  ]);

  const { cast } = await findTitleByName('Harbor');

  expect(cast[0].personId).not.toBe(cast[1].personId);
});

it('prefers the Brazilian label to the Portuguese one', async () => {
  await importEntities([createFilm({}, { en: 'Harbor', pt: 'O Cais', 'pt-br': 'O Porto' })]);

  expect(await findTitleByName('Harbor', { locale: 'pt-BR' })).toMatchObject({ name: 'O Porto' });
});

it('gives a curated title its Wikidata id and keeps its text', async () => {
  const translations = { 'es-419': { name: 'El puerto' } };
  const title = await createTitle({ originalName: 'Harbor', year: 1990, translations });

  await importEntities([createFilm({}, { en: 'Harbor', es: 'La dársena' })]);

  expect(await getTitle(title, { locale: 'es-419' })).toMatchObject({
    name: 'El puerto',
    externalIds: { wikidata: 'Q1' },
  });
});

it('ignores an episode', async () => {
  const episode = createFilm({ P31: [createStatement({ id: 'Q21191270' })] });

  expect(await importEntities([episode])).toMatchObject({ added: 0, skipped: 0 });
});

it.each([
  ['a truncated entity', '{"type":"item","id":"Q9","labels":{'],
  ['a film without a name', { ...createFilm({}, {}), id: 'Q9' }],
])('reports %s by line and imports the rest', async (_name, badEntity) => {
  const report = await importEntities([badEntity, createFilm()]);

  expect(report).toMatchObject({ added: 1, badRows: [expect.stringMatching(/^line 2: /)] });
});

it('reads a gzipped dump', async () => {
  const report = await importContents(gzipSync(formatDump([createFilm()])), 'dump.json.gz');

  expect(report).toMatchObject({ added: 1 });
});

it('changes nothing on a second run', async () => {
  await importEntities([createFilm()]);

  expect(await importEntities([createFilm()])).toMatchObject({
    added: 0,
    updated: 0,
    unchanged: 1,
  });
});
