import { executeStatement, type Queryable } from '../../../src/db/query.ts';
import type { ListedTitle } from '../../../src/features/listings/listedTitles.ts';
import type { ShowtimeVersion } from '../../../src/features/listings/schemas.ts';
import { createRandom } from '../../random.ts';

const SHOWTIME_DAY_COUNT = 5;
/** Each theater takes one of these for its domestic film, and one for its international film. */
const DOMESTIC_TIMES = [
  ['16:10', '19:00', '21:40'],
  ['18:30', '21:15'],
  ['15:30', '18:15', '21:00'],
];
const INTERNATIONAL_TIMES = [
  ['14:00', '17:20', '20:40'],
  ['15:15', '18:45', '22:15'],
  ['16:30', '20:00'],
];
/** In minutes after 18:00 local time. */
const BROADCAST_SLOTS = [
  { startMinute: 0, endMinute: 90, kind: 'show' },
  { startMinute: 90, endMinute: 150, kind: 'show' },
  { startMinute: 150, endMinute: 315, kind: 'movie' },
  { startMinute: 315, endMinute: 480, kind: 'movie' },
];

export interface SampleTitle extends ListedTitle {
  language: string;
  countries: string[];
  isAnimated: boolean;
  /** Shown in every country. */
  isInternational: boolean;
}

interface Venue {
  id: string;
  countryCode: string;
  language: string;
  timeZone: string;
}

function selectVersion(title: SampleTitle, theater: Venue): ShowtimeVersion {
  if (title.language === theater.language) return 'original';
  return title.isAnimated ? 'dubbed' : 'subtitled';
}

function createDailyProgram(theater: Venue, movies: SampleTitle[]) {
  const random = createRandom(theater.id);
  const internationalMovie = random.pickItem(movies.filter((movie) => movie.isInternational));
  const otherMovies = movies.filter((movie) => movie !== internationalMovie);
  const domesticMovies = otherMovies.filter((movie) => movie.countries[0] === theater.countryCode);
  const domesticMovie = random.pickItem(domesticMovies.length > 0 ? domesticMovies : otherMovies);

  return [
    { title: domesticMovie, times: random.pickItem(DOMESTIC_TIMES) },
    { title: internationalMovie, times: random.pickItem(INTERNATIONAL_TIMES) },
  ].map(({ title, times }) => ({
    theaterId: theater.id,
    timeZone: theater.timeZone,
    titleId: title.id,
    version: selectVersion(title, theater),
    times,
  }));
}

/** Repeats each theater's daily program on the coming days, after its last stored showtime. */
export async function extendShowtimes(
  db: Queryable,
  theaters: Venue[],
  titles: SampleTitle[],
): Promise<void> {
  const movies = titles.filter((title) => title.kind === 'movie');
  const programs = theaters.flatMap((theater) => createDailyProgram(theater, movies));
  await executeStatement(
    db,
    `WITH programs AS MATERIALIZED (
       SELECT *, (SELECT max(starts_at) FROM showtimes WHERE theater_id = "theaterId") AS last_starts_at
         FROM json_to_recordset($1)
           AS records ("theaterId" uuid, "timeZone" text, "titleId" uuid, version text, times time[])
     )
     INSERT INTO showtimes (theater_id, starts_at, listed_title_id, version)
     SELECT "theaterId", starts_at, "titleId", version
       FROM programs, unnest(times) AS local_time, generate_series(0, $2 - 1) AS day_offset,
            timezone("timeZone", timezone("timeZone", now())::date + day_offset + local_time) AS starts_at
      WHERE starts_at > greatest(now(), last_starts_at)`,
    [JSON.stringify(programs), SHOWTIME_DAY_COUNT],
  );
}

function createEveningLineup(channel: Venue, titles: SampleTitle[]) {
  const random = createRandom(channel.id);
  let candidates = titles.filter(
    (title) => title.isInternational || title.countries[0] === channel.countryCode,
  );
  return BROADCAST_SLOTS.map((slot) => {
    const title = random.pickItem(candidates.filter(({ kind }) => kind === slot.kind));
    candidates = candidates.filter((candidate) => candidate !== title);
    return { ...slot, channelId: channel.id, timeZone: channel.timeZone, titleId: title.id };
  });
}

/** Repeats each channel's lineup until tomorrow evening. Last evening runs past midnight. */
export async function extendBroadcasts(
  db: Queryable,
  channels: Venue[],
  titles: SampleTitle[],
): Promise<void> {
  const lineups = channels.flatMap((channel) => createEveningLineup(channel, titles));
  await executeStatement(
    db,
    `INSERT INTO broadcasts (channel_id, starts_at, ends_at, listed_title_id)
     SELECT "channelId", evening + make_interval(mins => "startMinute"),
            evening + make_interval(mins => "endMinute"), "titleId"
       FROM json_to_recordset($1)
         AS records ("channelId" uuid, "timeZone" text, "titleId" uuid, "startMinute" int, "endMinute" int),
            generate_series(-1, 1) AS day_offset,
            timezone("timeZone", timezone("timeZone", now())::date + day_offset + time '18:00') AS evening
      WHERE evening + make_interval(mins => "endMinute") > now()
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(lineups)],
  );
}
