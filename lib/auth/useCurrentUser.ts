import { useStore } from 'zustand';

import { selectCurrentUser, sessionStore, type CurrentUser } from './session';

/** Returns the signed-in user, or null for a visitor. */
export function useCurrentUser(): CurrentUser | null {
  return useStore(sessionStore, selectCurrentUser);
}
