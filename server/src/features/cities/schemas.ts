import { z } from 'zod';

import { LIMITS } from '../../limits.ts';
import { createTextSchema } from '../../text.ts';
import { countryCodeSchema } from '../titles/codes.ts';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Unlike `z.coerce`, does not read an empty parameter as 0. */
function parseNumberParam(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
}

export const citySchema = z
  .object({
    id: z.int(),
    name: z.string(),
    regionName: z.string().nullable(),
    countryCode: countryCodeSchema,
    timeZone: z.string(),
  })
  .meta({ id: 'City' });
export type City = z.infer<typeof citySchema>;

export const citySearchSchema = z.object({ query: createTextSchema(LIMITS.searchQuery) });

export const locationQuerySchema = z.object({
  lat: z.preprocess(parseNumberParam, latitudeSchema).optional(),
  lng: z.preprocess(parseNumberParam, longitudeSchema).optional(),
  city: createTextSchema({ minLength: 1, ...LIMITS.searchQuery })
    .optional()
    .meta({ description: 'A city id or a typed name, instead of `lat` and `lng`.' }),
});
export type LocationQuery = z.infer<typeof locationQuerySchema>;

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Distances are measured from the coordinates; the city gives the time zone and the channels. */
export interface Location extends Coordinates {
  city: City;
}
