import path from 'node:path';

import { CsvFileError } from '../../../csv/CsvFileError.ts';
import { detectDateOrder, parseDate, type DateOrder } from '../../../csv/dates.ts';
import { readCsvTable, type CsvRow } from '../../../csv/readCsvTable.ts';
import type { ImportOptions, TargetList } from '../schemas.ts';
import { ImportFileError } from './ImportFileError.ts';
import { createLabel } from './importedText.ts';
import type { UploadedFile } from './unpackUpload.ts';

const HEADERS_BY_COLUMN = {
  name: ['Name', 'Title', 'Título'],
  originalName: ['Original Title', 'Título original'],
  year: ['Year', 'Año'],
  type: ['Title Type'],
  titleId: ['Platea ID'],
  imdbId: ['Const', 'imdbID'],
  uri: ['Letterboxd URI', 'URL'],
  position: ['Position'],
  stars: ['Rating'],
  halfStars: ['Your Rating', 'You rated', 'Rating10'],
  date: ['Date', 'Created'],
  ratedOn: ['Date Rated'],
  watchedOn: ['Watched Date'],
  modifiedOn: ['Modified'],
  releasedOn: ['Release Date', 'Release Date (month/day/year)'],
  note: ['Description', 'Notes'],
  review: ['Review'],
  spoiler: ['Spoiler'],
};
type Column = keyof typeof HEADERS_BY_COLUMN;
export type TableRow = CsvRow<Column>;

const IMPORTED_DATE_COLUMNS: Column[] = ['date', 'ratedOn', 'watchedOn'];
const DATE_COLUMNS: Column[] = [...IMPORTED_DATE_COLUMNS, 'modifiedOn', 'releasedOn'];
const ISO_DATE_PATTERN = /^\d{4}-/;

export type TableKind = TargetList | 'ratings' | 'list' | 'diary' | 'reviews';

const KINDS_BY_FILE_NAME = new Map<string, TableKind>([
  ['watched.csv', 'watched'],
  ['watchlist.csv', 'want'],
  ['ratings.csv', 'ratings'],
  ['diary.csv', 'diary'],
  ['reviews.csv', 'reviews'],
]);

export interface Table {
  file: UploadedFile;
  source: 'letterboxd' | 'imdb' | 'platea';
  kind: TableKind;
  dateOrder: DateOrder;
  rows: TableRow[];
}

type UnclassifiedTable = Pick<Table, 'file' | 'source' | 'rows'> & { columns: Column[] };

function detectSource(columns: Column[]): Table['source'] {
  if (columns.includes('titleId')) return 'platea';
  return columns.includes('imdbId') ? 'imdb' : 'letterboxd';
}

function getArchivedKind({ path: filePath }: UploadedFile): TableKind {
  const { dir, base } = path.posix.parse(filePath.toLowerCase());
  return path.posix.basename(dir) === 'lists' ? 'list' : (KINDS_BY_FILE_NAME.get(base) ?? 'list');
}

/** Letterboxd's watched and watchlist files have the same columns, as do IMDb's two old files. */
function detectTargetList({ file, source, rows }: UnclassifiedTable): TargetList {
  if (/watch.?list/i.test(file.path)) return 'want';
  if (source !== 'imdb' || /rating/i.test(file.path)) return 'watched';
  return rows.every(({ cells }) => cells.halfStars && !cells.modifiedOn) ? 'watched' : 'want';
}

function detectKind(table: UnclassifiedTable, options: ImportOptions): TableKind {
  const { source, columns } = table;
  if (columns.includes('position')) {
    if (source !== 'imdb') return 'list';
  } else {
    if (columns.includes('review')) return 'reviews';
    if (columns.includes('watchedOn')) return 'diary';
    if (columns.includes('stars') || columns.includes('halfStars')) return 'ratings';
  }
  return options.targetList ?? detectTargetList(table);
}

/** Leaves out ISO dates, which are most dates and say nothing about the order. */
function listDates(rows: TableRow[], columns: Column[]) {
  return rows.flatMap(({ lineNumber, cells }) =>
    columns
      .flatMap((column) => cells[column] ?? [])
      .filter((text) => !ISO_DATE_PATTERN.test(text))
      .map((text) => ({ lineNumber, text })),
  );
}

function isAmbiguousDate({ text }: { text: string }): boolean {
  const dayFirstDate = parseDate(text, 'day-first');
  const monthFirstDate = parseDate(text, 'month-first');
  return dayFirstDate !== null && monthFirstDate !== null && dayFirstDate !== monthFirstDate;
}

/** Dates that are not imported help to settle the order, but are no reason to ask for it. */
function resolveDateOrder({ file, rows }: UnclassifiedTable, options: ImportOptions): DateOrder {
  const importedDates = listDates(rows, IMPORTED_DATE_COLUMNS);
  const ambiguousDate = importedDates.find(isAmbiguousDate);
  if (!ambiguousDate) return detectDateOrder(importedDates);

  try {
    return detectDateOrder(listDates(rows, DATE_COLUMNS));
  } catch (cause) {
    if (!(cause instanceof CsvFileError)) throw cause;
    if (options.dateOrder) return options.dateOrder;
    const { lineNumber, text } = ambiguousDate;
    throw new ImportFileError(
      { code: 'ambiguous_dates', fileName: file.path, lineNumber, value: createLabel(text) },
      { cause },
    );
  }
}

/** In an archive a file's path tells what it holds. A single file may have been renamed. */
export function readTable(
  file: UploadedFile,
  options: ImportOptions & { isArchived: boolean },
): Table {
  const { columns, rows } = readCsvTable(file.bytes, {
    headersByColumn: HEADERS_BY_COLUMN,
    requiredColumns: ['name', 'year'],
  });
  const table = { file, source: detectSource(columns), columns, rows };
  return {
    ...table,
    kind: options.isArchived ? getArchivedKind(file) : detectKind(table, options),
    dateOrder: resolveDateOrder(table, options),
  };
}
