import { readFile } from 'node:fs/promises';

import type { Pool } from 'pg';

import type { DateOrder } from '../../csv/dates.ts';
import type { Queryable } from '../../db/query.ts';
import {
  createImportReport,
  type ImportCounts,
  type ImportListener,
} from '../catalog/importReport.ts';
import { findNearestCity } from '../cities/queries.ts';
import { saveListedTitles } from './listedTitles.ts';
import { parseShowtimeCsv } from './parseShowtimeCsv.ts';
import {
  deleteOmittedShowtimes,
  insertShowtimes,
  listTimeZoneNames,
  runListingsTransaction,
  upsertTheaters,
  type TheaterRecord,
} from './writeQueries.ts';

export interface ShowtimeImportOptions {
  dateOrder?: DateOrder;
  /** Treats the file as the whole schedule of each theater and date in it. */
  replace?: boolean;
}

async function saveTheater(db: Queryable, theater: TheaterRecord): Promise<void> {
  const city = await findNearestCity(db, 'en-US', theater);
  if (!city) throw new Error('The table cities is empty. Run the migrate command first.');
  await upsertTheaters(db, [{ ...theater, cityId: city.id }]);
}

export async function importShowtimes(
  pool: Pool,
  filePath: string,
  { dateOrder, replace }: ShowtimeImportOptions,
  listener: ImportListener,
): Promise<ImportCounts & { removed: number }> {
  const report = createImportReport(listener);
  const parseOptions = { dateOrder, timeZoneNames: await listTimeZoneNames(pool) };
  const { theaters, showtimes } = parseShowtimeCsv(await readFile(filePath), parseOptions, report);
  if (replace && report.counts.skipped > 0) {
    throw new Error(
      `--replace needs a file without bad rows, but skipped=${report.counts.skipped}. Nothing was imported.`,
    );
  }

  return runListingsTransaction(pool, async (db) => {
    for (const theater of theaters) await saveTheater(db, theater);
    await saveListedTitles(
      db,
      showtimes.map((showtime) => showtime.title),
    );
    const added = await insertShowtimes(db, showtimes);
    const removed = replace ? await deleteOmittedShowtimes(db, showtimes) : 0;
    return { ...report.counts, added, unchanged: showtimes.length - added, removed };
  });
}
