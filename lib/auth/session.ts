import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import { clearQueryCache } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import type { SecureStorage } from '@/lib/device/secureStorage';
import { loadMutationQueue } from '@/lib/offline/mutationQueue';
import { clearStoredMutations } from '@/lib/offline/mutationStorage';
import { loadPersistedCache } from '@/lib/offline/persistedCache';
import { parseStoredJson } from '@/lib/offline/storage';

import { getOrCreateInstallationId, hasInstallationId } from './installation';

const TOKEN_KEY = 'platea.token.v1';
const USER_KEY = 'platea:user:v1';

export type CurrentUser = Schemas['CurrentUser'];

interface SessionState {
  token: string | null;
  /** The owner of the loaded queue and cache. It outlives `token` after a 401. */
  user: CurrentUser | null;
}

export const sessionStore = createStore<SessionState>(() => ({ token: null, user: null }));

let tokenStorage: SecureStorage | undefined;

function getTokenStorage(): SecureStorage {
  if (!tokenStorage) throw new Error('tokenStorage is undefined: call restoreSession first');
  return tokenStorage;
}

export function selectCurrentUser(state: SessionState): CurrentUser | null {
  return state.token === null ? null : state.user;
}

export function getCurrentUser(): CurrentUser | null {
  return selectCurrentUser(sessionStore.getState());
}

export function getSessionToken(): string | null {
  return sessionStore.getState().token;
}

async function loadOfflineData(userId: string | null): Promise<void> {
  await Promise.all([loadMutationQueue(userId), loadPersistedCache(userId)]);
}

/** Loads the stored session with its queue and cache. Needs no connection. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  tokenStorage = secureStorage;
  if (!(await hasInstallationId())) {
    // The iOS keychain survives an uninstall.
    await secureStorage.removeItem(TOKEN_KEY);
    await getOrCreateInstallationId();
  }

  const user = parseStoredJson<CurrentUser>(await AsyncStorage.getItem(USER_KEY)) ?? null;
  const token = user ? await secureStorage.getItem(TOKEN_KEY) : null;
  await loadOfflineData(user?.id ?? null);
  sessionStore.setState({ token, user });
}

/** Removes the session and its cache, and leaves its queue in storage. */
async function unloadSession(): Promise<void> {
  sessionStore.setState({ token: null, user: null });
  clearQueryCache();
  await Promise.all([
    getTokenStorage().removeItem(TOKEN_KEY),
    AsyncStorage.removeItem(USER_KEY),
    loadOfflineData(null),
  ]);
}

export async function startSession(session: { token: string; user: CurrentUser }): Promise<void> {
  const { token, user } = session;
  const previousUser = sessionStore.getState().user;
  if (previousUser?.id !== user.id) {
    if (previousUser) await unloadSession();
    await loadOfflineData(user.id);
  }

  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
  await getTokenStorage().setItem(TOKEN_KEY, token);
  sessionStore.setState({ token, user });
}

/** Stores a newer copy of the signed-in user. A late response for another user is ignored. */
export async function updateCurrentUser(user: CurrentUser): Promise<void> {
  if (getCurrentUser()?.id !== user.id) return;
  sessionStore.setState({ user });
  await AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Clears a refused token. The queue is paused until the same user signs in again. */
export async function expireSession(): Promise<void> {
  sessionStore.setState({ token: null });
  await getTokenStorage().removeItem(TOKEN_KEY);
}

/** Signs out on this device, and deletes the user's queue and cache. */
export async function endSession(): Promise<void> {
  const { user } = sessionStore.getState();
  await unloadSession();
  if (user) await clearStoredMutations(user.id);
}

/** Calls `listener` when a user signs out or another replaces them. Returns the unsubscriber. */
export function subscribeToSignOut(listener: () => void): () => void {
  return sessionStore.subscribe(({ user }, { user: previousUser }) => {
    if (previousUser && previousUser.id !== user?.id) listener();
  });
}
