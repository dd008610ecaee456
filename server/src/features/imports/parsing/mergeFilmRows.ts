import { LIMITS } from '../../../limits.ts';
import type { HistoryEntry, ItemActivity, TitleActivity } from '../history.ts';
import type { NewNotice } from '../schemas.ts';
import type { FilmRows } from './groupRowsByFilm.ts';
import { truncateText } from './importedText.ts';
import type { ParsedRow } from './parseRow.ts';
import type { TableKind } from './readTable.ts';

function isDiaryRow({ kind }: ParsedRow): boolean {
  return kind === 'diary' || kind === 'reviews';
}

function sortDates(dates: (string | undefined)[]): string[] {
  return dates.filter((date) => date !== undefined).sort();
}

function getRowDate(row: ParsedRow): string {
  return row.ratedOn ?? row.watchedOn ?? row.date ?? '';
}

function sortRowsByDate(rows: ParsedRow[]): ParsedRow[] {
  return rows.toSorted((left, right) => getRowDate(left).localeCompare(getRowDate(right)));
}

function mergeItem(rows: ParsedRow[]): ItemActivity | undefined {
  const [firstRow] = rows;
  if (!firstRow) return undefined;
  return {
    position: firstRow.position,
    addedOn: sortDates(rows.map((row) => row.date ?? row.ratedOn ?? row.watchedOn))[0],
    editedOn: sortDates(rows.flatMap((row) => [row.date, row.ratedOn, row.watchedOn])).at(-1),
    watchedOn: sortDates(rows.map((row) => row.watchedOn)).at(-1),
    note: rows.find((row) => row.note)?.note,
  };
}

function mergeRating(rows: ParsedRow[]): TitleActivity['rating'] {
  const row = sortRowsByDate(rows).findLast(({ halfStars }) => halfStars);
  if (!row?.halfStars) return undefined;
  return { halfStars: row.halfStars, editedOn: row.ratedOn ?? row.date ?? row.watchedOn };
}

/** Joins several reviews oldest first, each under its date. */
function mergeReview(rows: ParsedRow[], notices: NewNotice[]): TitleActivity['review'] {
  const reviewRows = sortRowsByDate(rows.filter((row) => row.review));
  const latestRow = reviewRows.at(-1);
  if (!latestRow?.review) return undefined;

  const sections = new Set(reviewRows.map((row) => `${getRowDate(row)}\n${row.review}`.trim()));
  const body = sections.size > 1 ? [...sections].join('\n\n') : latestRow.review;
  if (truncateText(body, LIMITS.reviewBody.maxLength) !== body) {
    notices.push({ ...latestRow.location, code: 'review_too_long' });
  }
  return {
    body,
    spoiler: reviewRows.some((row) => row.spoiler),
    editedOn: latestRow.date ?? latestRow.watchedOn,
  };
}

/** The diary supplies ratings and Watched only if `tableKinds` lacks the file that lists them. */
export function mergeFilmRows(
  rows: FilmRows,
  tableKinds: Set<TableKind>,
  notices: NewNotice[],
): HistoryEntry {
  const ratingRows = tableKinds.has('ratings')
    ? rows.filter(({ kind }) => kind === 'ratings' || kind === 'want')
    : rows;
  const listedRows = [
    ...rows.filter(({ kind }) => kind === 'watched'),
    ...rows.filter((row) => row.kind === 'ratings' || (row.halfStars && !isDiaryRow(row))),
  ];
  const diaryRows = rows.filter(isDiaryRow);
  const isOffered = tableKinds.has('watched') && listedRows.length === 0;

  const itemsByListId: TitleActivity['itemsByListId'] = {};
  for (const { listId, position, note } of rows) {
    if (listId) itemsByListId[listId] ??= { position, note };
  }
  return {
    reference: rows[0].reference,
    rowCount: rows.length,
    offeredRowCount: isOffered ? diaryRows.length : 0,
    activity: {
      watched: mergeItem([...listedRows, ...diaryRows]),
      watchlist: mergeItem(rows.filter(({ kind }) => kind === 'want')),
      itemsByListId,
      rating: mergeRating(ratingRows),
      review: mergeReview(rows, notices),
    },
  };
}
