import type { StoredTitle } from '../catalog/lookupQueries.ts';
import type { TitleIndex } from '../catalog/titleIndex.ts';
import type { TitleMatch, TitleReference } from './schemas.ts';

/** Sources disagree on whether a festival premiere or the general release dates a film. */
const MAX_YEAR_DIFFERENCE = 1;

export function getReferenceNames({ name, originalName }: TitleReference): string[] {
  return originalName ? [name, originalName] : [name];
}

export function getKeptTitleId(title: StoredTitle): string {
  return title.keptTitleId ?? title.id;
}

/** A merged title matches as it did before the merge, unless an existing title fits equally well. */
function preferExistingTitles(titles: StoredTitle[]): StoredTitle[] {
  const existingTitles = titles.filter((title) => !title.keptTitleId);
  return existingTitles.length > 0 ? existingTitles : titles;
}

function areIdsDifferent(storedId: string | null, referenceId?: string | null): boolean {
  return Boolean(storedId && referenceId && storedId !== referenceId);
}

function isCatalogTitle(title: StoredTitle): boolean {
  return title.source !== 'member';
}

function hasCloseYear(title: StoredTitle, { year = null }: TitleReference): boolean {
  if (title.year === null || year === null) return title.year === year;
  return Math.abs(title.year - year) <= MAX_YEAR_DIFFERENCE;
}

function findNamesakes(reference: TitleReference, index: TitleIndex): StoredTitle[] {
  return index
    .findByNames(getReferenceNames(reference))
    .filter(
      (title) =>
        title.kind === (reference.kind ?? title.kind) &&
        !areIdsDifferent(title.imdbId ?? title.claimedImdbId, reference.imdbId) &&
        !areIdsDifferent(title.claimedLetterboxdUri, reference.letterboxdUri),
    );
}

/**
 * Returns the titles that fit `reference` equally well, the best known first. An id that a user's
 * file claimed for a title counts only together with the year.
 */
export function matchReference(reference: TitleReference, index: TitleIndex): StoredTitle[] {
  const { year = null, imdbId, letterboxdUri } = reference;
  const namesakes = findNamesakes(reference, index);
  const claimants = [
    ...index.findById('claimedImdbId', imdbId),
    ...index.findById('claimedLetterboxdUri', letterboxdUri),
  ];
  const isNameOnly = year === null && !imdbId && !letterboxdUri;
  const isNameUnique = preferExistingTitles(namesakes).length === 1;

  // The name outranks a claimed id, so one user's wrong file cannot redirect another user's rows.
  const rankedMatches = [
    index.findById('imdbId', imdbId),
    claimants.filter((title) => namesakes.includes(title) && hasCloseYear(title, reference)),
    namesakes.filter((title) => title.year === year),
    claimants.filter((title) => year !== null && title.year === year),
    isNameOnly && isNameUnique ? namesakes : [],
  ];
  return preferExistingTitles(rankedMatches.find((titles) => titles.length > 0) ?? []);
}

/** Returns the catalog titles that are one year off, or of any year for a name without a year or id. */
function findInexactMatches(reference: TitleReference, index: TitleIndex): StoredTitle[] {
  const isNameOnly = !reference.year && !reference.imdbId && !reference.letterboxdUri;
  return findNamesakes(reference, index).filter(
    (title) => isCatalogTitle(title) && (isNameOnly || hasCloseYear(title, reference)),
  );
}

/** Matches all rows of a file. A title is an inexact match only if no row matches it exactly. */
export function matchFileReferences(references: TitleReference[], index: TitleIndex): TitleMatch[] {
  const rows = references.map((reference) => {
    const matches = matchReference(reference, index);
    const catalogMatches = matches.filter(isCatalogTitle);
    return {
      // Added titles with one name and year look the same, so they offer nothing to choose between.
      exactMatches: catalogMatches.length > 0 ? catalogMatches : matches.slice(0, 1),
      inexactMatches: matches.length > 0 ? [] : findInexactMatches(reference, index),
    };
  });
  const exactlyMatchedTitles = new Set(rows.flatMap((row) => row.exactMatches));
  const inexactRowCounts = new Map<StoredTitle, number>();
  for (const title of rows.flatMap((row) => row.inexactMatches)) {
    inexactRowCounts.set(title, (inexactRowCounts.get(title) ?? 0) + 1);
  }

  return rows.map(({ exactMatches, inexactMatches }) => {
    const availableMatches = inexactMatches.filter((title) => !exactlyMatchedTitles.has(title));
    const candidates = [...exactMatches, ...availableMatches];
    const isShared = availableMatches.some((title) => inexactRowCounts.get(title) !== 1);
    return {
      candidateIds: candidates.map(getKeptTitleId),
      isExact: exactMatches.length > 0,
      isAmbiguous: candidates.length > 1 || isShared,
    };
  });
}
