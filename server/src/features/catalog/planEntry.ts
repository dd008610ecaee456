import { computeSha256 } from '../../hashing.ts';
import type { CatalogIds, StoredTitle } from './lookupQueries.ts';
import { SOURCE_PRECEDENCE, type ImportedEntry, type TitleSource } from './schemas.ts';
import { getCatalogTitleId } from './stableIds.ts';
import type { TitleIndex } from './titleIndex.ts';

/** `link` gives a title of higher precedence the ids that it lacks, and changes nothing else. */
export type EntryPlan =
  | { action: 'insert' | 'overwrite' | 'link' | 'keep'; title: StoredTitle }
  | { action: 'reject'; reason: string };

const CATALOG_ID_FIELDS = ['slug', 'wikidataId', 'imdbId'] as const;

export function getEntryIds({ slug, externalIds }: ImportedEntry): CatalogIds {
  return {
    slug: slug ?? null,
    imdbId: externalIds.imdb ?? null,
    wikidataId: externalIds.wikidata ?? null,
  };
}

export function listEntryNames({ originalName, translations }: ImportedEntry): string[] {
  const translatedNames = Object.values(translations).flatMap(({ name }) => name ?? []);
  return [...new Set([originalName, ...translatedNames])];
}

export function formatIds(ids: CatalogIds): string {
  return CATALOG_ID_FIELDS.flatMap((field) => (ids[field] ? `${field}=${ids[field]}` : [])).join(
    ' ',
  );
}

function hasConflictingId(left: CatalogIds, right: CatalogIds): boolean {
  return CATALOG_ID_FIELDS.some(
    (field) => left[field] && right[field] && left[field] !== right[field],
  );
}

function mergeIds(preferred: CatalogIds, fallback: CatalogIds): CatalogIds {
  return {
    slug: preferred.slug ?? fallback.slug,
    imdbId: preferred.imdbId ?? fallback.imdbId,
    wikidataId: preferred.wikidataId ?? fallback.wikidataId,
  };
}

/** Matches by a user's IMDb id and the year, or else by a unique name, year and kind. */
function findUnlinkedTitle(entry: ImportedEntry, index: TitleIndex): StoredTitle | undefined {
  const ids = getEntryIds(entry);
  const claimingTitle = index
    .findById('claimedImdbId', ids.imdbId)
    .find((title) => title.year === entry.year && !hasConflictingId(title, ids));
  if (claimingTitle) return claimingTitle;

  const [namesake, ...otherNamesakes] = index
    .findByNames(listEntryNames(entry))
    .filter((title) => title.year === entry.year && title.kind === entry.kind);
  if (!namesake || otherNamesakes.length > 0 || entry.hasNamesake) return undefined;

  const namesakeIds = { ...namesake, imdbId: namesake.imdbId ?? namesake.claimedImdbId };
  return hasConflictingId(namesakeIds, ids) ? undefined : namesake;
}

function planUpdate(storedTitle: StoredTitle, newTitle: StoredTitle): EntryPlan {
  if (SOURCE_PRECEDENCE[storedTitle.source] > SOURCE_PRECEDENCE[newTitle.source]) {
    const addsId = CATALOG_ID_FIELDS.some((field) => newTitle[field] && !storedTitle[field]);
    const title = { ...storedTitle, ...mergeIds(storedTitle, newTitle) };
    return { action: addsId ? 'link' : 'keep', title };
  }
  if (storedTitle.sourceHash === newTitle.sourceHash) return { action: 'keep', title: storedTitle };

  const title = { ...newTitle, ...mergeIds(newTitle, storedTitle), id: storedTitle.id };
  return { action: 'overwrite', title };
}

/** Decides which title `entry` describes and how to store it. */
export function planEntry(entry: ImportedEntry, source: TitleSource, index: TitleIndex): EntryPlan {
  const ids = getEntryIds(entry);
  const keyField = ids.slug ? 'slug' : 'wikidataId';
  const key = ids[keyField];
  if (!key) return { action: 'reject', reason: 'slug and wikidataId are both missing' };

  const [linkedTitle, secondLinkedTitle] = new Set(
    CATALOG_ID_FIELDS.flatMap((field) => index.findById(field, ids[field])),
  );
  // Under the same key, a different id is a correction.
  const isOtherTitle =
    linkedTitle && linkedTitle[keyField] !== key && hasConflictingId(linkedTitle, ids);
  const conflictingTitle = isOtherTitle ? linkedTitle : secondLinkedTitle;
  if (conflictingTitle) {
    return {
      action: 'reject',
      reason: `shares an id with another title: ${formatIds(conflictingTitle)}`,
    };
  }

  const newTitle: StoredTitle = {
    ...ids,
    id: getCatalogTitleId(key),
    source,
    sourceHash: computeSha256(JSON.stringify({ ...entry, hasNamesake: undefined })),
    kind: entry.kind,
    year: entry.year ?? null,
    claimedImdbId: null,
    claimedLetterboxdUri: null,
    nameKeys: index.getNameKeys(listEntryNames(entry)),
  };
  const storedTitle = linkedTitle ?? findUnlinkedTitle(entry, index);
  return storedTitle ? planUpdate(storedTitle, newTitle) : { action: 'insert', title: newTitle };
}
