import { api, unwrapResponse } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { sessionStore } from '@/lib/auth/session';
import { getFormatter } from '@/lib/i18n/formatter';
import { getLocale } from '@/lib/i18n/localeStore';
import { translate } from '@/lib/i18n/translate';
import type { MutationDefinition } from '@/lib/offline/mutationDefinition';

import { getTitleStateQueryKeys, writeOwnList, writeTitleState } from './listCache';
import { listKeys } from './queries';

/** Carries the whole summary, so that a list can draw a title that was added offline. */
export interface TitlePayload {
  title: Schemas['TitleSummary'];
}

type TitleMutationDefinition<Fields = unknown> = MutationDefinition<
  TitlePayload & Fields,
  Schemas['TitleState']
>;

function getSystemTemplate(listId: string) {
  return listId === sessionStore.getState().user?.watchedListId ? 'watched' : 'want';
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

export const saveListItemMutation: TitleMutationDefinition<{
  listId: string;
  changes: Schemas['ListItemChanges'];
}> = {
  kind: 'listItem.save',
  sendRequest: ({ listId, title, changes }, header) =>
    unwrapResponse(
      api.PUT('/lists/{id}/items/{titleId}', {
        params: { path: { id: listId, titleId: title.id }, header },
        body: changes,
      }),
    ),
  getAffectedQueryKeys: ({ title }) => getTitleStateQueryKeys(title.id),
  writeResult: writeTitleState,
  describeEdit: ({ listId, title }) => ({
    subject: title.name,
    action: translate(`lists.${getSystemTemplate(listId)}.saveEdit`),
  }),
};

export const removeListItemMutation: TitleMutationDefinition<{ listId: string }> = {
  kind: 'listItem.remove',
  sendRequest: ({ listId, title }, header) =>
    unwrapResponse(
      api.DELETE('/lists/{id}/items/{titleId}', {
        params: { path: { id: listId, titleId: title.id }, header },
      }),
    ),
  getAffectedQueryKeys: ({ title }) => getTitleStateQueryKeys(title.id),
  writeResult: writeTitleState,
  describeEdit: ({ listId, title }) => ({
    subject: title.name,
    action: translate(`lists.${getSystemTemplate(listId)}.removeEdit`),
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
    subject: translate(`lists.${getSystemTemplate(listId)}.name`),
    action: translate('lists.updateEdit'),
  }),
};

export const titleMutations: MutationDefinition<TitlePayload>[] = [
  setRatingMutation,
  clearRatingMutation,
  saveListItemMutation,
  removeListItemMutation,
];

export const listMutations: MutationDefinition[] = [...titleMutations, updateListMutation];
