import {
  executeStatement,
  queryOptionalRow,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { TargetKey } from '../reports/schemas.ts';

export interface CaseState {
  openedAt: string | null;
  isAutoHidden: boolean;
}

export type CaseRecord = TargetKey & CaseState & { id: string };

export const CASE_RECORD_COLUMNS = `
  cases.id,
  cases.target_type AS "targetType",
  cases.target_id AS "targetId",
  cases.opened_at AS "openedAt",
  cases.is_auto_hidden AS "isAutoHidden"`;

/** Locks the user of a profile's case first, in the same order as `suspendUser`. */
export async function lockCase(db: Queryable, caseId: string): Promise<CaseRecord | null> {
  await executeStatement(
    db,
    'SELECT FROM users WHERE id = (SELECT user_id FROM moderation_cases WHERE id = $1) FOR NO KEY UPDATE',
    [caseId],
  );
  return queryOptionalRow(
    db,
    `SELECT ${CASE_RECORD_COLUMNS} FROM moderation_cases AS cases WHERE id = $1 FOR NO KEY UPDATE`,
    [caseId],
  );
}

export function lockOrCreateCase(db: Queryable, key: TargetKey): Promise<CaseRecord> {
  // The update changes nothing; unlike DO NOTHING, it locks and returns the existing row.
  return querySingleRow(
    db,
    `INSERT INTO moderation_cases AS cases (target_type, target_id) VALUES ($1, $2)
     ON CONFLICT (target_type, target_id) DO UPDATE SET opened_at = cases.opened_at
     RETURNING ${CASE_RECORD_COLUMNS}`,
    [key.targetType, key.targetId],
  );
}

export async function openCase(db: Queryable, caseId: string): Promise<void> {
  await executeStatement(
    db,
    'UPDATE moderation_cases SET opened_at = now() WHERE id = $1 AND opened_at IS NULL',
    [caseId],
  );
}

export async function markCaseAutoHidden(db: Queryable, caseId: string): Promise<void> {
  await executeStatement(db, 'UPDATE moderation_cases SET is_auto_hidden = true WHERE id = $1', [
    caseId,
  ]);
}

export async function updateCaseState(
  db: Queryable,
  caseId: string,
  state: CaseState,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE moderation_cases SET opened_at = $2, is_auto_hidden = $3 WHERE id = $1',
    [caseId, state.openedAt, state.isAutoHidden],
  );
}

function getHidingStatement({ targetType }: TargetKey): string {
  switch (targetType) {
    case 'profile':
      return 'UPDATE users SET suspended_at = CASE WHEN $2 THEN now() END WHERE id = $1';
    case 'community':
      return 'UPDATE communities SET hidden_at = CASE WHEN $2 THEN now() END WHERE id = $1';
    default:
      return 'UPDATE contents SET hidden_at = CASE WHEN $2 THEN now() END WHERE id = $1';
  }
}

export async function setTargetHidden(
  db: Queryable,
  key: TargetKey,
  isHidden: boolean,
): Promise<void> {
  await executeStatement(db, getHidingStatement(key), [key.targetId, isHidden]);
}
