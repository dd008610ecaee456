import { randomUUID } from 'node:crypto';

import type { Pool } from 'pg';

import { lockCatalog, type StoredTitle } from '../catalog/lookupQueries.ts';
import { loadTitleIndex, type TitleIndex } from '../catalog/titleIndex.ts';
import { runWithUserLock } from '../sync/service.ts';
import { refreshTitles } from '../titles/queries.ts';
import { matchReference } from './matchReference.ts';
import {
  insertAddedTitles,
  insertSubmissions,
  updateClaimedIds,
  type AddedTitle,
} from './queries.ts';
import type { TitleReference } from './schemas.ts';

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

function planReferences(references: TitleReference[], index: TitleIndex): ReferencePlan {
  const plan: ReferencePlan = { titleIds: [], titlesById: new Map(), addedTitles: [] };
  for (const reference of references) {
    let title = matchReference(reference, index);
    if (!title) {
      const addedTitle = createAddedTitle(reference, index);
      plan.addedTitles.push(addedTitle);
      title = addedTitle;
    }
    // With these ids, the title no longer matches a later namesake that has different ones.
    const claimedTitle = {
      ...title,
      claimedImdbId: title.claimedImdbId ?? reference.imdbId ?? null,
      claimedLetterboxdUri: title.claimedLetterboxdUri ?? reference.letterboxdUri ?? null,
    };
    index.setTitle(claimedTitle);
    plan.titlesById.set(title.id, claimedTitle);
    plan.titleIds.push(title.id);
  }
  return plan;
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
    const index = await loadTitleIndex(
      transaction,
      references.map((reference) => reference.name),
      references.flatMap((reference) => [reference.imdbId, reference.letterboxdUri]),
    );
    const { titleIds, titlesById, addedTitles } = planReferences(references, index);

    await insertAddedTitles(transaction, addedTitles);
    await updateClaimedIds(transaction, [...titlesById.values()]);
    await insertSubmissions(transaction, userId, [...titlesById.keys()]);
    await refreshTitles(
      transaction,
      addedTitles.map((title) => title.id),
    );
    return titleIds;
  });
}
