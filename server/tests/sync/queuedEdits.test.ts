import { once } from 'node:events';
import { connect } from 'node:net';

import fc from 'fast-check';
import { beforeEach, expect, it } from 'vitest';

import {
  addToWatchlist,
  clearRating,
  createEditHeaders,
  getWatchedItems,
  getWatchlistTitleIds,
  markWatched,
  rateTitle,
  unwatchTitle,
} from '../support/lists.ts';
import { serverUrl } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

let user;
let title;

beforeEach(async () => {
  user = await createUser();
  title = await createTitle();
});

it('answers a repeated idempotency key with the current state', async () => {
  await rateTitle(user, title, 2).set('Idempotency-Key', 'first');
  await rateTitle(user, title, 5);

  const { body } = await rateTitle(user, title, 2).set('Idempotency-Key', 'first');

  expect(body).toMatchObject({ score: 5, ratingCount: 1 });
});

it('keeps an edit whose first attempt closed its connection before the answer', async () => {
  const changes = { note: 'Seen twice' };
  const requestLines = [
    `PUT /lists/${user.watchedListId}/items/${title.id} HTTP/1.1`,
    'Host: localhost',
    `Authorization: Bearer ${user.token}`,
    'Idempotency-Key: interrupted',
    'Content-Type: application/json',
    `Content-Length: ${JSON.stringify(changes).length}`,
    '',
    JSON.stringify(changes),
  ];
  const { port, hostname } = new URL(serverUrl);
  await once(connect(port, hostname).end(requestLines.join('\r\n')).resume(), 'close');

  const { body } = await markWatched(user, title, changes).set('Idempotency-Key', 'interrupted');

  expect(body.item).toMatchObject(changes);
});

it('refuses an edit whose body is not JSON', async () => {
  const path = `/lists/${user.watchedListId}/items/${title.id}`;

  const { status } = await user.api.put(path).type('text').send('{"note":"Seen twice"}');

  expect(status).toBe(400);
});

it('scopes idempotency keys by user', async () => {
  await rateTitle(await createUser(), title, 2).set('Idempotency-Key', 'shared');

  const { body } = await rateTitle(user, title, 4).set('Idempotency-Key', 'shared');

  expect(body.score).toBe(4);
});

it('keeps a rating when an older edit arrives from another device', async () => {
  await rateTitle(user, title, 5).set(createEditHeaders({ ageMinutes: 1, clientId: 'tablet' }));

  const { body } = await rateTitle(user, title, 2).set(createEditHeaders({ ageMinutes: 60 }));

  expect(body.score).toBe(5);
});

it("applies one device's edits in order although its clock jumped", async () => {
  await rateTitle(user, title, 5).set(createEditHeaders({ ageMinutes: 1 }));

  const { body } = await rateTitle(user, title, 2).set(createEditHeaders({ ageMinutes: 60 }));

  expect(body.score).toBe(2);
});

it('does not let an edit with a negative age block later ones', async () => {
  await rateTitle(user, title, 5).set(createEditHeaders({ ageMinutes: -60, clientId: 'tablet' }));

  const { body } = await rateTitle(user, title, 2);

  expect(body.score).toBe(2);
});

it('ignores a rating that is older than the removal from Watched', async () => {
  await unwatchTitle(user, title);

  const { body } = await rateTitle(user, title, 4).set(createEditHeaders({ ageMinutes: 60 }));

  expect(body).toMatchObject({ score: null, watchedItem: null, ratingCount: 0 });
});

it('reaches the same state in whatever order edits arrive', async () => {
  const requestsByName = {
    rateLow: (editor) => rateTitle(editor, title, 1),
    rateHigh: (editor) => rateTitle(editor, title, 5),
    clearRating: (editor) => clearRating(editor, title),
    setWatchDate: (editor) => markWatched(editor, title, { watchedOn: '2026-07-20' }),
    unwatchTitle: (editor) => unwatchTitle(editor, title),
    addToWatchlist: (editor) => addToWatchlist(editor, title),
  };
  async function getStateAfter(edits) {
    const editor = await createUser();
    for (const { name, ageMinutes } of edits) {
      await requestsByName[name](editor).set(
        createEditHeaders({ ageMinutes, clientId: ageMinutes }),
      );
    }
    const watched = (await getWatchedItems(editor)).map(({ score, watchedOn }) => ({
      score,
      watchedOn,
    }));
    return { watched, watchlist: await getWatchlistTitleIds(editor) };
  }
  const editsArbitrary = fc.uniqueArray(
    fc.record({ name: fc.constantFrom(...Object.keys(requestsByName)), ageMinutes: fc.nat(500) }),
    { selector: (edit) => edit.ageMinutes, minLength: 2, maxLength: 5 },
  );

  await fc.assert(
    fc.asyncProperty(editsArbitrary, async (edits) => {
      const oldestFirst = edits.toSorted((left, right) => right.ageMinutes - left.ageMinutes);
      expect(await getStateAfter(edits)).toEqual(await getStateAfter(oldestFirst));
    }),
    { seed: 1, numRuns: 40 },
  );
});
