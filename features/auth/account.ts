import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import {
  endSession,
  getSessionToken,
  startSession,
  updateCurrentUser,
  type CurrentUser,
} from '@/lib/auth/session';

export async function requestSignInCode(email: string): Promise<void> {
  await unwrapResponse(api.POST('/auth/code', { body: { email } }));
}

export async function signInWithCode(email: string, code: string): Promise<CurrentUser> {
  const session = await unwrapResponse(api.POST('/auth/verify', { body: { email, code } }));
  await startSession(session);
  return session.user;
}

export async function updateAccount(changes: Schemas['UserChanges']): Promise<void> {
  await updateCurrentUser(await unwrapResponse(api.PATCH('/me', { body: changes })));
}

/** Signs out at once, also offline. A token that cannot be revoked expires on the server. */
export async function signOut(): Promise<void> {
  const headers = { Authorization: `Bearer ${getSessionToken()}` };
  await endSession();
  await api.POST('/auth/logout', { headers }).catch(() => undefined);
}

/** Deletes the account on the server, and then its session, queue and cache on this device. */
export async function deleteAccount(): Promise<void> {
  await unwrapResponse(api.DELETE('/me'));
  await endSession();
}
