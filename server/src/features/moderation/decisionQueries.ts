import {
  executeStatement,
  queryOptionalRow,
  queryRows,
  querySingleRow,
  type Queryable,
} from '../../db/query.ts';
import type { Viewer } from '../../http/access.ts';
import { createPage, type Page, type PageRequest, type TimeCursor } from '../../http/pagination.ts';
import type { CaseRecord, CaseState } from './caseQueries.ts';
import type { Decision } from './schemas.ts';

const EXCERPT_LENGTH = 200;

interface NewDecision {
  action: Decision['action'];
  /** Null for an automatic decision. */
  moderatorId: string | null;
}

export interface DecisionRecord extends Pick<Decision, 'id' | 'caseId' | 'isUndoable'> {
  titleId: string | null;
  previousState: CaseState;
}

/** Of a case's decisions only the latest in effect can be undone, and only while its target exists. */
const IS_UNDOABLE_COLUMN = `
  decisions.undone_at IS NULL AND CASE
    WHEN decisions.action IN ('autoHide', 'mergeTitle') THEN false
    WHEN decisions.action = 'approveTitle'
      THEN EXISTS (SELECT FROM titles WHERE id = decisions.title_id AND source = 'member')
    ELSE targets.case_id IS NOT NULL AND NOT EXISTS (
      SELECT FROM moderation_decisions
       WHERE case_id = decisions.case_id AND created_at > decisions.created_at AND undone_at IS NULL
    )
  END AS "isUndoable"`;

/** LIMIT makes the planner read the view for each decision, and not for every case. */
const DECISION_RELATIONS = `
  moderation_decisions AS decisions
  LEFT JOIN LATERAL (
    SELECT case_id, author_id, heading, body FROM case_targets WHERE case_id = decisions.case_id LIMIT 1
  ) AS targets ON true`;

/** Selects `decisionSchema` for the locale in $1. */
const SELECT_DECISIONS = `
  SELECT decisions.id,
         decisions.action,
         decisions.target_type AS "targetType",
         decisions.merged_title_name AS "mergedTitleName",
         decisions.created_at AS "createdAt",
         decisions.undone_at AS "undoneAt",
         targets.case_id AS "caseId",
         left(coalesce(targets.heading, targets.body), ${EXCERPT_LENGTH}) AS excerpt,
         (SELECT summary FROM user_summaries WHERE id = targets.author_id) AS author,
         (SELECT summary FROM user_summaries WHERE id = decisions.moderator_id) AS moderator,
         (SELECT summary FROM user_summaries WHERE id = decisions.undone_by_id) AS "undoneBy",
         (SELECT summary FROM localized_titles($1) WHERE id = decisions.title_id) AS title,
         ${IS_UNDOABLE_COLUMN}
    FROM ${DECISION_RELATIONS}`;

function getDecisionCursor({ createdAt, id }: Decision): TimeCursor {
  return { time: createdAt, id };
}

/** `moderationCase` is the case as it was before the decision. Returns the decision's id. */
export async function insertCaseDecision(
  db: Queryable,
  moderationCase: CaseRecord,
  { action, moderatorId }: NewDecision,
): Promise<string> {
  const { id, targetType, openedAt, isAutoHidden } = moderationCase;
  const row = await querySingleRow<{ id: string }>(
    db,
    `INSERT INTO moderation_decisions
            (action, moderator_id, case_id, target_type, previous_opened_at, was_auto_hidden)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING id`,
    [action, moderatorId, id, targetType, openedAt, isAutoHidden],
  );
  return row.id;
}

/** Returns the decision's id. */
export async function insertTitleDecision(
  db: Queryable,
  titleId: string,
  { action, moderatorId, mergedTitleName }: NewDecision & { mergedTitleName?: string },
): Promise<string> {
  const row = await querySingleRow<{ id: string }>(
    db,
    `INSERT INTO moderation_decisions (action, moderator_id, title_id, merged_title_name)
     VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [action, moderatorId, titleId, mergedTitleName],
  );
  return row.id;
}

export async function markDecisionUndone(
  db: Queryable,
  decisionId: string,
  moderatorId: string,
): Promise<void> {
  await executeStatement(
    db,
    'UPDATE moderation_decisions SET undone_at = now(), undone_by_id = $2 WHERE id = $1',
    [decisionId, moderatorId],
  );
}

export function findDecisionRecord(
  db: Queryable,
  decisionId: string,
): Promise<DecisionRecord | null> {
  return queryOptionalRow(
    db,
    `SELECT decisions.id,
            decisions.case_id AS "caseId",
            decisions.title_id AS "titleId",
            json_build_object('openedAt', previous_opened_at, 'isAutoHidden', was_auto_hidden) AS "previousState",
            ${IS_UNDOABLE_COLUMN}
       FROM ${DECISION_RELATIONS}
      WHERE decisions.id = $1`,
    [decisionId],
  );
}

export function findDecision(
  db: Queryable,
  viewer: Viewer,
  decisionId: string,
): Promise<Decision | null> {
  return queryOptionalRow(db, `${SELECT_DECISIONS} WHERE decisions.id = $2`, [
    viewer.locale,
    decisionId,
  ]);
}

export async function listDecisions(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Decision>> {
  const rows = await queryRows<Decision>(
    db,
    `${SELECT_DECISIONS}
      WHERE (decisions.created_at, decisions.id) < ($2, $3)
      ORDER BY decisions.created_at DESC, decisions.id DESC
      LIMIT $4`,
    [viewer.locale, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getDecisionCursor);
}

export async function listActiveSuspensions(
  db: Queryable,
  viewer: Viewer,
  { cursor, limit }: PageRequest<TimeCursor>,
): Promise<Page<Decision>> {
  const rows = await queryRows<Decision>(
    db,
    `${SELECT_DECISIONS}
      WHERE decisions.action = 'suspend' AND decisions.undone_at IS NULL AND targets.case_id IS NOT NULL
        AND (decisions.created_at, decisions.id) < ($2, $3)
      ORDER BY decisions.created_at DESC, decisions.id DESC
      LIMIT $4`,
    [viewer.locale, cursor?.time ?? 'infinity', cursor?.id, limit + 1],
  );
  return createPage(rows, limit, getDecisionCursor);
}
