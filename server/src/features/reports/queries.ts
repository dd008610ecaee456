import {
  executeStatement,
  queryOptionalRow,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Report, TargetKey } from './schemas.ts';

/** `authorId` is null for a comment that has outlived its author's account. */
export function findVisibleTarget(
  db: Queryable,
  viewerId: string,
  { targetType, targetId }: TargetKey,
): Promise<{ authorId: string | null } | null> {
  return queryOptionalRow(
    db,
    `SELECT user_id AS "authorId" FROM reachable_contents($1) WHERE type = $2 AND id = $3
      UNION ALL
     SELECT id FROM visible_users($1) WHERE $2 = 'profile' AND id = $3
      UNION ALL
     SELECT owner_id FROM visible_communities($1) WHERE $2 = 'community' AND id = $3`,
    [viewerId, targetType, targetId],
  );
}

/** Changes only the reason if the reporter already has an open report in the case. */
export function upsertReport(
  db: Queryable,
  caseId: string,
  { reporterId, reason }: Pick<Report, 'reporterId' | 'reason'>,
): Promise<Pick<Report, 'id' | 'reporterId' | 'status'>> {
  return querySingleRow(
    db,
    `INSERT INTO reports (case_id, reporter_id, reason) VALUES ($1, $2, $3)
     ON CONFLICT (case_id, reporter_id) WHERE status = 'open' DO UPDATE SET reason = $3
     RETURNING id, reporter_id AS "reporterId", status`,
    [caseId, reporterId, reason],
  );
}

/** Counts the open reports of active users, except those already dismissed for this version. */
export async function countEligibleReports(db: Queryable, caseId: string): Promise<number> {
  const row = await querySingleRow<{ reportCount: number }>(
    db,
    `SELECT count(*) AS "reportCount"
       FROM reports JOIN visible_users(NULL) AS reporters ON reporters.id = reporter_id
      WHERE case_id = $1 AND status = 'open'
        AND reporter_id NOT IN (
          SELECT reporter_id
            FROM reports
           WHERE case_id = $1 AND status = 'dismissed'
             AND decided_version_hash = (SELECT version_hash FROM case_targets WHERE case_id = $1)
        )`,
    [caseId],
  );
  return row.reportCount;
}

export async function closeReports(
  db: Queryable,
  caseId: string,
  decisionId: string,
  status: Exclude<Report['status'], 'open'>,
): Promise<void> {
  await executeStatement(
    db,
    `UPDATE reports
        SET decision_id = $2,
            status = $3,
            decided_version_hash = (SELECT version_hash FROM case_targets WHERE case_id = $1)
      WHERE case_id = $1 AND status = 'open'`,
    [caseId, decisionId, status],
  );
}

/** A user who has reported again since the decision keeps only the newer report. */
export async function reopenReports(db: Queryable, decisionId: string): Promise<void> {
  await executeStatement(
    db,
    `DELETE FROM reports
      WHERE decision_id = $1
        AND (case_id, reporter_id) IN (SELECT case_id, reporter_id FROM reports WHERE status = 'open')`,
    [decisionId],
  );
  await executeStatement(
    db,
    `UPDATE reports SET status = 'open', decision_id = NULL, decided_version_hash = NULL
      WHERE decision_id = $1`,
    [decisionId],
  );
}
