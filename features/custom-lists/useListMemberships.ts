import { useQueries, useQuery } from '@tanstack/react-query';

import type { QueryState } from '@/components/QueryView';
import { applyPendingMutations, isItemMutation } from '@/features/lists/applyPendingMutations';
import { setRatingMutation } from '@/features/lists/mutations';
import {
  getContainingListIdsQueryOptions,
  getOwnItemsQueryOptions,
  listKeys,
} from '@/features/lists/queries';
import { useOwnLists } from '@/features/lists/useOwnLists';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { usePendingMutations } from '@/lib/offline/useMutationQueue';

export interface ListMembership {
  list: Schemas['List'];
  itemCount: number;
  /** Undefined when the list does not contain the title. */
  item: Schemas['ListItem'] | undefined;
  index: number;
}

/** Returns each custom list of the user with its item for `titleId`, pending edits included. */
export function useListMemberships(titleId: string): QueryState<ListMembership[]> {
  const user = useCurrentUser();
  const listsQuery = useOwnLists();
  // A rating changes no custom list, and would render this hook's query of each list.
  const mutations = usePendingMutations(({ kind }) => kind !== setRatingMutation.kind);
  const lists = listsQuery.data?.filter((list) => !list.isSystem) ?? [];

  // A list beyond the prefetch budget is loaded only if it contains the title or is being edited.
  const { data: containingListIds = [] } = useQuery({
    ...getContainingListIdsQueryOptions(titleId),
    enabled: lists.some(
      (list) => list.itemCount > 0 && !queryClient.getQueryData(listKeys.ownItems(list.id)),
    ),
  });
  const itemQueries = useQueries({
    queries: lists.map((list) => ({
      ...getOwnItemsQueryOptions(list.id),
      enabled:
        containingListIds.includes(list.id) ||
        mutations.some((mutation) => isItemMutation(mutation, list.id)),
    })),
  });
  if (!user || !listsQuery.data) return { ...listsQuery, data: undefined };

  const memberships = lists.map((list, listIndex) => {
    const serverItems = itemQueries[listIndex]?.data;
    const items = applyPendingMutations(serverItems ?? [], mutations, { listId: list.id, user });
    const index = items.findIndex((item) => item.titleId === titleId);
    const itemCount = serverItems ? items.length : list.itemCount + items.length;
    return { list, itemCount, item: items[index], index };
  });
  return { ...listsQuery, data: memberships };
}
