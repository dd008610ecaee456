import type { Pool } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { runInTransaction } from '../../db/transactions.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { Services } from '../../services.ts';
import { revokeUserSessions } from '../auth/sessionQueries.ts';
import { leaveAllCommunities } from '../communities/memberService.ts';
import { deleteDiscoverableUser } from '../friends/queries.ts';
import { removeUserImages } from '../images/service.ts';
import { removeUserImportFiles } from '../imports/importFiles.ts';
import { runWithUserLock } from '../sync/service.ts';
import { generateHandle } from '../users/service.ts';
import { deleteVideoRow, listUserVideoIds } from '../videos/queries.ts';
import { removeUserVideoFiles } from '../videos/service.ts';
import {
  cancelUserJobs,
  deleteUserLikes,
  deleteUserRateLimits,
  deleteUserRatings,
  deleteUserRow,
  markUserDeleted,
} from './queries.ts';

export const PURGE_JOB_NAME = 'purgeAccount';

export function enqueuePurge(db: Queryable, userId: string): Promise<void> {
  return enqueueJob(db, PURGE_JOB_NAME, { userId }, { jobKey: `${PURGE_JOB_NAME}:${userId}` });
}

/** Without its row in `videos`, a transcode does not start and a running one saves nothing. */
async function cancelVideoProcessing(db: Queryable, userId: string): Promise<void> {
  for (const videoId of await listUserVideoIds(db, userId)) await deleteVideoRow(db, videoId);
}

/** Applies every effect that other users can observe, and queues `purgeAccount` for the rest. */
export function deleteAccount(pool: Pool, userId: string): Promise<void> {
  return runWithUserLock(pool, userId, async (transaction) => {
    await revokeUserSessions(transaction, userId);
    await cancelUserJobs(transaction, userId);
    await cancelVideoProcessing(transaction, userId);
    await leaveAllCommunities(transaction, userId);
    await deleteUserRatings(transaction, userId);
    await deleteUserLikes(transaction, userId);
    await deleteDiscoverableUser(transaction, userId);
    await markUserDeleted(transaction, userId, generateHandle());
    await enqueuePurge(transaction, userId);
  });
}

/** The user's row goes last, so that a retry after any failure finds what is left. */
export async function purgeAccount(services: Services, userId: string): Promise<void> {
  await removeUserVideoFiles(services, userId);
  await removeUserImages(services, userId);
  await removeUserImportFiles(services, userId);
  await deleteUserRateLimits(services.db, userId);
  // The cascade can deadlock with a like or a comment, and a transaction is then run again.
  await runInTransaction(services.db, (transaction) => deleteUserRow(transaction, userId));
}
