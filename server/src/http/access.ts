import type { Locale } from '../locales.ts';
import { HttpError } from './HttpError.ts';

export interface SessionUser {
  id: string;
  role: 'member' | 'staff';
  sessionId: string;
}

/** Whom a read is for. `id` is the `viewer_id` of the SQL visibility functions: null for a visitor. */
export interface Viewer {
  id: string | null;
  locale: Locale;
}

/** Who may call an operation. `authorizeUser` narrows the caller's type or throws. */
export interface Access<User> {
  name: 'public' | 'member' | 'staff';
  authorizeUser: (user: SessionUser | null) => User;
}

function requireUser(user: SessionUser | null): SessionUser {
  if (!user) throw new HttpError(401, 'unauthenticated', 'The Authorization header is missing');
  return user;
}

function requireStaff(user: SessionUser | null): SessionUser {
  const signedInUser = requireUser(user);
  if (signedInUser.role !== 'staff') {
    throw new HttpError(403, 'forbidden', `Expected role=staff but got role=${signedInUser.role}`);
  }
  return signedInUser;
}

export const PUBLIC_ACCESS: Access<SessionUser | null> = {
  name: 'public',
  authorizeUser: (user) => user,
};
export const MEMBER_ACCESS: Access<SessionUser> = { name: 'member', authorizeUser: requireUser };
export const STAFF_ACCESS: Access<SessionUser> = { name: 'staff', authorizeUser: requireStaff };
