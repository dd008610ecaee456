import { parseDate } from '../../../csv/dates.ts';
import { parseDecimal } from '../../../csv/parseDecimal.ts';
import { idSchema } from '../../../http/schemas.ts';
import { LIMITS } from '../../../limits.ts';
import { imdbIdSchema, nameSchema } from '../../catalog/schemas.ts';
import { unescapeFormula } from '../../exports/formulaEscaping.ts';
import { scoreSchema } from '../../ratings/schemas.ts';
import { titleKindSchema } from '../../titles/codes.ts';
import { yearSchema } from '../../titles/schemas.ts';
import type { EntryReference } from '../history.ts';
import type { NewNotice } from '../schemas.ts';
import { convertMarkupToText, createLabel, truncateText } from './importedText.ts';
import type { Table, TableKind, TableRow } from './readTable.ts';
import { parseTitleType } from './titleTypes.ts';

const HALF_STARS_PER_STAR = 2;
const URI_PATTERN = /^https?:\/\/\S{1,300}$/;

export interface ParsedRow {
  kind: TableKind;
  /** Set on a row of a custom list. */
  listId?: string;
  /** Orders the rows of one file. */
  position: number;
  location: { fileName: string; lineNumber: number; subject?: string };
  reference: EntryReference;
  date?: string;
  ratedOn?: string;
  watchedOn?: string;
  halfStars?: number;
  note?: string;
  review?: string;
  spoiler: boolean;
}

interface RowContext {
  table: Table;
  cells: TableRow['cells'];
  addNotice: (notice: NewNotice) => void;
}

/** Returns the plain text of a review, a note or a description. */
export function parseProse({ source }: Table, text = ''): string {
  if (source === 'platea') return unescapeFormula(text);
  return source === 'letterboxd' && text ? convertMarkupToText(text) : text;
}

function parseReference({ table, cells, addNotice }: RowContext): EntryReference | null {
  const fullName =
    table.source === 'platea' ? unescapeFormula(cells.name ?? '') : (cells.name ?? '');
  const shortName = truncateText(fullName, LIMITS.titleName.maxLength);
  const name = nameSchema.safeParse(shortName).data;
  // A line break in a name means that two stray quotes have joined several rows.
  if (!name || fullName.includes('\n')) {
    addNotice({ code: 'invalid_row', skippedRowCount: 1 });
    return null;
  }
  const year = cells.year ? yearSchema.safeParse(parseDecimal(cells.year)).data : null;
  if (year === undefined) {
    addNotice({ code: 'invalid_year', value: cells.year, skippedRowCount: 1 });
    return null;
  }
  if (shortName !== fullName) addNotice({ code: 'name_shortened' });

  const isEntryUri = table.source === 'letterboxd' && ['diary', 'reviews'].includes(table.kind);
  const hasFilmUri = table.source !== 'imdb' && !isEntryUri && URI_PATTERN.test(cells.uri ?? '');
  return {
    name,
    year,
    originalName: nameSchema.optional().safeParse(cells.originalName).data,
    kind: titleKindSchema.optional().safeParse(parseTitleType(cells.type)).data,
    titleId: idSchema.optional().safeParse(cells.titleId).data,
    imdbId: imdbIdSchema.optional().safeParse(cells.imdbId?.toLowerCase()).data,
    letterboxdUri: hasFilmUri ? cells.uri : undefined,
  };
}

function parseHalfStars({ cells, addNotice }: RowContext): number | undefined {
  const text = cells.halfStars ?? cells.stars;
  if (!text) return undefined;

  const halfStars = (parseDecimal(text) ?? 0) * (cells.halfStars ? 1 : HALF_STARS_PER_STAR);
  if (scoreSchema.safeParse(halfStars / HALF_STARS_PER_STAR).success) return Math.round(halfStars);
  addNotice({ code: 'invalid_rating', value: text });
  return undefined;
}

function parseDateCell({ table, addNotice }: RowContext, text?: string): string | undefined {
  if (!text) return undefined;

  const date = parseDate(text, table.dateOrder);
  if (!date) addNotice({ code: 'invalid_date', value: text });
  return date ?? undefined;
}

function parseNote({ table, cells, addNotice }: RowContext): string | undefined {
  // Letterboxd's import format puts a list's notes in the Review column.
  const text = parseProse(table, table.kind === 'list' ? (cells.note ?? cells.review) : cells.note);
  const note = truncateText(text, LIMITS.listNote.maxLength);
  if (note !== text) addNotice({ code: 'note_shortened' });
  return note || undefined;
}

/** Returns null for a skipped row. An unreadable rating or date is dropped, and its row is kept. */
export function parseRow(table: Table, row: TableRow, notices: NewNotice[]): ParsedRow | null {
  const { cells, lineNumber } = row;
  const subject = cells.name && createLabel(cells.name);
  const location = { fileName: table.file.path, lineNumber, subject };

  function addNotice(notice: NewNotice): void {
    notices.push({ ...location, ...notice, value: notice.value && createLabel(notice.value) });
  }

  if (row.isMalformed) {
    addNotice({ code: 'invalid_row', skippedRowCount: 1 });
    return null;
  }
  if (parseTitleType(cells.type) === 'unsupported') {
    addNotice({ code: 'unsupported_type', value: cells.type, skippedRowCount: 1 });
    return null;
  }
  const context = { table, cells, addNotice };
  const reference = parseReference(context);
  if (!reference) return null;

  return {
    kind: table.kind,
    position:
      table.kind === 'list' ? (parseDecimal(cells.position ?? '') ?? lineNumber) : lineNumber,
    location,
    reference,
    date: parseDateCell(context, cells.date),
    ratedOn: parseDateCell(context, cells.ratedOn),
    watchedOn: parseDateCell(context, cells.watchedOn),
    halfStars: parseHalfStars(context),
    note: parseNote(context),
    review: table.kind === 'reviews' ? parseProse(table, cells.review) : undefined,
    spoiler: /^(true|yes)$/i.test(cells.spoiler ?? ''),
  };
}
