import { isAfter } from 'date-fns/isAfter';

import type { Schemas } from '@/lib/api/types';

/** One film in one version at one theater. */
export interface Screening {
  key: string;
  title: Schemas['TitleSummary'] | undefined;
  name: string;
  version: Schemas['ShowtimeVersion'];
  showtimes: Schemas['Showtime'][];
}

export type TheaterProgram = Schemas['Theater'] & { screenings: Screening[] };

function groupByScreening(
  showtimes: Schemas['Showtime'][],
  titles: Schemas['TitleSummary'][],
): Screening[] {
  const screeningsByKey = new Map<string, Screening>();
  for (const showtime of showtimes) {
    const { titleId, titleName, version } = showtime;
    const key = `${titleId ?? titleName}:${version}`;
    const title = titles.find(({ id }) => id === titleId);
    const screening = screeningsByKey.get(key) ?? {
      key,
      title,
      name: title?.name ?? titleName,
      version,
      showtimes: [],
    };
    screening.showtimes.push(showtime);
    screeningsByKey.set(key, screening);
  }
  return [...screeningsByKey.values()];
}

/** Leaves out the showtimes that have started since `schedule` was fetched. */
export function groupShowtimes(
  { items, theaters, titles }: Schemas['Schedule'],
  now: number,
): TheaterProgram[] {
  const upcomingShowtimes = items.filter((showtime) => isAfter(showtime.startsAt, now));
  return theaters
    .map((theater) => {
      const showtimes = upcomingShowtimes.filter(({ theaterId }) => theaterId === theater.id);
      return { ...theater, screenings: groupByScreening(showtimes, titles) };
    })
    .filter((theater) => theater.screenings.length > 0);
}
