import path from 'node:path';

import { v5 as createNameBasedUuid } from 'uuid';

import { CsvFileError } from '../../../csv/CsvFileError.ts';
import { readCsvTable, type CsvRow } from '../../../csv/readCsvTable.ts';
import { LIMITS } from '../../../limits.ts';
import { unescapeFormula } from '../../exports/formulaEscaping.ts';
import { listChangesSchema } from '../../lists/schemas.ts';
import type { HistoryList } from '../history.ts';
import type { NewNotice } from '../schemas.ts';
import { createLabel, truncateText } from './importedText.ts';
import { parseProse, type ParsedRow } from './parseRow.ts';
import type { Table } from './readTable.ts';
import type { UploadedFile } from './unpackUpload.ts';

const HEADERS_BY_COLUMN = {
  name: ['Name'],
  description: ['Description'],
  date: ['Date'],
  sourceId: ['Platea ID', 'URL'],
  template: ['Template'],
  targetCount: ['Target Count'],
  genre: ['Genre'],
  year: ['List Year'],
};
export type ListMetadata = CsvRow<keyof typeof HEADERS_BY_COLUMN>['cells'];

export interface ListOwner {
  userId: string;
  listIds: string[];
}

/** Reads Platea's `lists.csv`, or the table that precedes the items in a Letterboxd list. */
export function readListMetadata({ bytes }: UploadedFile): ListMetadata[] {
  try {
    const { rows } = readCsvTable(bytes, {
      headersByColumn: HEADERS_BY_COLUMN,
      requiredColumns: ['date', 'name', 'description'],
    });
    return rows.map((row) => row.cells);
  } catch (error) {
    if (error instanceof CsvFileError) return [];
    throw error;
  }
}

/** The same source list always gets the same id, so a second import finds the first one's list. */
function getListId({ userId, listIds }: ListOwner, sourceId: string): string {
  if (listIds.includes(sourceId)) return sourceId;
  return createNameBasedUuid(`${userId}:${sourceId}`, createNameBasedUuid.URL);
}

function parseTemplateFields({ template, targetCount, genre, year }: ListMetadata) {
  const fields = {
    template,
    genre,
    targetCount: Number(targetCount) || null,
    year: Number(year) || null,
  };
  const parsedFields = listChangesSchema.safeParse(fields).data;
  return { ...parsedFields, template: parsedFields?.template ?? 'blank' };
}

/** Returns the list that `table` holds, and those of `rows` that fit in it. */
export function parseList(
  table: Table,
  rows: ParsedRow[],
  {
    owner,
    listIndex,
    notices,
  }: { owner: ListOwner; listIndex: ListMetadata[]; notices: NewNotice[] },
): { list: HistoryList; rows: ParsedRow[] } {
  const fileName = table.file.path;
  const [metadata = {}] =
    table.source === 'platea'
      ? listIndex.filter((list) => fileName.endsWith(`${list.sourceId}.csv`))
      : readListMetadata(table.file);

  const label = createLabel(metadata.name ?? '') || path.posix.parse(fileName).name;
  const fullName = table.source === 'platea' ? unescapeFormula(label) : label;
  const name = truncateText(fullName, LIMITS.listName.maxLength);
  if (name !== fullName) notices.push({ code: 'name_shortened', subject: fullName, fileName });

  const fullDescription = parseProse(table, metadata.description).replaceAll('\0', '');
  const description = truncateText(fullDescription, LIMITS.listDescription.maxLength);
  if (description !== fullDescription) {
    notices.push({ code: 'description_shortened', subject: name, fileName });
  }

  const listId = getListId(owner, metadata.sourceId ?? fileName);
  const orderedRows = rows.toSorted((left, right) => left.position - right.position);
  const keptRows = orderedRows.slice(0, LIMITS.listItems.maxCount);
  for (const { location } of orderedRows.slice(keptRows.length)) {
    notices.push({ ...location, code: 'list_full', value: name, skippedRowCount: 1 });
  }
  return {
    list: {
      listId,
      fields: { ...parseTemplateFields(metadata), name, description },
      rowCount: keptRows.length,
    },
    rows: keptRows.map((row, index) => ({ ...row, listId, position: index + 1 })),
  };
}
