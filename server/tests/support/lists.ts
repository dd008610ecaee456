import { randomUUID } from 'node:crypto';

const MINUTE_MS = 60_000;

/** The headers of a queued edit that was made `ageMinutes` ago on the device `clientId`. */
export function createEditHeaders({ ageMinutes, clientId = 'phone' }) {
  return { 'Edit-Age-Ms': ageMinutes * MINUTE_MS, 'Client-Id': clientId };
}

export function rateTitle(user, title, score) {
  return user.api.put(`/ratings/${title.id}`).send({ score }).expect(200);
}

export function clearRating(user, title) {
  return user.api.delete(`/ratings/${title.id}`).expect(200);
}

export function markWatched(user, title, changes = {}) {
  return user.api.put(`/lists/${user.watchedListId}/items/${title.id}`).send(changes).expect(200);
}

export function unwatchTitle(user, title) {
  return user.api.delete(`/lists/${user.watchedListId}/items/${title.id}`).expect(200);
}

export function addToWatchlist(user, title) {
  return user.api.put(`/lists/${user.watchlistId}/items/${title.id}`).expect(200);
}

export async function getListItems(user, listId) {
  const response = await user.api.get(`/lists/${listId}/items?limit=500`).expect(200);
  return response.body.items;
}

export function getWatchedItems(user) {
  return getListItems(user, user.watchedListId);
}

export async function getListTitleIds(user, listId) {
  const items = await getListItems(user, listId);
  return items.map((item) => item.titleId);
}

export function getWatchlistTitleIds(user) {
  return getListTitleIds(user, user.watchlistId);
}

export function putList(user, fields = {}, listId = randomUUID()) {
  return user.api.put(`/lists/${listId}`).send({ name: 'Favorites', template: 'blank', ...fields });
}

export function putListItem(user, list, title, changes = {}) {
  return user.api.put(`/lists/${list.id}/items/${title.id}`).send(changes);
}

/** Creates a custom list that holds `titles` in order. */
export async function createList(user, { titles = [], ...fields } = {}) {
  const { body: list } = await putList(user, fields).expect(200);
  for (const title of titles) await putListItem(user, list, title).expect(200);
  return list;
}
