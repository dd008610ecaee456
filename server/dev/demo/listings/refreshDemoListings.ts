import type { Pool } from 'pg';

import { queryRows, type Queryable } from '../../../src/db/query.ts';
import {
  createListedTitle,
  saveListedTitles,
} from '../../../src/features/listings/listedTitles.ts';
import {
  runListingsTransaction,
  upsertChannels,
  upsertTheaters,
} from '../../../src/features/listings/writeQueries.ts';
import { extendBroadcasts, extendShowtimes, type SampleTitle } from './sampleSchedules.ts';
import { createSampleVenues } from './sampleVenues.ts';

/** The most popular of each kind, worldwide and in each country. */
const TITLE_COUNTS = { international: 16, domestic: 6 };

async function listSampleTitles(db: Queryable): Promise<SampleTitle[]> {
  const rows = await queryRows<Omit<SampleTitle, 'id'>>(
    db,
    `SELECT original_name AS name, kind, year, imdb_id AS "imdbId", original_language AS language,
            countries, 'animation' = ANY (genres) AS "isAnimated", world_rank <= $1 AS "isInternational"
       FROM (SELECT *,
                    rank() OVER (PARTITION BY kind ORDER BY popularity DESC, id) AS world_rank,
                    rank() OVER (PARTITION BY kind, countries[1] ORDER BY popularity DESC, id) AS country_rank
               FROM titles
              WHERE source = 'curated') AS ranked
      WHERE world_rank <= $1 OR country_rank <= $2
      ORDER BY id`,
    [TITLE_COUNTS.international, TITLE_COUNTS.domestic],
  );
  return rows.map((row) => ({ ...row, ...createListedTitle(row) }));
}

/** Adds the days that the sample schedule lacks, however old the database is. */
export async function refreshDemoListings(pool: Pool): Promise<void> {
  await runListingsTransaction(pool, async (db) => {
    const titles = await listSampleTitles(db);
    const { theaters, channels } = await createSampleVenues(db);
    await saveListedTitles(db, titles);
    await upsertTheaters(db, theaters);
    await upsertChannels(db, channels);
    await extendShowtimes(db, theaters, titles);
    await extendBroadcasts(db, channels, titles);
  });
}
