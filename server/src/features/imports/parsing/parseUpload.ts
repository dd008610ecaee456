import { CsvFileError } from '../../../csv/CsvFileError.ts';
import { LIMITS } from '../../../limits.ts';
import type { History, HistoryList } from '../history.ts';
import type { ImportOptions, NewNotice } from '../schemas.ts';
import { groupRowsByFilm } from './groupRowsByFilm.ts';
import { ImportFileError } from './ImportFileError.ts';
import { mergeFilmRows } from './mergeFilmRows.ts';
import { parseList, readListMetadata, type ListOwner } from './parseList.ts';
import { parseRow } from './parseRow.ts';
import { readTable, type Table, type TableRow } from './readTable.ts';
import { parseTitleType } from './titleTypes.ts';
import { isArchive, unpackUpload, type UploadedFile } from './unpackUpload.ts';

function isListIndex({ path }: UploadedFile): boolean {
  return /(^|(?<!lists)\/)lists\.csv$/.test(path);
}

function isEpisode({ cells }: TableRow): boolean {
  return parseTitleType(cells.type) === 'episode';
}

/** Skips an unreadable file with a notice, unless no other file is readable. */
function readTables(
  files: UploadedFile[],
  options: ImportOptions & { isArchived: boolean },
  notices: NewNotice[],
): Table[] {
  const tables: Table[] = [];
  let firstError: ImportFileError | undefined;
  for (const file of files) {
    try {
      tables.push(readTable(file, options));
    } catch (cause) {
      if (!(cause instanceof CsvFileError)) throw cause;
      firstError ??= new ImportFileError({ code: cause.code, fileName: file.path }, { cause });
      notices.push({ code: 'unreadable_file', fileName: file.path });
    }
  }
  if (firstError && tables.length === 0) throw firstError;
  return tables;
}

/** Reads a ZIP or a CSV. Throws an `ImportFileError` if nothing in it can be imported. */
export async function parseUpload(
  upload: UploadedFile,
  options: ImportOptions,
  owner: ListOwner,
): Promise<History> {
  const notices: NewNotice[] = [];
  const isArchived = isArchive(upload);
  const files = await unpackUpload(upload);
  const indexFiles = isArchived ? files.filter(isListIndex) : [];
  const tableFiles = files.filter((file) => !indexFiles.includes(file));
  const tables = readTables(tableFiles, { ...options, isArchived }, notices);

  const tableRows = tables.flatMap((table) => table.rows);
  const tableKinds = new Set(tables.map((table) => table.kind));
  if (tableRows.length === 0 && !tableKinds.has('list'))
    throw new ImportFileError({ code: 'no_rows' });
  if (tableRows.length > LIMITS.importFile.maxRowCount)
    throw new ImportFileError({ code: 'too_many_rows' });

  const listIndex = indexFiles.flatMap(readListMetadata);
  const lists: HistoryList[] = [];
  const parsedRows = tables.flatMap((table) => {
    const rows = table.rows
      .filter((row) => !isEpisode(row))
      .flatMap((row) => parseRow(table, row, notices) ?? []);
    if (table.kind !== 'list') return rows;

    const parsedList = parseList(table, rows, { owner, listIndex, notices });
    lists.push(parsedList.list);
    return parsedList.rows;
  });

  const targetList = [...tableKinds].find((kind) => kind === 'watched' || kind === 'want');
  return {
    entries: groupRowsByFilm(parsedRows, notices).map((rows) =>
      mergeFilmRows(rows, tableKinds, notices),
    ),
    lists,
    notices,
    rowCount: tableRows.length,
    episodeCount: tableRows.filter(isEpisode).length,
    targetList: isArchived ? null : (targetList ?? null),
  };
}
