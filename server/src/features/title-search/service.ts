import type { Queryable } from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createLastPage, createPage, type Page } from '../../http/pagination.ts';
import { listTitleSummaries } from '../titles/queries.ts';
import type { TitleSummary } from '../titles/schemas.ts';
import { listSingleEdits } from './listSingleEdits.ts';
import {
  filterKnownWords,
  listTitleMatches,
  rankByNameSimilarity,
  splitIntoSearchWords,
  type SearchTerms,
} from './queries.ts';
import type { SearchCursor, TitleSearch } from './schemas.ts';

/** With fewer matches than this and no exact one, the query may hold a typo. */
const MIN_MATCH_COUNT = 5;
const CORRECTABLE_WORD_PATTERN = /^[a-z0-9]{4,24}$/;
const NEAR_MATCH_COUNT = 3;
const NEAR_MATCH_CANDIDATES = { limit: 200 };
/** The share of trigrams that two names have in common. */
const MIN_NEAR_MATCH_SIMILARITY = 0.4;

/** Returns null if no word is one edit away from a word of the catalog. */
async function correctSpelling(db: Queryable, words: string[]): Promise<SearchTerms | null> {
  const candidates = words.map((word) => ({
    word,
    edits: CORRECTABLE_WORD_PATTERN.test(word) ? listSingleEdits(word) : [],
  }));
  const knownWords = await filterKnownWords(
    db,
    candidates.flatMap(({ edits }) => edits),
  );
  if (knownWords.size === 0) return null;

  const spellingsByWord = candidates.map(({ word, edits }) => [
    word,
    ...edits.filter((edit) => knownWords.has(edit)),
  ]);
  const exactNames = spellingsByWord.flatMap((spellings, index) =>
    spellings.map((spelling) => words.with(index, spelling).join(' ')),
  );
  return { spellingsByWord, exactNames };
}

async function findMatches(
  db: Queryable,
  viewer: Viewer,
  search: TitleSearch,
): Promise<Page<SearchCursor>> {
  const words = await splitIntoSearchWords(db, search.query);
  if (words.length === 0) return createLastPage([]);

  const terms = { spellingsByWord: words.map((word) => [word]), exactNames: [words.join(' ')] };
  const matches = await listTitleMatches(db, viewer, terms, search);
  const page = createPage(matches, search.limit, (match) => match);

  const isOnlyPage = !search.cursor && !page.nextCursor;
  const mayHoldTypo = isOnlyPage && matches.length < MIN_MATCH_COUNT && !matches[0]?.isExact;
  const correctedTerms = mayHoldTypo ? await correctSpelling(db, words) : null;
  if (!correctedTerms) return page;

  const correctedMatches = await listTitleMatches(db, viewer, correctedTerms, search);
  const matchedIds = matches.map((match) => match.id);
  // Beside real matches, only a whole name is a likely correction: "cine" is no typo of "Nine-Nine".
  const addedMatches = correctedMatches.filter(
    (match) => matches.length === 0 || (match.isExact && !matchedIds.includes(match.id)),
  );
  return createLastPage([...matches, ...addedMatches].slice(0, search.limit));
}

export async function searchTitles(
  db: Queryable,
  viewer: Viewer,
  search: TitleSearch,
): Promise<Page<TitleSummary>> {
  const { items, nextCursor } = await findMatches(db, viewer, search);
  const titleIds = items.map((match) => match.id);
  return { items: await listTitleSummaries(db, titleIds, viewer.locale), nextCursor };
}

/** Looser than `searchTitles`: a title need share only one word with `name`, even misspelled. */
export async function listNearMatches(
  db: Queryable,
  viewer: Viewer,
  name: string,
): Promise<TitleSummary[]> {
  const words = await splitIntoSearchWords(db, name);
  const { items: matches } = await findMatches(db, viewer, {
    query: name,
    ...NEAR_MATCH_CANDIDATES,
  });

  const longWords = words.filter((word) => CORRECTABLE_WORD_PATTERN.test(word));
  if (longWords.length > 0) {
    const spellings = (await correctSpelling(db, longWords))?.spellingsByWord.flat() ?? longWords;
    const terms = { spellingsByWord: [spellings], exactNames: [] };
    matches.push(...(await listTitleMatches(db, viewer, terms, NEAR_MATCH_CANDIDATES)));
  }

  const candidateIds = matches.map((match) => match.id);
  const titleIds = await rankByNameSimilarity(
    db,
    candidateIds,
    words.join(' '),
    MIN_NEAR_MATCH_SIMILARITY,
  );
  return listTitleSummaries(db, titleIds.slice(0, NEAR_MATCH_COUNT), viewer.locale);
}
