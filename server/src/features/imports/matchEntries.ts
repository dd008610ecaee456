import type { Pool } from 'pg';

import { findOrCreateTitles, matchTitles } from '../added-titles/service.ts';
import {
  listKnownTitleIds,
  listMostPopularTitleIds,
  type EntryMatch,
  type UnmatchedEntry,
} from './entryQueries.ts';
import type { EntryReference, History } from './history.ts';
import type { ImportPreview } from './schemas.ts';

const SAMPLE_TITLE_COUNT = 12;

interface EntryLookup {
  candidateIds: string[];
  isAmbiguous: boolean;
  /** Set for a match that `findOrCreateTitles` would not find by itself. */
  titleId?: string;
}

async function lookUpEntries(
  db: Pool,
  userId: string,
  entries: { reference: EntryReference }[],
): Promise<EntryLookup[]> {
  const references = entries.map((entry) => entry.reference);
  const knownTitles = await listKnownTitleIds(db, userId, references);
  const matches = await matchTitles(db, references);

  return matches.map(({ candidateIds, isExact, isAmbiguous }, index) => {
    const knownId = knownTitles[index]?.titleId;
    if (knownId) return { candidateIds: [knownId], isAmbiguous: false, titleId: knownId };
    return {
      candidateIds,
      isAmbiguous,
      titleId: isExact || isAmbiguous ? undefined : candidateIds[0],
    };
  });
}

/** Writes nothing. */
export async function createPreview(
  db: Pool,
  userId: string,
  history: History,
): Promise<ImportPreview> {
  const { entries, lists, rowCount, episodeCount, targetList } = history;
  const lookups = await lookUpEntries(db, userId, entries);
  const matchedIds = lookups.flatMap((lookup) => (lookup.isAmbiguous ? [] : lookup.candidateIds));
  const acceptedEntries = entries.filter((entry) => entry.offeredRowCount === 0);
  return {
    rowCount,
    episodeCount,
    targetList,
    titleCount: entries.length,
    newTitleCount: lookups.filter((lookup) => lookup.candidateIds.length === 0).length,
    ambiguousTitleCount: lookups.filter((lookup) => lookup.isAmbiguous).length,
    watchedCount: acceptedEntries.filter(({ activity }) => activity.watched).length,
    ratingCount: acceptedEntries.filter(({ activity }) => activity.rating).length,
    watchlistCount: entries.filter(({ activity }) => activity.watchlist).length,
    reviewCount: entries.filter(({ activity }) => activity.review).length,
    listCount: lists.length,
    sampleTitleIds: await listMostPopularTitleIds(db, matchedIds, SAMPLE_TITLE_COUNT),
  };
}

/** Returns a title or candidates for each entry, adding the titles that the catalog lacks. */
export async function matchEntries(
  db: Pool,
  userId: string,
  entries: UnmatchedEntry[],
): Promise<EntryMatch[]> {
  const lookups = await lookUpEntries(db, userId, entries);
  const matches: EntryMatch[] = [];
  const remainingEntries: UnmatchedEntry[] = [];
  entries.forEach((entry, index) => {
    const { position } = entry;
    const lookup = lookups[index];
    if (lookup?.isAmbiguous) matches.push({ position, candidateIds: lookup.candidateIds });
    else if (lookup?.titleId) matches.push({ position, titleId: lookup.titleId });
    else remainingEntries.push(entry);
  });

  const references = remainingEntries.map((entry) => entry.reference);
  const titleIds = await findOrCreateTitles(db, userId, references);
  return [
    ...matches,
    ...remainingEntries.map(({ position }, index) => ({ position, titleId: titleIds[index] })),
  ];
}
