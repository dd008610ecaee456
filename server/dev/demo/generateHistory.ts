import { createRandom } from '../random.ts';
import { TEST_LOGINS } from '../testLogins.ts';
import type { DemoUser } from './demoContext.ts';

export interface DemoTitle {
  id: string;
  genres: string[];
  originalLanguage: string;
  popularity: number;
  awardCount: number;
}

export interface HistoryEntry {
  userId: string;
  titleId: string;
  template: 'watched' | 'want';
  halfStars: number | null;
  ageDays: number;
}

const TITLE_COUNTS_BY_EMAIL = new Map([
  [TEST_LOGINS.member.email, { watchedCount: 312, watchlistCount: 58 }],
  [TEST_LOGINS.newcomer.email, { watchedCount: 9, watchlistCount: 3 }],
]);
const HISTORY_DAYS = 600;
const OWN_LANGUAGE_POPULARITY_BONUS = 20;
/** Every nth watched title stays unrated. */
const UNRATED_INTERVAL = 12;

/** Returns a value in [-1, 1) that depends only on `seed`. */
function getStableOffset(seed: string): number {
  return createRandom(seed).nextFraction() * 2 - 1;
}

/** Adds the title's reputation, the user's taste for its genre, and noise. */
function computeHalfStars(user: DemoUser, title: DemoTitle): number {
  const reputation = 7.3 + 0.35 * title.awardCount + 0.5 * getStableOffset(title.id);
  const genreTaste = 1.7 * getStableOffset(`${user.handle}:${title.genres[0] ?? ''}`);
  const noise = 2.6 * getStableOffset(`${user.handle}:${title.id}`) ** 3;
  return Math.min(10, Math.max(1, Math.round(reputation + genreTaste + noise)));
}

/** Popular titles, and titles in the user's language, are the likeliest to appear. */
export function generateHistory(user: DemoUser, titles: DemoTitle[]): HistoryEntry[] {
  const random = createRandom(`history:${user.handle}`);
  const { watchedCount, watchlistCount } = TITLE_COUNTS_BY_EMAIL.get(user.email) ?? {
    watchedCount: random.nextInteger(60, 220),
    watchlistCount: random.nextInteger(5, 30),
  };

  const rankedTitles = titles
    .map((title) => {
      const isOwnLanguage = user.locale.startsWith(title.originalLanguage);
      const popularity = title.popularity + (isOwnLanguage ? OWN_LANGUAGE_POPULARITY_BONUS : 0);
      return { title, likelihood: popularity + 4 * title.awardCount + 70 * random.nextFraction() };
    })
    .sort((left, right) => right.likelihood - left.likelihood);

  return rankedTitles.slice(0, watchedCount + watchlistCount).map(({ title }, index) => {
    const isWatched = index < watchedCount;
    const isRated = isWatched && (index + 1) % UNRATED_INTERVAL !== 0;
    return {
      userId: user.id,
      titleId: title.id,
      template: isWatched ? 'watched' : 'want',
      halfStars: isRated ? computeHalfStars(user, title) : null,
      // Squaring puts more of the activity in recent weeks.
      ageDays: HISTORY_DAYS * random.nextFraction() ** 2,
    };
  });
}
