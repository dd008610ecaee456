import { randomUUID } from 'node:crypto';

import type { Pool } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { lockCatalog, type StoredTitle } from '../catalog/lookupQueries.ts';
import { loadTitleIndex, type TitleIndex } from '../catalog/titleIndex.ts';
import { runWithUserLock } from '../sync/service.ts';
import { refreshTitles } from '../titles/queries.ts';
import {
  getKeptTitleId,
  getReferenceNames,
  matchFileReferences,
  matchReference,
} from './matchReference.ts';
import {
  insertAddedTitles,
  insertSubmissions,
  listMergedTitles,
  updateClaimedIds,
  type AddedTitle,
} from './queries.ts';
import type { TitleMatch, TitleReference } from './schemas.ts';

interface ReferencePlan {
  /** One for each reference, in order. */
  titleIds: string[];
  titlesById: Map<string, StoredTitle>;
  addedTitles: AddedTitle[];
}

function createAddedTitle(reference: TitleReference, index: TitleIndex): AddedTitle {
  return {
    id: randomUUID(),
    source: 'member',
    sourceHash: null,
    kind: reference.kind ?? 'movie',
    year: reference.year ?? null,
    name: reference.name,
    nameKeys: index.getNameKeys([reference.name]),
    slug: null,
    imdbId: null,
    wikidataId: null,
    claimedImdbId: null,
    claimedLetterboxdUri: null,
  };
}

/** With these ids, the title no longer matches a namesake that has different ones. */
function claimIds<Title extends StoredTitle>(title: Title, reference: TitleReference): Title {
  return {
    ...title,
    claimedImdbId: title.claimedImdbId ?? reference.imdbId ?? null,
    claimedLetterboxdUri: title.claimedLetterboxdUri ?? reference.letterboxdUri ?? null,
  };
}

function planReferences(references: TitleReference[], index: TitleIndex): ReferencePlan {
  const plan: ReferencePlan = { titleIds: [], titlesById: new Map(), addedTitles: [] };
  for (const reference of references) {
    let [title] = matchReference(reference, index);
    if (!title) {
      const addedTitle = claimIds(createAddedTitle(reference, index), reference);
      plan.addedTitles.push(addedTitle);
      title = addedTitle;
    }
    const claimedTitle = claimIds(title, reference);
    index.setTitle(claimedTitle);
    plan.titlesById.set(title.id, claimedTitle);
    plan.titleIds.push(getKeptTitleId(title));
  }
  return plan;
}

async function loadReferenceIndex(
  db: Queryable,
  references: TitleReference[],
): Promise<TitleIndex> {
  const names = references.flatMap(getReferenceNames);
  const externalIds = references
    .flatMap(({ imdbId, letterboxdUri }) => [imdbId, letterboxdUri])
    .filter((id) => typeof id === 'string');
  const index = await loadTitleIndex(db, names, externalIds);
  const mergedTitles = await listMergedTitles(db, index.getNameKeys(names), externalIds);
  mergedTitles.forEach(index.setTitle);
  return index;
}

async function savePlan(
  db: Queryable,
  userId: string,
  { titleIds, titlesById, addedTitles }: ReferencePlan,
): Promise<void> {
  await insertAddedTitles(db, addedTitles);
  await updateClaimedIds(db, [...titlesById.values()]);
  await insertSubmissions(db, userId, titleIds);
  await refreshTitles(
    db,
    addedTitles.map((title) => title.id),
  );
}

/**
 * Returns a title id for each reference, in order, adding unapproved titles where none matches.
 * Pass all rows of a file in one call, so that its namesakes are told apart.
 */
export function findOrCreateTitles(
  pool: Pool,
  userId: string,
  references: TitleReference[],
): Promise<string[]> {
  return runWithUserLock(pool, userId, async (transaction) => {
    await lockCatalog(transaction);
    const plan = planReferences(references, await loadReferenceIndex(transaction, references));
    await savePlan(transaction, userId, plan);
    return plan.titleIds;
  });
}

/** Returns a match for each of a file's references, in order, without writing anything. */
export async function matchTitles(
  db: Queryable,
  references: TitleReference[],
): Promise<TitleMatch[]> {
  return matchFileReferences(references, await loadReferenceIndex(db, references));
}

/** Adds an unapproved title although others match, because the user has rejected those. */
export async function createDistinctTitle(
  db: Queryable,
  userId: string,
  reference: TitleReference,
): Promise<string> {
  const index = await loadReferenceIndex(db, [reference]);
  const title = claimIds(createAddedTitle(reference, index), reference);
  await savePlan(db, userId, {
    titleIds: [title.id],
    titlesById: new Map([[title.id, title]]),
    addedTitles: [title],
  });
  return title.id;
}
