import { z } from 'zod';

import { createPageQuerySchema, createPageSchema } from '../../http/pagination.ts';
import { idSchema, timestampSchema } from '../../http/schemas.ts';
import { citySchema, locationQuerySchema } from '../cities/schemas.ts';
import { titleSummarySchema } from '../titles/schemas.ts';

const dateParamSchema = z.iso.date().refine((date) => !date.startsWith('0000'), 'has year=0');
const localTimeSchema = z
  .string()
  .meta({ description: '`YYYY-MM-DDTHH:mm:ss` in the time zone of the theater or the city.' });

const showtimeVersionSchema = z
  .enum(['original', 'dubbed', 'subtitled', 'unknown'])
  .meta({ id: 'ShowtimeVersion' });
export type ShowtimeVersion = z.infer<typeof showtimeVersionSchema>;

const showtimeSchema = z
  .object({
    theaterId: idSchema,
    theaterName: z.string(),
    lat: z.number(),
    lng: z.number(),
    titleId: idSchema.nullable().meta({ description: 'Null if the catalog lacks the title.' }),
    titleName: z.string().meta({ description: 'As the theater lists it.' }),
    version: showtimeVersionSchema,
    startsAt: timestampSchema,
    localStartsAt: localTimeSchema,
  })
  .meta({ id: 'Showtime' });
export type Showtime = z.infer<typeof showtimeSchema>;

const theaterSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    address: z.string().nullable(),
    lat: z.number(),
    lng: z.number(),
    distanceKm: z.number(),
    timeZone: z.string(),
    isSample: z.boolean(),
  })
  .meta({ id: 'Theater' });
export type Theater = z.infer<typeof theaterSchema>;

export const showtimeQuerySchema = locationQuerySchema.extend({
  date: dateParamSchema
    .optional()
    .meta({ description: 'Local to each theater. Defaults to the first date with a showtime.' }),
  titleId: idSchema.optional(),
});
export type ShowtimeQuery = z.infer<typeof showtimeQuerySchema>;

export const scheduleSchema = createPageSchema(showtimeSchema)
  .extend({
    date: z.iso.date().nullable(),
    theaters: z.array(theaterSchema).meta({ description: 'Nearest first.' }),
    titles: z.array(titleSummarySchema),
  })
  .meta({ id: 'Schedule' });
export type Schedule = z.infer<typeof scheduleSchema>;

const broadcastSchema = z
  .object({
    title: titleSummarySchema.nullable(),
    titleName: z.string().meta({ description: 'As the guide lists it.' }),
    episodeName: z.string().nullable(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    localStartsAt: localTimeSchema,
  })
  .meta({ id: 'Broadcast' });

export const channelGuideSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isSample: z.boolean(),
    broadcasts: z.array(broadcastSchema),
  })
  .meta({ id: 'ChannelGuide' });
export type ChannelGuide = z.infer<typeof channelGuideSchema>;

export const broadcastQuerySchema = createPageQuerySchema(z.object({ id: idSchema })).extend({
  ...locationQuerySchema.shape,
  date: dateParamSchema
    .optional()
    .meta({ description: 'Gives that whole evening instead of what is left of tonight.' }),
});
export type BroadcastQuery = z.infer<typeof broadcastQuerySchema>;

export const nextBroadcastSchema = broadcastSchema
  .pick({ startsAt: true, endsAt: true, localStartsAt: true })
  .extend({ channelName: z.string(), isSample: z.boolean() })
  .meta({ id: 'NextBroadcast' });
export type NextBroadcast = z.infer<typeof nextBroadcastSchema>;

export const coverageSchema = z
  .object({
    city: citySchema,
    utcOffsetMinutes: z.int(),
    showtimeDates: z.array(z.iso.date()),
    nearestCityWithShowtimes: citySchema.nullable().meta({ description: 'Null if covered here.' }),
    nearestCityWithBroadcasts: citySchema.nullable().meta({ description: 'Null if covered here.' }),
  })
  .meta({ id: 'Coverage' });
export type Coverage = z.infer<typeof coverageSchema>;

const availableTitleSchema = z
  .object({ title: titleSummarySchema, isSample: z.boolean() })
  .meta({ id: 'AvailableTitle' });
export type AvailableTitle = z.infer<typeof availableTitleSchema>;

export const availableTitlesSchema = z.object({
  inTheaters: z.array(availableTitleSchema),
  onAir: z.array(availableTitleSchema),
});
