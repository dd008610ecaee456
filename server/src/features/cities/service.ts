import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { localeSchema, type Locale } from '../../locales.ts';
import { normalizeCityName } from './normalizeCityName.ts';
import { findCity, findNearestCity, listCitiesByPrefix, type CityCandidate } from './queries.ts';
import type { City, Location, LocationQuery } from './schemas.ts';

const MAX_SUGGESTION_COUNT = 10;
/** About one kilometer. */
const COORDINATE_FRACTION_DIGITS = 2;
const CITY_ID_PATTERN = /^\d{1,9}$/;
const COUNTRY_NAMES = localeSchema.options.map(
  (locale) => new Intl.DisplayNames(locale, { type: 'region' }),
);

function matchesQualifier({ regionName, countryCode }: City, qualifier: string): boolean {
  const names = [
    regionName,
    countryCode,
    ...COUNTRY_NAMES.map((displayNames) => displayNames.of(countryCode)),
  ];
  return names.some((name) => name && normalizeCityName(name).startsWith(qualifier));
}

/** A region or country after a comma, as in "Córdoba, México", narrows the result if it matches. */
async function listMatchingCities(
  db: Queryable,
  locale: Locale,
  text: string,
): Promise<CityCandidate[]> {
  const [name, qualifier] = text.split(',').map(normalizeCityName);
  if (!name) return [];

  const cities = await listCitiesByPrefix(db, locale, name);
  const qualifiedCities = cities.filter((city) => qualifier && matchesQualifier(city, qualifier));
  return qualifiedCities.length > 0 ? qualifiedCities : cities;
}

export async function suggestCities(db: Queryable, locale: Locale, text: string): Promise<City[]> {
  return (await listMatchingCities(db, locale, text)).slice(0, MAX_SUGGESTION_COUNT);
}

async function findCityByIdOrName(db: Queryable, locale: Locale, text: string) {
  if (CITY_ID_PATTERN.test(text)) return findCity(db, locale, Number(text));
  const cities = await listMatchingCities(db, locale, text);
  return cities.find((city) => city.isExactMatch) ?? cities[0];
}

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_FRACTION_DIGITS));
}

export async function resolveLocation(
  db: Queryable,
  locale: Locale,
  query: LocationQuery,
): Promise<Location> {
  if (query.city !== undefined) {
    const city = requireFound(
      await findCityByIdOrName(db, locale, query.city),
      `city=${query.city}`,
    );
    return { lat: city.lat, lng: city.lng, city };
  }
  if (query.lat === undefined || query.lng === undefined) {
    throw new HttpError(400, 'invalid_request', 'query needs either city, or both lat and lng');
  }
  const coordinates = { lat: roundCoordinate(query.lat), lng: roundCoordinate(query.lng) };
  const city = requireFound(await findNearestCity(db, locale, coordinates), 'The nearest city');
  return { ...coordinates, city };
}
