import { parse, type Options } from 'csv-parse/sync';

import { normalizeText } from '../text.ts';
import { CsvFileError } from './CsvFileError.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_RECORD_NUMBER = 50;
/** No valid cell contains NUL. */
const UNCLOSED_QUOTE_MARKER = '\0';

interface CsvFormat<Column extends string> {
  /** Each column's headers, the preferred one first. Case, accents and punctuation are ignored. */
  headersByColumn: Record<Column, readonly string[]>;
  /** The header is the first row that has all of these. */
  requiredColumns: NoInfer<Column>[];
}

export interface CsvRow<Column extends string> {
  lineNumber: number;
  /** Trimmed and in NFC. An empty cell is absent. */
  cells: Partial<Record<Column, string>>;
  /** The row has an unclosed quote, a NUL or more cells than the header, so its cells are unreliable. */
  isMalformed: boolean;
}

interface CsvRecord {
  lineNumber: number;
  values: string[];
}

/** Lowercases and keeps only letters and digits: `Título Original` becomes `titulooriginal`. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new CsvFileError('not_utf8', 'The file is not UTF-8. Save it as "CSV UTF-8".', { cause });
  }
}

/** The parser would join the rows from an unclosed quote to the next quote into one cell. */
function markUnclosedQuotes(text: string, delimiter: string): string {
  const openingQuote = String.raw`(?<=^|[${delimiter}\n]) *"`;
  const restOfQuotedCell = String.raw`[^"]*(?:""[^"]*)*"(?= *(?:[${delimiter}\n]|$))`;
  // As in `"Crocodile" Dundee`.
  const restOfQuotedPrefix = String.raw`[^"${delimiter}\n]*"(?!")`;
  const pattern = new RegExp(`${openingQuote}(${restOfQuotedCell}|${restOfQuotedPrefix})?`, 'g');
  return text.replace(pattern, (match, rest?: string) => (rest ? match : UNCLOSED_QUOTE_MARKER));
}

function parseRecords(text: string, options: Options): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(text, {
      ...options,
      record_delimiter: '\n',
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      on_record(values, { lines: lastLineNumber }) {
        const lineBreakCount = values.join('').split('\n').length - 1;
        const lineNumber = lastLineNumber - lineBreakCount;
        records.push({ lineNumber, values: values.map(normalizeText) });
        return null;
      },
    });
  } catch (cause) {
    throw new CsvFileError('malformed', `The file is not valid CSV (${String(cause)})`, { cause });
  }
  return records;
}

function getColumnIndexes<Column extends string>(
  values: string[],
  { headersByColumn }: CsvFormat<Column>,
): Map<Column, number> {
  const keywords = values.map(normalizeKeyword);
  const indexesByColumn = new Map<Column, number>();
  for (const column in headersByColumn) {
    const indexes = headersByColumn[column].map((text) => keywords.indexOf(normalizeKeyword(text)));
    const columnIndex = indexes.find((index) => index >= 0);
    if (columnIndex !== undefined) indexesByColumn.set(column, columnIndex);
  }
  return indexesByColumn;
}

function findHeader<Column extends string>(text: string, format: CsvFormat<Column>) {
  const options = { to: MAX_HEADER_RECORD_NUMBER, skip_records_with_error: true };
  for (const delimiter of DELIMITERS) {
    for (const record of parseRecords(text, { ...options, delimiter })) {
      const indexesByColumn = getColumnIndexes(record.values, format);
      if (format.requiredColumns.every((column) => indexesByColumn.has(column))) {
        return { ...record, delimiter, indexesByColumn };
      }
    }
  }
  const headers = format.requiredColumns.map((column) => format.headersByColumn[column][0]);
  throw new CsvFileError('missing_header', `No header row has the columns ${headers.join(', ')}`);
}

/** Reads CSV as spreadsheets save it: any common delimiter, a BOM, title rows and empty rows. */
export function readCsvTable<Column extends string>(
  bytes: Uint8Array,
  format: CsvFormat<Column>,
): { columns: Column[]; rows: CsvRow<Column>[] } {
  const text = decodeUtf8(bytes).replace(/\r\n?/g, '\n');
  const header = findHeader(text, format);
  const { delimiter } = header;

  const rows = parseRecords(markUnclosedQuotes(text, delimiter), { delimiter })
    .filter((record) => record.lineNumber > header.lineNumber)
    .map(({ lineNumber, values }) => {
      const cells: CsvRow<Column>['cells'] = {};
      for (const [column, index] of header.indexesByColumn) {
        if (values[index]) cells[column] = values[index];
      }
      const hasExtraCells = values.slice(header.values.length).some(Boolean);
      const hasMarker = values.some((value) => value.includes(UNCLOSED_QUOTE_MARKER));
      return { lineNumber, cells, isMalformed: hasExtraCells || hasMarker };
    });
  return { columns: [...header.indexesByColumn.keys()], rows };
}
