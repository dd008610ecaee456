import { useEffect } from 'react';
import { useStore } from 'zustand';

import { sessionStore } from '@/lib/auth/session';

import { startSocket } from './socket';

/** Runs one socket for each session. */
export function useSocketConnection(): void {
  const token = useStore(sessionStore, (session) => session.token);

  useEffect(() => (token === null ? undefined : startSocket(token)), [token]);
}
