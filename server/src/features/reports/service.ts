import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { lockOrCreateCase, openCase } from '../moderation/caseQueries.ts';
import { applyAutoHide } from '../moderation/decisionService.ts';
import { findVisibleTarget, upsertReport } from './queries.ts';
import type { NewReport, Report, TargetKey } from './schemas.ts';

async function requireReportableTarget(
  db: Queryable,
  reporterId: string,
  key: TargetKey,
): Promise<void> {
  const description = `${key.targetType}Id=${key.targetId}`;
  const { authorId } = requireFound(await findVisibleTarget(db, reporterId, key), description);
  if (authorId === reporterId) {
    throw new HttpError(403, 'own_target_reported', `${description} belongs to the reporter`);
  }
}

export async function submitReport(
  db: Queryable,
  reporterId: string,
  report: NewReport,
): Promise<Report> {
  await requireReportableTarget(db, reporterId, report);
  const moderationCase = await lockOrCreateCase(db, report);
  // The transaction that held the lock may have hidden the target.
  await requireReportableTarget(db, reporterId, report);

  const savedReport = await upsertReport(db, moderationCase.id, { ...report, reporterId });
  await openCase(db, moderationCase.id);
  await applyAutoHide(db, moderationCase);
  return { ...report, ...savedReport };
}
