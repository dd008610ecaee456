import { describe, expect, it } from 'vitest';

import { convertMarkupToText } from '../../src/features/imports/parsing/importedText.ts';
import { parseUpload } from '../../src/features/imports/parsing/parseUpload.ts';
import { parseTitleType } from '../../src/features/imports/parsing/titleTypes.ts';

const RATINGS =
  'Date,Name,Year,Letterboxd URI,Rating\n2024-03-14,Roma,2018,https://boxd.it/a,4.5\n';
const IMDB_HEADER =
  'Position,Const,Created,Modified,Title,Title Type,Year,Release Date,Your Rating';

function parseText(text, path = 'export.csv') {
  return parseUpload({ path, bytes: Buffer.from(text) }, {}, { userId: 'user', listIds: [] });
}

describe('a CSV', () => {
  it.each([
    ['a BOM and CRLF', `\uFEFF${RATINGS.replaceAll('\n', '\r\n')}`],
    ['semicolons and a decimal comma', RATINGS.replaceAll(',', ';').replace('4.5', '4,5')],
    ['uppercase headers', RATINGS.replace(/^.*/, (header) => header.toUpperCase())],
    ['a preamble and empty rows', `My ratings\n\n${RATINGS},,,,\n`],
    ['a preamble cell of many lines', `"${'Notes\n'.repeat(100)}"\n${RATINGS}`],
    ['a spreadsheet serial date', RATINGS.replace('2024-03-14', '45365')],
    ['a rating in exponent notation', RATINGS.replace('4.5', '4.5E+00')],
    ['a day-first date', RATINGS.replace('2024-03-14', '14/03/2024')],
    ['other column order', 'Rating,Year,Name,Date\n4.5,2018,Roma,2024-03-14'],
  ])('is read with %s', async (_description, text) => {
    expect(await parseText(text)).toMatchObject({
      rowCount: 1,
      notices: [],
      entries: [
        {
          reference: { name: 'Roma', year: 2018 },
          activity: { rating: { halfStars: 9, editedOn: '2024-03-14' } },
        },
      ],
    });
  });

  it.each([
    [',,2017,,4', 'invalid_row', 1],
    [',Co\0co,2017,,4', 'invalid_row', 1],
    [',I, Tonya,2017,https://boxd.it/b,4', 'invalid_row', 1],
    [',"Coco,2017,,4', 'invalid_row', 1],
    [',Coco,soon,,4', 'invalid_year', 1],
    [',Coco,2017,,7', 'invalid_rating', 0],
    [',Coco,2017,,3.7', 'invalid_rating', 0],
    ['2024-02-30,Coco,2017,,4', 'invalid_date', 0],
  ])('reports the row %j as %s and reads the rest', async (row, code, skippedRowCount) => {
    const { notices, entries } = await parseText(RATINGS + row);

    expect(notices).toMatchObject([{ code, lineNumber: 3 }]);
    expect(entries).toHaveLength(2 - skippedRowCount);
  });

  it.each([
    ['missing_header', 'Nothing to see'],
    ['no_rows', 'Name,Year\n'],
    ['not_utf8', Buffer.from('Name,Year\nAmélie,2001', 'latin1')],
    ['invalid_archive', 'PK\x03\x04 truncated'],
    ['too_many_rows', `Name,Year\n${'Roma,2018\n'.repeat(50_001)}`],
  ])('is rejected with %s', async (code, text) => {
    await expect(parseText(text)).rejects.toMatchObject({ failure: { code } });
  });

  it('treats two diary URIs as entries of one film and keeps the latest', async () => {
    const { entries } = await parseText(
      'Name,Year,Letterboxd URI,Rating,Watched Date\nRoma,2018,https://boxd.it/1,5,2023-01-05\nRoma,2018,https://boxd.it/2,3,2019-01-05',
    );

    expect(entries).toMatchObject([
      { activity: { watched: { watchedOn: '2023-01-05' }, rating: { halfStars: 10 } } },
    ]);
  });
});

describe('an IMDb CSV', () => {
  it('puts a rated row of the old watchlist layout in both lists', async () => {
    const { entries } = await parseText(
      'position,const,created,modified,Title,Title type,You rated,IMDb Rating,Year\n1,tt6155172,Sat Apr 23 08:36:35 2011,Sat Apr 23 08:36:35 2011,Roma,Feature Film,7,8.8,2018',
    );

    expect(entries).toMatchObject([
      {
        activity: {
          watched: { addedOn: '2011-04-23' },
          watchlist: { addedOn: '2011-04-23' },
          rating: { halfStars: 7 },
        },
      },
    ]);
  });

  it('settles the date order from release dates', async () => {
    const { entries } = await parseText(
      `${IMDB_HEADER}\n1,tt6155172,6/9/2022,6/9/2022,Roma,Movie,2018,8/30/2018,`,
    );

    expect(entries[0]?.activity.watchlist?.addedOn).toBe('2022-06-09');
  });

  it.each([
    ['tvEpisode', 'episode'],
    ['ｔｖＥｐｉｓｏｄｅ', 'episode'],
    ['Episódio de TV', 'episode'],
    ['Miniserie de TV', 'show'],
    ['Série de TV', 'show'],
    ['Película', 'movie'],
    ['Video', 'movie'],
    ['Videojuego', 'unsupported'],
    ['Podcast Series', 'unsupported'],
  ])('reads the type %s as %s', (text, expectedType) => {
    expect(parseTitleType(text)).toBe(expectedType);
  });
});

it.each([
  ['<b>Bold</b> &amp; <i>calm</i>', 'Bold & calm'],
  ['<p>One</p><blockquote>Two</blockquote>Three<br>Four', 'One\n\nTwo\n\nThree\nFour'],
  [
    '<a href="https://example.com/?a=1&copy=2">Essay</a>',
    'Essay (https://example.com/?a=1&copy=2)',
  ],
  ['I <3 it <sighs> if a<b and c>d', 'I <3 it <sighs> if a<b and c>d'],
])('converts the markup %j to text', (markup, expectedText) => {
  expect(convertMarkupToText(markup)).toBe(expectedText);
});
