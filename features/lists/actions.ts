import { saveEdit } from '@/features/mutations/saveEdit';
import type { Schemas } from '@/lib/api/types';

import { removeListItemMutation, saveListItemMutation } from './mutations';
import { toTitleSummary } from './toTitleSummary';

/** Adds `title` to the list if it is absent, and applies `changes` to its item. */
export function saveListItem(
  listId: string,
  title: Schemas['TitleSummary'],
  changes: Schemas['ListItemChanges'] = {},
): void {
  saveEdit(saveListItemMutation, { listId, title: toTitleSummary(title), changes });
}

export function removeListItem(listId: string, { title }: Schemas['ListItem']): void {
  saveEdit(removeListItemMutation, { listId, title });
}

/** Puts a removed `item` back with its note and dates. */
export function restoreListItem(listId: string, item: Schemas['ListItem']): void {
  const { title, note, watchedOn, addedAt } = item;
  saveListItem(listId, title, { note, watchedOn, addedAt });
}
