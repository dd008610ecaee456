import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import type { QueryState } from '@/components/QueryView';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { isMutationOfKind } from '@/lib/offline/mutationDefinition';
import { usePendingMutations } from '@/lib/offline/useMutationQueue';

import {
  applyMutationToItem,
  applyPendingListChanges,
  applyPendingMutations,
  isMutationOfTitle,
  isTitleMutation,
} from './applyPendingMutations';
import { updateListMutation } from './mutations';
import { getOwnItemsQueryOptions, ownListsQueryOptions } from './queries';

type ListItem = Schemas['ListItem'];

/** Returns the signed-in user's lists with pending edits applied. */
export function useOwnLists(): QueryState<Schemas['List'][]> {
  const { data, error, refetch } = useQuery(ownListsQueryOptions);
  const mutations = usePendingMutations((mutation) =>
    isMutationOfKind(mutation, updateListMutation),
  );

  return { data: data?.map((list) => applyPendingListChanges(list, mutations)), error, refetch };
}

/** Returns every item of one of the user's lists with pending edits applied. */
export function useOwnListItems(listId: string | undefined): QueryState<ListItem[]> {
  const user = useCurrentUser();
  const { data: serverItems, error, refetch } = useQuery(getOwnItemsQueryOptions(listId));
  const mutations = usePendingMutations(isTitleMutation);

  const data = useMemo(() => {
    if (!serverItems || !listId || !user) return undefined;
    return applyPendingMutations(serverItems, mutations, { listId, user });
  }, [serverItems, mutations, listId, user]);
  return { data, error, refetch };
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
