import type { QueryKey } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/lib/api/client';
import { queryClient } from '@/lib/api/queryClient';
import type { Schemas } from '@/lib/api/types';
import { sessionStore } from '@/lib/auth/session';
import { getFormatter } from '@/lib/i18n/formatter';
import { getLocale } from '@/lib/i18n/localeStore';
import { translate } from '@/lib/i18n/translate';
import { isMutationOfKind, type MutationDefinition } from '@/lib/offline/mutationDefinition';
import { mutationQueueStore } from '@/lib/offline/mutationQueue';

import {
  getTitleStateQueryKeys,
  removeOwnList,
  writeCreatedList,
  writeCustomListItem,
  writeItemOrder,
  writeOwnList,
  writeTitleState,
} from './listCache';
import { listKeys, ownListsQueryOptions } from './queries';
import { getListName, isSystemListId } from './systemLists';

/** Carries the whole summary, so that a list can draw a title that was added offline. */
export interface TitlePayload {
  title: Schemas['TitleSummary'];
}

type TitleMutationDefinition<Fields = unknown> = MutationDefinition<
  TitlePayload & Fields,
  Schemas['TitleState']
>;

interface ItemPayload extends TitlePayload {
  listId: string;
}

function isCustomListId(listId: string): boolean {
  return !isSystemListId(listId, sessionStore.getState().user);
}

/** Also finds a list whose creation is pending or has failed. */
function getOwnListName(listId: string): string {
  const list = queryClient
    .getQueryData(ownListsQueryOptions.queryKey)
    ?.find(({ id }) => id === listId);
  if (list) return getListName(list, translate);

  const { pendingMutations, failedMutations } = mutationQueueStore.getState();
  const creation = [...pendingMutations, ...failedMutations]
    .filter((mutation) => isMutationOfKind(mutation, createListMutation))
    .find(({ payload }) => payload.listId === listId);
  return creation?.payload.fields.name ?? translate('contents.types.list');
}

function getItemQueryKeys({ listId, title }: ItemPayload): QueryKey[] {
  return isCustomListId(listId) ? [listKeys.ownItems(listId)] : getTitleStateQueryKeys(title.id);
}

function writeItemState(state: Schemas['ListItemState'], { listId }: ItemPayload): void {
  if (isCustomListId(listId)) writeCustomListItem(listId, state);
  else writeTitleState(state);
}

function joinTypedText({ name, description }: Schemas['ListChanges']): string {
  return [name, description].filter(Boolean).join('\n\n');
}

export const setRatingMutation: TitleMutationDefinition<{ score: number }> = {
  kind: 'rating.set',
  sendRequest: ({ title, score }, header) =>
    unwrapResponse(
      api.PUT('/ratings/{titleId}', {
        params: { path: { titleId: title.id }, header },
        body: { score },
      }),
    ),
  getAffectedQueryKeys: ({ title }) => getTitleStateQueryKeys(title.id),
  writeResult: writeTitleState,
  getCoalescingKey: ({ title }) => title.id,
  describeEdit: ({ title, score }) => ({
    subject: title.name,
    action: translate('ratings.yourRating', {
      score: getFormatter(getLocale()).formatScore(score),
    }),
  }),
};

export const clearRatingMutation: TitleMutationDefinition = {
  kind: 'rating.clear',
  sendRequest: ({ title }, header) =>
    unwrapResponse(
      api.DELETE('/ratings/{titleId}', { params: { path: { titleId: title.id }, header } }),
    ),
  getAffectedQueryKeys: ({ title }) => getTitleStateQueryKeys(title.id),
  writeResult: writeTitleState,
  describeEdit: ({ title }) => ({ subject: title.name, action: translate('ratings.clearRating') }),
};

export const saveListItemMutation: MutationDefinition<
  ItemPayload & { changes: Schemas['ListItemChanges'] },
  Schemas['ListItemState']
