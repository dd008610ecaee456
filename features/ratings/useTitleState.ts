import { useOwnListItem, useOwnListItems } from '@/features/lists/useOwnLists';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';

export type TitleState = Pick<Schemas['TitleState'], 'score' | 'watchedItem' | 'watchlistItem'> & {
  /** False for a visitor, and for a member until Watched has loaded. */
  isLoaded: boolean;
};

/** Returns the user's rating and system list items for `titleId`, with pending edits applied. */
export function useTitleState(titleId: string): TitleState {
  const user = useCurrentUser();
  const { item: watchedItem, isListLoaded } = useOwnListItem(user?.watchedListId, titleId);
  const { item: watchlistItem } = useOwnListItem(user?.watchlistId, titleId);

  // Every rated title is in Watched, so that list holds all of the user's ratings.
  return { score: watchedItem?.score ?? null, watchedItem, watchlistItem, isLoaded: isListLoaded };
}

export function useTitleScore(titleId: string): number | null {
  return useTitleState(titleId).score;
}

export function useRatingCount(): number {
  const { data: items = [] } = useOwnListItems(useCurrentUser()?.watchedListId);
  return items.filter((item) => item.score !== null).length;
}
