import type { Pool } from 'pg';

import { resolveTitleId } from './service.ts';

/**
 * Calls `runOperation` with the resolved id. If it fails after a merge has deleted that title, calls
 * it again with the id of the kept title, so it must be safe to repeat.
 */
export async function runWithTitleId<Result>(
  pool: Pool,
  requestedId: string,
  runOperation: (titleId: string) => Promise<Result>,
): Promise<Result> {
  const titleId = await resolveTitleId(pool, requestedId);
  try {
    return await runOperation(titleId);
  } catch (error) {
    if ((await resolveTitleId(pool, titleId)) === titleId) throw error;
    return runWithTitleId(pool, titleId, runOperation);
  }
}
