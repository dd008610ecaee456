import { queryRows, type Queryable } from '../../../src/db/query.ts';
import type { Coordinates } from '../../../src/features/cities/schemas.ts';
import { getListingId } from '../../../src/features/listings/getListingId.ts';
import { LATIN_AMERICAN_COUNTRIES } from '../../../src/features/titles/codes.ts';
import { createRandom } from '../../random.ts';

const MIN_POPULATION = { americas: 500_000, elsewhere: 2_000_000 };
/** One theater at each distance from the city's center. */
const THEATER_DISTANCES_KM = [1.2, 3.8, 6.1];
const KILOMETERS_PER_DEGREE = 111.2;

const THEATER_NAMES = {
  en: [
    'The Lantern',
    'Meridian Picture House',
    'Juniper Cinema',
    'Northlight Screens',
    'The Velvet Reel',
    'Harbor Lights Cinema',
    'Foxglove Theater',
    'Cinema Halcyon',
  ],
  es: [
    'Cine Alborada',
    'Sala Jacarandá',
    'Cine Colibrí',
    'Sala Luciérnaga',
    'Cines Mirador',
    'Cineclub La Linterna',
    'Cine Brújula',
    'Sala Cometa',
  ],
  pt: [
    'Cine Aurora',
    'Sala Horizonte',
    'Cine Ipê',
    'Espaço Vaga-Lume',
    'Cine Maresia',
    'Sala Bem-te-vi',
    'Cine Mirante',
    'Cineclube Lanterna',
  ],
};
const CHANNEL_NAMES = {
  en: ['Beacon TV', 'Marquee Channel', 'Nightowl'],
  es: ['Canal Faro', 'Butaca TV', 'Señal Lucero'],
  pt: ['Canal Farol', 'Poltrona TV', 'Rede Sabiá'],
};

interface SampleCity extends Coordinates {
  id: number;
  countryCode: string;
  regionCode: string;
  timeZone: string;
  language: keyof typeof THEATER_NAMES;
}

function createTheaters(city: SampleCity) {
  const random = createRandom(`theaters:${city.id}`);
  const names = random.sampleItems(THEATER_NAMES[city.language], THEATER_DISTANCES_KM.length);
  const longitudeScale = Math.cos((city.lat * Math.PI) / 180);

  return names.map((name, index) => {
    const bearing = random.nextFraction() * 2 * Math.PI;
    const distanceDegrees = (THEATER_DISTANCES_KM[index] ?? 0) / KILOMETERS_PER_DEGREE;
    return {
      ...city,
      id: getListingId('sample-theater', city.id, name),
      name,
      cityId: city.id,
      lat: city.lat + distanceDegrees * Math.cos(bearing),
      lng: city.lng + (distanceDegrees * Math.sin(bearing)) / longitudeScale,
      isSample: true,
    };
  });
}

function createChannels(city: SampleCity) {
  return CHANNEL_NAMES[city.language].map((name) => ({
    ...city,
    id: getListingId('sample-channel', city.id, name),
    name,
    isSample: true,
  }));
}

/** Returns fictional theaters for each large city, and fictional channels for its region. */
export async function createSampleVenues(db: Queryable) {
  const cities = await queryRows<SampleCity & { isLargestInRegion: boolean }>(
    db,
    `SELECT id, lat, lng, country_code AS "countryCode", region_code AS "regionCode", time_zone AS "timeZone",
            CASE WHEN country_code IN ('AO', 'BR') THEN 'pt'
                 WHEN country_code = 'ES' OR country_code = ANY ($3) THEN 'es'
                 ELSE 'en' END AS language,
            rank() OVER (PARTITION BY country_code, region_code ORDER BY population DESC, id) = 1 AS "isLargestInRegion"
       FROM cities
      WHERE population > $2 OR (population > $1 AND time_zone LIKE 'America/%')`,
    [MIN_POPULATION.americas, MIN_POPULATION.elsewhere, LATIN_AMERICAN_COUNTRIES],
  );
  return {
    theaters: cities.flatMap(createTheaters),
    channels: cities.filter((city) => city.isLargestInRegion).flatMap(createChannels),
  };
}
