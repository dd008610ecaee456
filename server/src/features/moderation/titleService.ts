import type { PoolClient } from 'pg';

import { HttpError } from '../../http/HttpError.ts';
import { lockCatalog } from '../catalog/lookupQueries.ts';
import { refreshTitles } from '../titles/queries.ts';
import { resolveTitleId } from '../titles/service.ts';
import { insertTitleDecision } from './decisionQueries.ts';
import {
  listJoinedTexts,
  lockTargetTitle,
  lockTitleUsers,
  replaceTitle,
  saveJoinedTexts,
} from './mergeQueries.ts';
import type { TitleMerge } from './schemas.ts';
import { lockTitle, setTitleApproved } from './titleQueries.ts';

/** Throws a 404 for an unknown title, and a 409 for one that is already approved or merged. */
async function lockPendingTitle(db: PoolClient, titleId: string): Promise<{ name: string }> {
  await lockCatalog(db);
  await resolveTitleId(db, titleId);
  const title = await lockTitle(db, titleId);
  if (!title || title.isApproved) {
    throw new HttpError(409, 'already_decided', `titleId=${titleId} is approved or merged`);
  }
  return title;
}

/** Returns the decision's id. */
export async function approveTitle(
  db: PoolClient,
  moderatorId: string,
  titleId: string,
): Promise<string> {
  await lockPendingTitle(db, titleId);
  await setTitleApproved(db, titleId, true);
  return insertTitleDecision(db, titleId, { action: 'approveTitle', moderatorId });
}

/** Returns the decision's id. */
export async function mergeTitle(
  db: PoolClient,
  moderatorId: string,
  { sourceId, targetId: requestedTargetId }: TitleMerge,
): Promise<string> {
  // Every other write also locks the user before the catalog and the title.
  await lockTitleUsers(db, sourceId);
  const { name: mergedTitleName } = await lockPendingTitle(db, sourceId);
  // More users may have written to the title before its lock was granted.
  await lockTitleUsers(db, sourceId);
  const targetId = await resolveTitleId(db, requestedTargetId);
  if (targetId === sourceId) {
    throw new HttpError(400, 'invalid_request', `titleId=${sourceId} cannot be merged into itself`);
  }

  await lockTargetTitle(db, targetId);
  const joinedTexts = await listJoinedTexts(db, { sourceId, targetId });
  await replaceTitle(db, { sourceId, targetId });
  await saveJoinedTexts(db, targetId, joinedTexts);
  await refreshTitles(db, [targetId]);
  return insertTitleDecision(db, targetId, { action: 'mergeTitle', moderatorId, mergedTitleName });
}
