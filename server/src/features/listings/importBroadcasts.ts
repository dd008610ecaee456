import type { Pool } from 'pg';

import type { Queryable } from '../../db/query.ts';
import {
  createImportReport,
  type ImportCounts,
  type ImportListener,
} from '../catalog/importReport.ts';
import { normalizeCityName } from '../cities/normalizeCityName.ts';
import { listRegions } from '../cities/queries.ts';
import { getListingId } from './getListingId.ts';
import { saveListedTitles } from './listedTitles.ts';
import { parseXmltvGuide } from './parseXmltvGuide.ts';
import { runListingsTransaction, upsertBroadcasts, upsertChannels } from './writeQueries.ts';

/** Where the guide's channels are received, which XMLTV does not state. */
export interface BroadcastImportOptions {
  country: string;
  region?: string;
}

async function resolveArea(db: Queryable, { country, region }: BroadcastImportOptions) {
  const countryCode = country.toUpperCase();
  const regions = await listRegions(db, countryCode);
  if (regions.length === 0) {
    throw new Error(`country=${country} is not the two-letter code of a country, such as BR`);
  }
  if (region === undefined) return { countryCode, regionCode: null };

  const match = regions.find(({ name }) => normalizeCityName(name) === normalizeCityName(region));
  if (!match) {
    throw new Error(
      `region=${region} is not one of: ${regions.map(({ name }) => name).join(', ')}`,
    );
  }
  return { countryCode, regionCode: match.code };
}

export async function importBroadcasts(
  pool: Pool,
  filePath: string,
  options: BroadcastImportOptions,
  listener: ImportListener,
): Promise<ImportCounts> {
  const area = await resolveArea(pool, options);
  const report = createImportReport(listener);
  const channels = await parseXmltvGuide(filePath, report);
  const titles = channels.flatMap(({ broadcasts }) => broadcasts.map(({ title }) => title));

  return runListingsTransaction(pool, async (db) => {
    const counts = { ...report.counts };
    await saveListedTitles(db, titles);
    for (const { xmltvId, name, broadcasts } of channels) {
      const id = getListingId('channel', area.countryCode, area.regionCode, xmltvId);
      await upsertChannels(db, [{ id, name, ...area }]);
      const { added, updated } = await upsertBroadcasts(db, id, broadcasts);
      counts.added += added;
      counts.updated += updated;
      counts.unchanged += broadcasts.length - added - updated;
      report.reportProgress('Saving programmes', counts.added + counts.updated + counts.unchanged);
    }
    return counts;
  });
}
