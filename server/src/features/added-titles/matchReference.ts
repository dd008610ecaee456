import type { StoredTitle } from '../catalog/lookupQueries.ts';
import type { TitleIndex } from '../catalog/titleIndex.ts';
import type { TitleReference } from './schemas.ts';

/** Sources disagree on whether a festival premiere or the general release dates a film. */
const MAX_YEAR_DIFFERENCE = 1;

function areIdsDifferent(storedId: string | null, referenceId?: string | null): boolean {
  return Boolean(storedId && referenceId && storedId !== referenceId);
}

function isCompatible(title: StoredTitle, reference: TitleReference): boolean {
  return (
    title.kind === (reference.kind ?? title.kind) &&
    !areIdsDifferent(title.imdbId ?? title.claimedImdbId, reference.imdbId) &&
    !areIdsDifferent(title.claimedLetterboxdUri, reference.letterboxdUri)
  );
}

/** Returns the title that `reference` means. An id counts only together with the year. */
export function matchReference(
  reference: TitleReference,
  index: TitleIndex,
): StoredTitle | undefined {
  const { year = null, imdbId, letterboxdUri } = reference;
  const hasSameYear = (title: StoredTitle) => title.year === year;
  const hasAdjacentYear = (title: StoredTitle) =>
    title.year !== null && year !== null && Math.abs(title.year - year) <= MAX_YEAR_DIFFERENCE;

  const titlesWithId = [
    ...index.findById('imdbId', imdbId),
    ...index.findById('claimedImdbId', imdbId),
    ...index.findById('claimedLetterboxdUri', letterboxdUri),
  ];
  const titlesWithName = index
    .findByNames([reference.name])
    .filter((title) => isCompatible(title, reference));
  const titlesWithBoth = titlesWithId.filter((title) => titlesWithName.includes(title));
  const isNameOnly = year === null && !imdbId && !letterboxdUri;

  // The name outranks a claimed id, so one user's wrong file cannot redirect another user's rows.
  return (
    index.findById('imdbId', imdbId).find(hasSameYear) ??
    titlesWithBoth.find((title) => hasSameYear(title) || hasAdjacentYear(title)) ??
    titlesWithName.find(hasSameYear) ??
    titlesWithId.find((title) => year !== null && hasSameYear(title)) ??
    (isNameOnly && titlesWithName.length === 1 ? titlesWithName[0] : undefined)
  );
}
