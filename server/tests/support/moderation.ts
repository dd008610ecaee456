import { updateUserRole } from '../../src/features/moderation/userQueries.ts';
import { db } from './testServer.ts';
import { createUser } from './users.ts';

export async function createStaffUser() {
  const user = await createUser();
  await updateUserRole(db, user.email, 'staff');
  return user;
}

export function sendReport(user, targetType, target, reason = 'spam') {
  return user.api.post('/reports').send({ targetType, targetId: target.id, reason });
}

export function sendUndo(staff, decision) {
  return staff.api.post(`/moderation/decisions/${decision.id}/undo`);
}

/** `collection` is `cases`, `titles`, `suspensions` or `decisions`. */
export async function listModerationItems(staff, collection) {
  const response = await staff.api.get(`/moderation/${collection}?limit=100`).expect(200);
  return response.body.items;
}

export function sendSuspension(staff, user) {
  return staff.api.post('/moderation/suspensions').send({ userId: user.id });
}

export async function reportTarget(reporters, targetType, target) {
  for (const reporter of reporters) await sendReport(reporter, targetType, target).expect(200);
}

export async function findCase(staff, target) {
  const cases = await listModerationItems(staff, 'cases');
  return cases.find(({ targetId }) => targetId === target.id);
}

export function sendDecision(staff, moderationCase, action) {
  return staff.api.post(`/moderation/cases/${moderationCase.id}/decisions`).send({ action });
}

export async function decideCase(staff, target, action) {
  const response = await sendDecision(staff, await findCase(staff, target), action).expect(200);
  return response.body;
}
