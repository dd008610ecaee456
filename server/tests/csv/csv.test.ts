import { describe, expect, it } from 'vitest';

import { detectDateOrder, parseDate, parseTime } from '../../src/csv/dates.ts';
import { parseDecimal } from '../../src/csv/parseDecimal.ts';
import { readCsvTable } from '../../src/csv/readCsvTable.ts';

const FORMAT = {
  headersByColumn: { name: ['name'], year: ['year'] },
  requiredColumns: ['name', 'year'],
};

function readRows(text, encoding = 'utf8') {
  return readCsvTable(Buffer.from(text, encoding), FORMAT).rows;
}

function numberLines(texts) {
  return texts.map((text, index) => ({ text, lineNumber: index + 1 }));
}

describe('readCsvTable', () => {
  it.each([
    ['semicolons', 'name;year\nRoma;2018'],
    ['tabs', 'notes\tname\tyear\n\tRoma\t2018'],
    ['a BOM and CRLF', '\uFEFF"name",year\r\nRoma,2018\r\n'],
    ['padded uppercase headers', ' YEAR , Name \n2018, Roma '],
    ['title rows', 'My "best" films, 2018\n\nname;year\nRoma;2018'],
    ['empty rows', 'name,year\n,\n\nRoma,2018\n,\n'],
  ])('reads a file with %s', (_description, text) => {
    expect(readRows(text).map((row) => row.cells)).toEqual([{ name: 'Roma', year: '2018' }]);
  });

  it('numbers rows by their first line in the file', () => {
    const rows = readRows('name,year\r\n\r\n"Two\r\nlines",2000\r\nRoma,2018');

    expect(rows.map((row) => row.lineNumber)).toEqual([3, 5]);
  });

  it('flags a row that is wider than the header', () => {
    expect(readRows('name,year\nParis, Texas,1984')[0].isMalformed).toBe(true);
  });

  it.each([
    ['no later quote', 'name,year\n"Roma,2018\nCoco,2017\nHer,2013'],
    ['a later quoted cell', 'name,year\n"Roma,2018\nCoco,2017\n"Her",2013'],
    ['an unread column', 'name,year,notes\nRoma,2018,"Wow\nCoco,2017,\nHer,2013,"Sad, kind"'],
  ])('confines an unclosed quote to its row in a file with %s', (_description, text) => {
    expect(readRows(text)).toMatchObject([
      { lineNumber: 2, isMalformed: true },
      { cells: { name: 'Coco' }, isMalformed: false },
      { cells: { name: 'Her' }, isMalformed: false },
    ]);
  });

  it.each([
    ['"Crocodile" Dundee', '"Crocodile" Dundee'],
    ['"One,\n""two"",""three"" "', 'One,\n"two","three"'],
  ])('reads the cell %j as %j', (cell, expectedName) => {
    expect(readRows(`name,year\n${cell},1986`)).toMatchObject([
      { cells: { name: expectedName }, isMalformed: false },
    ]);
  });

  it.each([
    ['not_utf8', 'name,year\nAmélie,2001', 'latin1'],
    ['missing_header', 'Roma,2018', 'utf8'],
  ])('refuses a file with code=%s', (code, text, encoding) => {
    expect(() => readRows(text, encoding)).toThrow(expect.objectContaining({ code }));
  });
});

it.each([
  ['4,5', 4.5],
  ['-23.55', -23.55],
  ['', null],
  ['1,234.5', null],
])('parses the decimal "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

describe('dates', () => {
  it.each([
    '2027-04-03',
    '2027/4/3 19:00',
    '20270403',
    '03.04.27',
    '3-Apr-27',
    'April 3, 2027',
    '3 de abril de 2027',
    'Sat Apr  3 08:36:35 2027',
  ])('parses %s', (text) => {
    expect(parseDate(text, 'day-first')).toBe('2027-04-03');
  });

  it.each(['2027-02-30', '2027', 'tomorrow'])('rejects %s', (text) => {
    expect(parseDate(text, 'day-first')).toBeNull();
  });

  it.each([
    ['7:30 PM', { time: '19:30', utcOffset: null }],
    ['12:05 a. m.', { time: '00:05', utcOffset: null }],
    ['19h30', { time: '19:30', utcOffset: null }],
    ['2027-04-03T19:30:00-03:00', { time: '19:30', utcOffset: '-03:00' }],
    ['25:00', null],
  ])('parses the time in %s', (text, expected) => {
    expect(parseTime(text)).toEqual(expected);
  });

  it.each([
    ['13/02/2027', 'day-first'],
    ['02/13/2027', 'month-first'],
  ])('settles the order of a file from %s', (text, expectedOrder) => {
    expect(detectDateOrder(numberLines(['01/02/2027', text]))).toBe(expectedOrder);
  });

  it('refuses a file whose order no date settles', () => {
    expect(() => detectDateOrder(numberLines(['02/02/2027', '01/02/2027']))).toThrow(
      'line 2: date=01/02/2027 can be 2027-02-01 or 2027-01-02',
    );
  });
});
