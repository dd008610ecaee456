import type { Queryable } from '../../db/query.ts';
import { requireFound } from '../../http/HttpError.ts';
import { findTitleId } from './queries.ts';

/** Returns the id under which the title that a request names is stored, or throws a 404. */
export async function resolveTitleId(db: Queryable, titleId: string): Promise<string> {
  return requireFound(await findTitleId(db, titleId), `titleId=${titleId}`);
}
