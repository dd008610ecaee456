import type { Pool, PoolClient } from 'pg';

import { executeStatement, queryRows, querySingleRow, type Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import type { Coordinates } from '../cities/schemas.ts';
import type { ListedTitle } from './listedTitles.ts';
import type { ShowtimeVersion } from './schemas.ts';

const RETENTION_DAYS = 14;

export interface TheaterRecord extends Coordinates {
  id: string;
  name: string;
  address?: string;
  /** Defaults to the time zone of the theater's city. */
  timeZone?: string;
  isSample?: boolean;
}

export interface ShowtimeRecord {
  theaterId: string;
  title: ListedTitle;
  version: ShowtimeVersion;
  localStartsAt: string;
  /** Null for a time in the theater's time zone. */
  utcOffset: string | null;
}

export interface ChannelRecord {
  id: string;
  name: string;
  countryCode: string;
  regionCode: string | null;
  isSample?: boolean;
}

export interface BroadcastRecord {
  title: ListedTitle;
  episodeName?: string;
  startsAt: Date;
  endsAt: Date;
}

/** Serializes writers, so that the cleanup never deletes a listed title that an import is using. */
export function runListingsTransaction<Result>(
  pool: Pool,
  runStatements: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async (transaction) => {
    await transaction.query('LOCK TABLE listed_titles IN SHARE UPDATE EXCLUSIVE MODE');
    return runStatements(transaction);
  });
}

export async function listTimeZoneNames(db: Queryable): Promise<string[]> {
  const rows = await queryRows<{ name: string }>(db, 'SELECT name FROM pg_timezone_names');
  return rows.map((row) => row.name);
}

export async function upsertTheaters(
  db: Queryable,
  theaters: (TheaterRecord & { cityId: number })[],
): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO theaters (id, name, address, lat, lng, city_id, time_zone, is_sample)
     SELECT id, name, address, lat, lng, "cityId",
            coalesce("timeZone",
                     (SELECT time_zone FROM theaters WHERE id = records.id),
                     (SELECT time_zone FROM cities WHERE id = "cityId")),
            "isSample" IS TRUE
       FROM json_to_recordset($1) AS records (id uuid, name text, address text, lat float8,
              lng float8, "cityId" int, "timeZone" text, "isSample" boolean)
     ON CONFLICT (id) DO UPDATE
        SET name = excluded.name,
            address = coalesce(excluded.address, theaters.address),
            time_zone = excluded.time_zone`,
    [JSON.stringify(theaters)],
  );
}

/** Defines `imported` from the serialized `ShowtimeRecord[]` in `$1`. */
const WITH_IMPORTED_SHOWTIMES = `
  WITH imported AS MATERIALIZED (
    SELECT "theaterId" AS theater_id, (title ->> 'id')::uuid AS listed_title_id, version, time_zone,
           coalesce(("localStartsAt" || "utcOffset")::timestamptz,
                    "localStartsAt"::timestamp AT TIME ZONE time_zone) AS starts_at
      FROM json_to_recordset($1)
        AS records ("theaterId" uuid, title json, version text, "localStartsAt" text, "utcOffset" text)
      JOIN theaters ON theaters.id = "theaterId"
  )`;

/** Returns how many of `showtimes` were new. */
export function insertShowtimes(db: Queryable, showtimes: ShowtimeRecord[]): Promise<number> {
  return executeStatement(
    db,
    `${WITH_IMPORTED_SHOWTIMES}
     INSERT INTO showtimes (theater_id, starts_at, listed_title_id, version)
     SELECT theater_id, starts_at, listed_title_id, version FROM imported
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(showtimes)],
  );
}

/** Deletes what `showtimes` omits, for each theater and local date that it has a showtime on. */
export function deleteOmittedShowtimes(
  db: Queryable,
  showtimes: ShowtimeRecord[],
): Promise<number> {
  return executeStatement(
    db,
    `${WITH_IMPORTED_SHOWTIMES}
     DELETE FROM showtimes
      USING (SELECT DISTINCT theater_id, time_zone, (starts_at AT TIME ZONE time_zone)::date AS date
               FROM imported) AS days
      WHERE showtimes.theater_id = days.theater_id
        AND (showtimes.starts_at AT TIME ZONE days.time_zone)::date = days.date
        AND NOT EXISTS (
              SELECT FROM imported
               WHERE (theater_id, starts_at, listed_title_id, version)
                   = (showtimes.theater_id, showtimes.starts_at, showtimes.listed_title_id, showtimes.version))`,
    [JSON.stringify(showtimes)],
  );
}

export async function upsertChannels(db: Queryable, channels: ChannelRecord[]): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO channels (id, name, country_code, region_code, is_sample)
     SELECT id, name, "countryCode", "regionCode", "isSample" IS TRUE
       FROM json_to_recordset($1)
         AS records (id uuid, name text, "countryCode" text, "regionCode" text, "isSample" boolean)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name`,
    [JSON.stringify(channels)],
  );
}

/** Also deletes the stored broadcasts that `broadcasts` overlap, since a newer guide moves times. */
export function upsertBroadcasts(
  db: Queryable,
  channelId: string,
  broadcasts: BroadcastRecord[],
): Promise<{ added: number; updated: number }> {
  return querySingleRow(
    db,
    `WITH imported AS MATERIALIZED (
       SELECT "startsAt" AS starts_at, "endsAt" AS ends_at, (title ->> 'id')::uuid, "episodeName"
         FROM json_to_recordset($2)
           AS records ("startsAt" timestamptz, "endsAt" timestamptz, title json, "episodeName" text)
     ), overlap_delete AS (
       DELETE FROM broadcasts
        WHERE channel_id = $1
          AND starts_at NOT IN (SELECT starts_at FROM imported)
          AND tstzrange(starts_at, ends_at) && (SELECT range_agg(tstzrange(starts_at, ends_at)) FROM imported)
     ), written AS (
       INSERT INTO broadcasts (channel_id, starts_at, ends_at, listed_title_id, episode_name)
       SELECT $1, * FROM imported
       ON CONFLICT (channel_id, starts_at) DO UPDATE
          SET ends_at = excluded.ends_at,
              listed_title_id = excluded.listed_title_id,
              episode_name = excluded.episode_name
        WHERE broadcasts IS DISTINCT FROM excluded
       RETURNING starts_at
     )
     -- This statement still sees broadcasts as it was before the writes above.
     SELECT count(*) - count(previous.starts_at) AS added, count(previous.starts_at) AS updated
       FROM written
       LEFT JOIN broadcasts AS previous ON previous.channel_id = $1 AND previous.starts_at = written.starts_at`,
    [channelId, JSON.stringify(broadcasts)],
  );
}

export async function deleteExpiredListings(db: Queryable): Promise<void> {
  const expiryTime = `now() - interval '${RETENTION_DAYS} days'`;
  await executeStatement(db, `DELETE FROM showtimes WHERE starts_at < ${expiryTime}`);
  await executeStatement(db, `DELETE FROM broadcasts WHERE ends_at < ${expiryTime}`);
  await executeStatement(
    db,
    `DELETE FROM listed_titles
      WHERE NOT EXISTS (SELECT FROM showtimes WHERE listed_title_id = listed_titles.id)
        AND NOT EXISTS (SELECT FROM broadcasts WHERE listed_title_id = listed_titles.id)`,
  );
}
