import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { executeStatement, queryOptionalRow, type Queryable } from '../../db/query.ts';
import type { Locale } from '../../locales.ts';

export const CITY_SEED_URL = new URL('../../../seed/cities.json.gz', import.meta.url);

export interface SeedCity {
  id: number;
  name: string;
  namesByLocale?: Partial<Record<Locale, string>>;
  /** Normalized, starting with `name`. */
  searchNames: string[];
  regionCode: string;
  regionName?: string;
  countryCode: string;
  lat: number;
  lng: number;
  population: number;
  timeZone: string;
}

/** `citiesJson` is a serialized `SeedCity[]`. */
async function insertCities(db: Queryable, citiesJson: string): Promise<void> {
  await executeStatement(
    db,
    `INSERT INTO cities (id, name, names_by_locale, search_names, region_code, region_name,
                         country_code, lat, lng, population, time_zone)
     SELECT id, name, "namesByLocale", '|' || array_to_string("searchNames", '|') || '|',
            "regionCode", "regionName", "countryCode", lat, lng, population, "timeZone"
       FROM json_to_recordset($1) AS records (
              id int, name text, "namesByLocale" jsonb, "searchNames" text[], "regionCode" text,
              "regionName" text, "countryCode" text, lat float8, lng float8, population int,
              "timeZone" text)`,
    [citiesJson],
  );
}

/** Loads the bundled city list into a database that has none. */
export async function seedCities(db: Queryable): Promise<void> {
  if (await queryOptionalRow(db, 'SELECT id FROM cities LIMIT 1')) return;
  await insertCities(db, gunzipSync(await readFile(CITY_SEED_URL)).toString());
}
