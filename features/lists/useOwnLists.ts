import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { QueryState } from '@/components/QueryView';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { isMutationOfKind, type QueuedMutation } from '@/lib/offline/mutationDefinition';
import { useDeferredPendingMutations, usePendingMutations } from '@/lib/offline/useMutationQueue';

import { applyPendingListMutations, isListMutation } from './applyPendingListMutations';
import {
  applyMutationToItem,
  applyPendingMutations,
  isMutationOfTitle,
  isTitleMutation,
} from './applyPendingMutations';
import { createListMutation, reorderListMutation } from './mutations';
import { getOwnItemsQueryOptions, ownListsQueryOptions } from './queries';

type ListItem = Schemas['ListItem'];

const NO_ITEMS: ListItem[] = [];

function canChangeItems(mutation: QueuedMutation): boolean {
  return isTitleMutation(mutation) || isMutationOfKind(mutation, reorderListMutation);
}

/** Returns the signed-in user's lists with pending edits applied. A visitor has no data. */
export function useOwnLists(): QueryState<Schemas['List'][]> {
  const user = useCurrentUser();
  const {
    data: serverLists,
    error,
    refetch,
  } = useQuery({ ...ownListsQueryOptions, enabled: user !== null });
  const mutations = usePendingMutations(isListMutation);

  const data = useMemo(() => {
    if (!serverLists || !user) return undefined;
    return applyPendingListMutations(serverLists, mutations, user);
  }, [serverLists, mutations, user]);
  return { data, error, refetch };
}

export function useOwnList(listId: string): Schemas['List'] | undefined {
  return useOwnLists().data?.find((list) => list.id === listId);
}

/**
 * Returns every item of one of the user's lists with pending edits applied. With `isCacheOnly` it
 * sends no request, and has no data unless the items are cached.
 */
export function useOwnListItems(
  listId: string | undefined,
  { isCacheOnly = false } = {},
): QueryState<ListItem[]> {
  const user = useCurrentUser();
  const isCreationPending =
    usePendingMutations(
      (mutation) =>
        isMutationOfKind(mutation, createListMutation) && mutation.payload.listId === listId,
    ).length > 0;
  const query = useQuery({
    ...getOwnItemsQueryOptions(listId),
    enabled: !isCacheOnly && !isCreationPending,
  });
  const serverItems = isCreationPending ? NO_ITEMS : query.data;
  // Covered screens call this hook too, and must not delay a rating.
  const mutations = useDeferredPendingMutations(canChangeItems);

  const data = useMemo(() => {
    if (!serverItems || !listId || !user) return undefined;
    return applyPendingMutations(serverItems, mutations, { listId, user });
  }, [serverItems, mutations, listId, user]);
  // The server answers 404 until it has received the list.
  return { data, error: isCreationPending ? null : query.error, refetch: query.refetch };
}

/** Returns one title's item with pending edits applied. Edits to other titles cause no render. */
export function useOwnListItem(listId: string | undefined, titleId: string) {
  const user = useCurrentUser();
  const selectItem = useCallback(
    (items: ListItem[]) => items.find((item) => item.titleId === titleId) ?? null,
    [titleId],
  );
  const { data: serverItem } = useQuery({
    ...getOwnItemsQueryOptions(listId),
    select: selectItem,
    refetchOnMount: false,
  });
  const mutations = usePendingMutations((mutation) => isMutationOfTitle(mutation, titleId));
  if (!listId || !user) return { item: null, isListLoaded: false };

  const item = mutations.reduce(
    (currentItem, mutation) => applyMutationToItem(currentItem, mutation, { listId, user }),
    serverItem ?? null,
  );
  return { item, isListLoaded: serverItem !== undefined };
}
