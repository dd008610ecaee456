import { router } from 'expo-router';
import { create } from 'zustand';

import type { Schemas } from '@/lib/api/types';

type UserSummary = Schemas['UserSummary'];

const useOpenedUsersStore = create<Partial<Record<string, UserSummary>>>(() => ({}));

/** Returns the user of a pressed row or byline, whom the profile shows until it has loaded. */
export function useOpenedUser(userId: string): UserSummary | undefined {
  return useOpenedUsersStore((usersById) => usersById[userId]);
}

export function openProfile({ id, handle, displayName, avatarUrl }: UserSummary): void {
  useOpenedUsersStore.setState({ [id]: { id, handle, displayName, avatarUrl } });
  router.push(`/users/${id}`);
}
