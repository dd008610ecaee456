import { useStore } from 'zustand';

import { sessionStore } from './session';

/** Unlike `useCurrentUser`, this outlives an expired token, so a form survives the next sign-in. */
export function useSessionUserId(): string | undefined {
  return useStore(sessionStore, (session) => session.user?.id);
}
