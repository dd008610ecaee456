import { localeSchema, type Locale } from '../../locales.ts';
import type { Candidate, SourceRead } from './queries.ts';
import { feedItemTypeSchema, WINDOW_SIZE, type FeedItemType, type Source } from './schemas.ts';

/** Each source's share of a window, so that frequent reviews cannot displace the other types. */
const SOURCE_WEIGHTS: Record<FeedItemType, { ownLanguage: number; otherLanguage: number }> = {
  review: { ownLanguage: 36, otherLanguage: 2 },
  article: { ownLanguage: 6, otherLanguage: 1 },
  video: { ownLanguage: 4, otherLanguage: 1 },
  list: { ownLanguage: 4, otherLanguage: 1 },
};

export const ALL_SOURCES: Source[] = feedItemTypeSchema.options.flatMap((type) =>
  localeSchema.options.map((language) => ({ type, language })),
);

function getSourceWeight({ type, language }: Source, locale: Locale): number {
  const { ownLanguage, otherLanguage } = SOURCE_WEIGHTS[type];
  return language === locale ? ownLanguage : otherLanguage;
}

/** Divides `WINDOW_SIZE` among `sources`. The weights sum to no more than it, so no limit is 0. */
export function planWindow(sources: Source[], locale: Locale): SourceRead[] {
  const totalWeight = sources.reduce((sum, source) => sum + getSourceWeight(source, locale), 0);
  return sources.map((source) => ({
    ...source,
    limit: Math.floor((WINDOW_SIZE * getSourceWeight(source, locale)) / totalWeight),
  }));
}

/** Moves each source past its rows in `candidates`, which are newest first. Drops exhausted ones. */
export function advanceSources(reads: SourceRead[], candidates: Candidate[]): Source[] {
  return reads.flatMap(({ type, language, limit }) => {
    const rows = candidates.filter((row) => row.type === type && row.language === language);
    const lastRow = rows[limit - 1];
    return lastRow ? [{ type, language, time: lastRow.publishedAt, id: lastRow.id }] : [];
  });
}
