import { z } from 'zod';

import { detectDateOrder, parseDate, parseTime, type DateOrder } from '../../csv/dates.ts';
import { parseDecimal } from '../../csv/parseDecimal.ts';
import { normalizeKeyword, readCsvTable } from '../../csv/readCsvTable.ts';
import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import type { ImportReport } from '../catalog/importReport.ts';
import { describeParseError } from '../catalog/jsonRecords.ts';
import { imdbIdSchema } from '../catalog/schemas.ts';
import { latitudeSchema, longitudeSchema } from '../cities/schemas.ts';
import { yearSchema } from '../titles/schemas.ts';
import { getListingId } from './getListingId.ts';
import { createListedTitle } from './listedTitles.ts';
import type { ShowtimeVersion } from './schemas.ts';
import type { ShowtimeRecord, TheaterRecord } from './writeQueries.ts';

/** About 100 meters, which tells two theaters of one chain apart. */
const THEATER_ID_FRACTION_DIGITS = 3;

const HEADERS_BY_COLUMN = {
  theater: ['theater', 'theater_name', 'theatre', 'cinema', 'cine'],
  address: ['address', 'dirección', 'endereço'],
  lat: ['lat', 'latitude', 'latitud'],
  lng: ['lng', 'lon', 'longitude', 'longitud'],
  timeZone: ['time_zone', 'zona horaria', 'fuso horário'],
  title: ['title', 'movie', 'film', 'título', 'película', 'filme'],
  year: ['year', 'año'],
  imdbId: ['imdb_id', 'imdb'],
  date: ['starts_at', 'date', 'fecha', 'data'],
  time: ['time', 'hora', 'horário'],
  version: ['version', 'versão', 'audio'],
};

const VERSION_PATTERNS: [ShowtimeVersion, RegExp][] = [
  ['dubbed', /^d[uo]b/],
  ['subtitled', /^(sub|leg|vos)/],
  ['original', /^(orig|nac|vo$|ov$)/],
];

interface ParseOptions {
  dateOrder?: DateOrder;
  timeZoneNames: string[];
}

function parseVersion(text: string): ShowtimeVersion | null {
  return VERSION_PATTERNS.find(([, pattern]) => pattern.test(normalizeKeyword(text)))?.[0] ?? null;
}

/** `parseCell` returns null for text that is not `expectedForm`. */
function createCellSchema<Value>(parseCell: (text: string) => Value | null, expectedForm: string) {
  return z
    .string('is missing')
    .refine((text) => parseCell(text) !== null, {
      error: ({ input }) => `"${String(input)}" is not ${expectedForm}`,
    })
    .transform(parseCell)
    .refine((value): value is Awaited<Value> => value !== null);
}

function createRowSchema({ dateOrder, timeZoneNames }: Required<ParseOptions>) {
  const nameSchema = z.string('is missing').pipe(createTextSchema(LIMITS.titleName));
  const numberSchema = createCellSchema(parseDecimal, 'a number');
  const parseTimeZone = (text: string) => (timeZoneNames.includes(text) ? text : null);
  return z.object({
    theater: nameSchema,
    address: nameSchema.optional(),
    lat: numberSchema.pipe(latitudeSchema),
    lng: numberSchema.pipe(longitudeSchema),
    timeZone: createCellSchema(parseTimeZone, 'an IANA time zone').optional(),
    title: nameSchema,
    year: numberSchema.pipe(yearSchema).optional(),
    imdbId: imdbIdSchema.optional(),
    date: createCellSchema((text) => parseDate(text, dateOrder), 'a date such as 2027-01-31'),
    time: createCellSchema(parseTime, 'a time of day such as 19:30'),
    version: createCellSchema(parseVersion, 'dubbed, subtitled or original').default('unknown'),
  });
}

function createRecords(row: z.infer<ReturnType<typeof createRowSchema>>) {
  const { address, lat, lng, timeZone, year, imdbId, version } = row;
  const position = [lat, lng].map((degrees) => degrees.toFixed(THEATER_ID_FRACTION_DIGITS));
  const theaterId = getListingId('theater', normalizeKeyword(row.theater), ...position);
  return {
    theater: { id: theaterId, name: row.theater, address, lat, lng, timeZone },
    showtime: {
      theaterId,
      title: createListedTitle({ name: row.title, kind: 'movie', year, imdbId }),
      version,
      localStartsAt: `${row.date}T${row.time.time}`,
      utcOffset: row.time.utcOffset,
    },
  };
}

/** Returns the valid rows and reports the others. */
export function parseShowtimeCsv(bytes: Uint8Array, options: ParseOptions, report: ImportReport) {
  const { rows } = readCsvTable(bytes, {
    headersByColumn: HEADERS_BY_COLUMN,
    requiredColumns: ['theater', 'lat', 'lng', 'title', 'date'],
  });
  const dates = rows.map(({ lineNumber, cells }) => ({ lineNumber, text: cells.date ?? '' }));
  const rowSchema = createRowSchema({
    ...options,
    dateOrder: options.dateOrder ?? detectDateOrder(dates),
  });

  const theatersById = new Map<string, TheaterRecord>();
  const showtimes: ShowtimeRecord[] = [];
  for (const { lineNumber, cells, isMalformed } of rows) {
    const result = rowSchema.safeParse({ time: cells.date, ...cells });
    if (isMalformed) {
      report.skipRow(
        `line ${lineNumber}`,
        'has an unclosed quote or more cells than the header; quote cells that contain the delimiter',
      );
    } else if (result.error) {
      report.skipRow(`line ${lineNumber}`, describeParseError(result.error));
    } else {
      const { theater, showtime } = createRecords(result.data);
      // A spreadsheet often states these on a theater's first row only.
      theater.address ??= theatersById.get(theater.id)?.address;
      theater.timeZone ??= theatersById.get(theater.id)?.timeZone;
      theatersById.set(theater.id, theater);
      showtimes.push(showtime);
      report.reportProgress('Reading showtimes', showtimes.length);
    }
  }
  return { theaters: [...theatersById.values()], showtimes };
}
