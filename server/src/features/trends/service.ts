import type { PoolClient } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { requireFound } from '../../http/HttpError.ts';
import type { Locale } from '../../locales.ts';
import { insertRankings, listOutdatedWeeks, lockRecaps, resetRecaps } from './buildQueries.ts';
import { getBlurb } from './getBlurb.ts';
import { listEntries, listOnAirShows, listRecaps } from './queries.ts';
import type { Trends } from './schemas.ts';

/** Rebuilds the current week, and completes the weeks that have ended since the last run. */
export async function buildRecaps(transaction: PoolClient): Promise<void> {
  await lockRecaps(transaction);
  for (const weekOf of await listOutdatedWeeks(transaction)) {
    await resetRecaps(transaction, weekOf);
    await insertRankings(transaction, weekOf);
  }
}

/** Returns the recap of `weekOf` or throws a 404. Without `weekOf`, returns the latest, if any. */
export async function getTrends(db: Queryable, locale: Locale, weekOf?: string): Promise<Trends> {
  const recaps = await listRecaps(db, locale);
  const weeks = recaps.map((recap) => recap.weekOf);
  const recap = weekOf
    ? requireFound(recaps[weeks.indexOf(weekOf)] ?? null, `weekOf=${weekOf}`)
    : recaps[0];
  if (!recap) return { weeks, recap: null };

  const rows = await listEntries(db, recap);
  const entries = rows.map((row) => ({ ...row, blurb: getBlurb(row, locale) }));
  return { weeks, recap: { ...recap, entries, onAirShows: await listOnAirShows(db, recap) } };
}