> = {
  kind: 'listItem.save',
  sendRequest: ({ listId, title, changes }, header) =>
    unwrapResponse(
      api.PUT('/lists/{id}/items/{titleId}', {
        params: { path: { id: listId, titleId: title.id }, header },
        body: changes,
      }),
    ),
  getAffectedQueryKeys: getItemQueryKeys,
  writeResult: writeItemState,
  describeEdit: ({ listId, title }) => ({
    subject: title.name,
    action: translate('lists.edits.saveItem', { list: getOwnListName(listId) }),
  }),
  getTypedText: ({ changes }) => changes.note,
};

export const removeListItemMutation: MutationDefinition<ItemPayload, Schemas['ListItemState']> = {
  kind: 'listItem.remove',
  sendRequest: ({ listId, title }, header) =>
    unwrapResponse(
      api.DELETE('/lists/{id}/items/{titleId}', {
        params: { path: { id: listId, titleId: title.id }, header },
      }),
    ),
  getAffectedQueryKeys: getItemQueryKeys,
  writeResult: writeItemState,
  describeEdit: ({ listId, title }) => ({
    subject: title.name,
    action: translate('lists.edits.removeItem', { list: getOwnListName(listId) }),
  }),
};

export const updateListMutation: MutationDefinition<
  { listId: string; changes: Schemas['ListChanges'] },
  Schemas['List']
> = {
  kind: 'list.update',
  sendRequest: ({ listId, changes }, header) =>
    unwrapResponse(
      api.PATCH('/lists/{id}', { params: { path: { id: listId }, header }, body: changes }),
    ),
  getAffectedQueryKeys: () => [listKeys.own],
  writeResult: writeOwnList,
  getCoalescingKey: ({ listId, changes }) => [listId, ...Object.keys(changes).sort()].join(),
  describeEdit: ({ listId }) => ({
    subject: getOwnListName(listId),
    action: translate('lists.edits.update'),
  }),
  getTypedText: ({ changes }) => joinTypedText(changes),
};

export const createListMutation: MutationDefinition<
  { listId: string; fields: Schemas['NewList'] },
  Schemas['List']
> = {
  kind: 'list.create',
  sendRequest: ({ listId, fields }, header) =>
    unwrapResponse(
      api.PUT('/lists/{id}', { params: { path: { id: listId }, header }, body: fields }),
    ),
  getAffectedQueryKeys: ({ listId }) => [listKeys.own, listKeys.ownItems(listId)],
  writeResult: writeCreatedList,
  describeEdit: ({ fields }) => ({ subject: fields.name, action: translate('lists.edits.create') }),
  getTypedText: ({ fields }) => joinTypedText(fields),
};

export const reorderListMutation: MutationDefinition<
  { listId: string; titleIds: string[] },
  Schemas['ListOrder']
> = {
  kind: 'list.reorder',
  sendRequest: ({ listId, titleIds }, header) =>
    unwrapResponse(
      api.PUT('/lists/{id}/order', {
        params: { path: { id: listId }, header },
        body: { titleIds },
      }),
    ),
  getAffectedQueryKeys: ({ listId }) => [listKeys.ownItems(listId)],
  writeResult: ({ titleIds }, { listId }) => writeItemOrder(listId, titleIds),
  getCoalescingKey: ({ listId }) => listId,
  describeEdit: ({ listId }) => ({
    subject: getOwnListName(listId),
    action: translate('lists.edits.reorder'),
  }),
};

export const deleteListMutation: MutationDefinition<{ listId: string }> = {
  kind: 'list.delete',
  sendRequest: ({ listId }, header) =>
    unwrapResponse(api.DELETE('/lists/{id}', { params: { path: { id: listId }, header } })),
  getAffectedQueryKeys: () => [listKeys.own],
  writeResult: (_result, { listId }) => removeOwnList(listId),
  describeEdit: ({ listId }) => ({
    subject: getOwnListName(listId),
    action: translate('lists.edits.delete'),
  }),
};

export const titleMutations: MutationDefinition<TitlePayload>[] = [
  setRatingMutation,
  clearRatingMutation,
  saveListItemMutation,
  removeListItemMutation,
];

export const listMutations: MutationDefinition[] = [
  ...titleMutations,
  createListMutation,
  updateListMutation,
  reorderListMutation,
  deleteListMutation,
];
