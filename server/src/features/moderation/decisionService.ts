import type { PoolClient } from 'pg';

import type { Queryable } from '../../db/query.ts';
import { HttpError, requireFound } from '../../http/HttpError.ts';
import { revokeUserSessions } from '../auth/sessionQueries.ts';
import { lockCatalog } from '../catalog/lookupQueries.ts';
import { closeReports, countEligibleReports, reopenReports } from '../reports/queries.ts';
import type { TargetType } from '../reports/schemas.ts';
import { lockUser } from '../sync/queries.ts';
import {
  lockCase,
  lockOrCreateCase,
  setTargetHidden,
  updateCaseState,
  markCaseAutoHidden,
  type CaseRecord,
} from './caseQueries.ts';
import {
  findDecisionRecord,
  insertCaseDecision,
  markDecisionUndone,
  type DecisionRecord,
} from './decisionQueries.ts';
import type { CaseAction } from './schemas.ts';
import { setTitleApproved } from './titleQueries.ts';
import { findAccountStatus } from './userQueries.ts';

const AUTO_HIDE_REPORT_COUNT = 5;
const AUTO_HIDE_TARGET_TYPES: TargetType[] = ['review', 'article', 'video', 'post', 'comment'];

/** Hides the target if it has enough reports. The caller holds the lock on `moderationCase`. */
export async function applyAutoHide(db: Queryable, moderationCase: CaseRecord): Promise<void> {
  const { id, targetType, isAutoHidden } = moderationCase;
  if (isAutoHidden || !AUTO_HIDE_TARGET_TYPES.includes(targetType)) return;
  if ((await countEligibleReports(db, id)) < AUTO_HIDE_REPORT_COUNT) return;

  await insertCaseDecision(db, moderationCase, { action: 'autoHide', moderatorId: null });
  await markCaseAutoHidden(db, id);
  await setTargetHidden(db, moderationCase, true);
}

async function closeCase(
  db: Queryable,
  moderationCase: CaseRecord,
  decision: { action: CaseAction | 'suspend'; moderatorId: string },
): Promise<string> {
  const isDismissal = decision.action === 'dismiss';
  const decisionId = await insertCaseDecision(db, moderationCase, decision);
  await closeReports(db, moderationCase.id, decisionId, isDismissal ? 'dismissed' : 'actioned');
  await updateCaseState(db, moderationCase.id, { openedAt: null, isAutoHidden: false });
  await setTargetHidden(db, moderationCase, !isDismissal);
  return decisionId;
}

/** Also actions the open reports on the user's profile. Returns the decision's id. */
export async function suspendUser(
  db: Queryable,
  moderatorId: string,
  userId: string,
): Promise<string> {
  const description = `userId=${userId}`;
  await lockUser(db, userId);
  const { role, isSuspended } = requireFound(await findAccountStatus(db, userId), description);
  if (role === 'staff') {
    throw new HttpError(403, 'staff_not_suspendable', `${description} has role=staff`);
  }
  if (isSuspended) throw new HttpError(409, 'already_decided', `${description} is suspended`);

  await revokeUserSessions(db, userId);
  const moderationCase = await lockOrCreateCase(db, { targetType: 'profile', targetId: userId });
  return closeCase(db, moderationCase, { action: 'suspend', moderatorId });
}

/** Hiding a profile suspends its user. Returns the decision's id. */
export async function decideCase(
  db: Queryable,
  moderatorId: string,
  caseId: string,
  action: CaseAction,
): Promise<string> {
  const moderationCase = requireFound(await lockCase(db, caseId), `caseId=${caseId}`);
  if (moderationCase.openedAt === null) {
    throw new HttpError(409, 'already_decided', `caseId=${caseId} is not open`);
  }
  if (action === 'hide' && moderationCase.targetType === 'profile') {
    return suspendUser(db, moderatorId, moderationCase.targetId);
  }
  return closeCase(db, moderationCase, { action, moderatorId });
}

async function restoreCase(
  db: Queryable,
  moderationCase: CaseRecord,
  { id: decisionId, previousState }: DecisionRecord,
): Promise<void> {
  await reopenReports(db, decisionId);
  await updateCaseState(db, moderationCase.id, previousState);
  await setTargetHidden(db, moderationCase, previousState.isAutoHidden);
  // The reopened reports and those that arrived since may reach the threshold together.
  await applyAutoHide(db, { ...moderationCase, ...previousState });
}

/** Returns the case or the title to its state before the decision. */
export async function undoDecision(
  db: PoolClient,
  moderatorId: string,
  decisionId: string,
): Promise<void> {
  const description = `decisionId=${decisionId}`;
  const { caseId, titleId } = requireFound(await findDecisionRecord(db, decisionId), description);
  const moderationCase = caseId ? await lockCase(db, caseId) : null;
  if (titleId) await lockCatalog(db);
  // The transaction that held the lock may have undone or superseded the decision.
  const decision = await findDecisionRecord(db, decisionId);
  if (!decision?.isUndoable) {
    throw new HttpError(
      409,
      'decision_not_undoable',
      `${description} is final, undone or superseded`,
    );
  }

  await markDecisionUndone(db, decisionId, moderatorId);
  if (moderationCase) await restoreCase(db, moderationCase, decision);
  if (titleId) await setTitleApproved(db, titleId, false);
}
