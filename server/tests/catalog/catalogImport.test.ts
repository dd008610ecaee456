import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';

import { findOrCreateTitles } from '../../src/features/added-titles/service.ts';
import { attachLicensedMedia } from '../../src/features/artwork/licensedMediaService.ts';
import { importCatalogFile } from '../../src/features/catalog/service.ts';
import { IMPORT_BATCH_SIZE } from '../../src/features/catalog/stagedImport.ts';
import { rateTitle } from '../support/lists.ts';
import { db, services, visitor } from '../support/testServer.ts';
import { createTitle, getTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';
import {
  collectReport,
  findTitleByName,
  formatLine,
  writeDirectory,
  writeInputFile,
} from './importFiles.ts';

const LIMITE = { slug: 'limite-1931', kind: 'movie', year: 1931, originalName: 'Limite' };
const IMDB_ID = 'tt0000001';
const externalIds = { imdb: IMDB_ID };

beforeEach(() => db.query('DELETE FROM ratings; DELETE FROM list_items; DELETE FROM titles'));

async function importContents(contents) {
  const filePath = await writeInputFile(contents);
  return collectReport((listener) => importCatalogFile(db, filePath, 'operator', listener));
}

function importRows(rows) {
  return importContents(rows.map(formatLine).join('\n'));
}

describe('import-titles', () => {
  it('counts added, updated and unchanged rows', async () => {
    const unchangedRow = { ...LIMITE, slug: 'unchanged' };
    await importRows([LIMITE, unchangedRow]);

    const report = await importRows([
      { ...LIMITE, runtimeMinutes: 114 },
      unchangedRow,
      { ...LIMITE, slug: 'added' },
    ]);

    expect(report).toEqual({ added: 1, updated: 1, unchanged: 1, skipped: 0, badRows: [] });
  });

  it.each([
    ['invalid JSON', '{"slug":', /^line 2: is not valid JSON/],
    ['an invalid field', { ...LIMITE, slug: 'other', year: 31 }, /^line 2: year: /],
    ['a repeated slug', { ...LIMITE, year: 1932 }, /^line 2: repeats an id.*limite-1931/],
  ])('reports %s by line and imports the rest', async (_name, badRow, expectedReason) => {
    const report = await importRows([LIMITE, badRow, { ...LIMITE, slug: 'last' }]);

    expect(report).toMatchObject({ added: 2, badRows: [expect.stringMatching(expectedReason)] });
  });

  it('skips a row whose IMDb id belongs to another slug', async () => {
    await createTitle({ slug: 'owner', externalIds });

    const { badRows } = await importRows([{ ...LIMITE, externalIds }]);

    expect(badRows).toEqual([expect.stringContaining('slug=owner')]);
  });

  it.each([
    ['a BOM, CRLF and blank lines', `\uFEFF${formatLine(LIMITE)}\r\n\r\n`],
    ['an array with one title per line', `[\n${formatLine(LIMITE)},\n]`],
    ['a quoted number and a padded code', formatLine({ ...LIMITE, year: '1931', kind: 'movie ' })],
    ['null for a missing value', formatLine({ ...LIMITE, seasonCount: null })],
  ])('reads %s', async (_name, contents) => {
    expect(await importContents(contents)).toMatchObject({ added: 1, skipped: 0 });
  });

  it.each([0, 2])('reads a JSON array indented by %i spaces', async (indentation) => {
    const rows = [
      { ...LIMITE, cast: [{ personName: 'Olga Breno' }] },
      { ...LIMITE, slug: 'other' },
    ];

    const report = await importContents(JSON.stringify(rows, null, indentation));

    expect(report).toMatchObject({ added: 2, skipped: 0 });
  });

  it('refuses a file that is not UTF-8', async () => {
    const contents = Buffer.from(formatLine({ ...LIMITE, originalName: 'Límite' }), 'latin1');

    await expect(importContents(contents)).rejects.toThrow('UTF-8');
  });

  it("keeps an operator's change when the seed is loaded again", async () => {
    const title = await createTitle(LIMITE);
    await importRows([{ ...LIMITE, runtimeMinutes: 114 }]);

    await createTitle(LIMITE);

    expect(await getTitle(title)).toMatchObject({ runtimeMinutes: 114 });
  });
});

describe('an import over a member-added title', () => {
  async function addRatedTitle(overrides = {}) {
    const user = await createUser();
    const reference = { name: 'limite', kind: 'movie', year: 1931, ...overrides };
    const [id] = await findOrCreateTitles(db, user.id, [reference]);
    await rateTitle(user, { id }, 4);
    return { id };
  }

  it.each([
    ['name, year and kind', {}],
    ['IMDb id and year', { name: 'Limit', imdbId: IMDB_ID }],
  ])('fills in the row that has the same %s', async (_name, overrides) => {
    const title = await addRatedTitle(overrides);

    await importRows([{ ...LIMITE, externalIds }]);

    expect(await getTitle(title)).toMatchObject({ name: 'Limite', isApproved: true, avgRating: 4 });
  });

  it.each([
    ['another kind', { kind: 'show' }],
    ['another IMDb id', { imdbId: 'tt0000002' }],
    ['the IMDb id but another year', { imdbId: IMDB_ID, year: 1990 }],
  ])('adds a separate title beside a row with %s', async (_name, overrides) => {
    await addRatedTitle(overrides);

    expect(await importRows([{ ...LIMITE, externalIds }])).toMatchObject({ added: 1, updated: 0 });
  });

  it('leaves the row alone when a later batch has a namesake', async () => {
    const title = await addRatedTitle();
    const fillerRows = Array.from({ length: IMPORT_BATCH_SIZE }, (_, index) => ({
      slug: `filler-${index}`,
      kind: 'show',
      originalName: `Filler ${index}`,
    }));

    await importRows([LIMITE, ...fillerRows, { ...LIMITE, slug: 'namesake' }]);

    expect(await getTitle(title)).toMatchObject({ isApproved: false });
  });
});

describe('attach-media', () => {
  const MP4_HEADER = Buffer.from('\0\0\0\x10ftypisom\0\0\0\0');

  function createImage(background) {
    return sharp({ create: { width: 20, height: 30, channels: 3, background } })
      .png()
      .toBuffer();
  }

  async function attachFiles(contentsByPath) {
    const directory = await writeDirectory(contentsByPath);
    return collectReport((listener) => attachLicensedMedia(services, directory, listener));
  }

  beforeEach(() => createTitle({ ...LIMITE, externalIds }));

  it.each([
    ['limite-1931/poster.png', 'posterUrl'],
    [`${IMDB_ID}-Backdrop.PNG`, 'backdropUrl'],
  ])('serves %s at %s', async (mediaPath, urlField) => {
    await attachFiles({ [mediaPath]: await createImage('white') });

    const title = await findTitleByName('Limite');
    const response = await visitor.get(`${title[urlField]}?width=180`).expect(200);

    expect((await sharp(response.body).stats()).channels[0].min).toBeGreaterThan(250);
  });

  it('serves a trailer', async () => {
    await attachFiles({ 'limite-1931/trailer.mp4': MP4_HEADER });

    const { trailerUrl } = await findTitleByName('Limite');

    await visitor.get(trailerUrl).expect(200).expect('Content-Type', /mp4/);
  });

  it.each([
    ['white', { unchanged: 1 }],
    ['black', { updated: 1 }],
  ])('counts a %s poster after a white one as %j', async (color, expectedCounts) => {
    await attachFiles({ 'limite-1931/poster.png': await createImage('white') });

    const report = await attachFiles({ 'limite-1931/poster.png': await createImage(color) });

    expect(report).toMatchObject(expectedCounts);
  });

  it.each([
    ['limite-1931/poster.jpg', 'is not a readable image'],
    ['limite-1931/trailer.mp4', 'is not an MP4 file'],
    ['unknown/poster.jpg', 'no title has id=unknown'],
    ['notes.txt', 'expected <id>/poster.jpg'],
  ])('skips %s: %s', async (mediaPath, expectedReason) => {
    const { badRows } = await attachFiles({ [mediaPath]: 'plain text' });

    expect(badRows).toEqual([expect.stringContaining(`${mediaPath}: ${expectedReason}`)]);
  });
});
