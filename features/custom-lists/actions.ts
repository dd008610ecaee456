import { showToast } from '@/components/showToast';
import { removeListItem, saveListItem } from '@/features/lists/actions';
import { applyPendingMutations } from '@/features/lists/applyPendingMutations';
import { reorderListMutation } from '@/features/lists/mutations';
import { getOwnItemsQueryOptions } from '@/features/lists/queries';
import { saveEdit } from '@/features/mutations/saveEdit';
import { LIMITS } from '@/lib/api/generated/limits';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { translate } from '@/lib/i18n/translate';
import { mutationQueueStore } from '@/lib/offline/mutationQueue';

type ListItem = Schemas['ListItem'];

/** Appends `title` to a list of `itemCount` items, or explains that the list is full. */
export function addItem(listId: string, itemCount: number, title: Schemas['TitleSummary']): void {
  if (itemCount < LIMITS.listItems.maxCount) saveListItem(listId, title);
  else showToast({ message: translate('lists.errors.list_item_limit_reached') });
}

/** Reads the current order, because the user may have edited the list since the removal. */
function restoreItem(
  user: Schemas['CurrentUser'],
  listId: string,
  item: ListItem,
  index: number,
): void {
  const serverItems = queryClient.getQueryData(getOwnItemsQueryOptions(listId).queryKey) ?? [];
  const { pendingMutations } = mutationQueueStore.getState();
  const titleIds = applyPendingMutations(serverItems, pendingMutations, { listId, user })
    .map(({ titleId }) => titleId)
    .filter((titleId) => titleId !== item.titleId);
  titleIds.splice(index, 0, item.titleId);

  saveListItem(listId, item.title, { note: item.note });
  saveEdit(reorderListMutation, { listId, titleIds });
}

/** Undo puts `item` back at `index` with its note. */
export function removeItem(listId: string, item: ListItem, index: number): void {
  removeListItem(listId, item);
  showToast({
    message: translate('customLists.item.removed', { name: item.title.name }),
    action: {
      label: translate('common.undo'),
      onPress: () => requireSignIn((user) => restoreItem(user, listId, item, index)),
    },
  });
}
