import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { LIMITS } from '../../src/limits.ts';
import {
  createEditHeaders,
  createList,
  getListItems,
  getListTitleIds,
  putList,
  putListItem,
} from '../support/lists.ts';
import { db } from '../support/testServer.ts';
import { createTitles } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

const OLDER_EDIT = createEditHeaders({ ageMinutes: 30, clientId: 'tablet' });

let user;
let first, second, third, fourth;

beforeAll(async () => {
  [first, second, third, fourth] = await createTitles(4);
});

beforeEach(async () => {
  user = await createUser();
});

function getIds(records) {
  return records.map((record) => record.id);
}

function putOrder(list, titles) {
  return user.api.put(`/lists/${list.id}/order`).send({ titleIds: getIds(titles) });
}

function patchList(list, changes) {
  return user.api.patch(`/lists/${list.id}`).send(changes);
}

describe('fields', () => {
  it('creates a private list with its template options', async () => {
    const list = await createList(user, { template: 'ranked', targetCount: 10 });

    expect(list).toMatchObject({ isPublic: false, isSystem: false, targetCount: 10, year: null });
  });

  it('creates one list when the request is repeated', async () => {
    const list = await createList(user, { titles: [first] });

    const { body } = await putList(user, {}, list.id).expect(200);

    expect(body).toMatchObject({ id: list.id, itemCount: 1 });
  });

  it.each([
    ['an empty name', { name: ' ' }],
    ['a long name', { name: 'x'.repeat(81) }],
    ['a long description', { description: 'x'.repeat(1001) }],
    ['a system template', { template: 'watched' }],
    ['a target count of 501', { targetCount: 501 }],
    ['an unknown genre', { genre: 'unknown' }],
  ])('refuses %s', async (_description, fields) => {
    await putList(user, fields).expect(400);
  });

  it('changes the template and clears an option', async () => {
    const list = await createList(user, { template: 'themed', genre: 'horror' });

    const { body } = await patchList(list, { template: 'year', year: 1999, genre: null });

    expect(body).toMatchObject({ name: list.name, template: 'year', year: 1999, genre: null });
  });

  it('applies only the fields of an older edit that no later edit has written', async () => {
    const { body: list } = await putList(user).set(createEditHeaders({ ageMinutes: 60 }));
    await patchList(list, { name: 'Newer' });

    const { body } = await patchList(list, { name: 'Older', description: 'Older' }).set(OLDER_EDIT);

    expect(body).toMatchObject({ name: 'Newer', description: 'Older' });
  });

  it("refuses the id of another user's list", async () => {
    const list = await createList(await createUser(), { isPublic: true });

    await putList(user, {}, list.id).expect(403);
  });

  it('filters own lists by a title that they contain', async () => {
    const list = await createList(user, { titles: [first] });
    await createList(user, { titles: [second] });

    const { body } = await user.api.get(`/lists?titleId=${first.id}`);

    expect(getIds(body.items)).toEqual([list.id]);
  });
});

describe('order', () => {
  let list;

  beforeEach(async () => {
    list = await createList(user, { titles: [first, second, third] });
  });

  it('renumbers the items from 1', async () => {
    await putOrder(list, [third, first, second]).expect(200);

    expect(await getListItems(user, list.id)).toMatchObject([
      { titleId: third.id, position: 1 },
      { titleId: first.id, position: 2 },
      { titleId: second.id, position: 3 },
    ]);
  });

  it('ignores absent and repeated ids and appends unlisted items', async () => {
    const { body } = await putOrder(list, [fourth, third, { id: randomUUID() }, third]);

    expect(body.titleIds).toEqual(getIds([third, first, second]));
  });

  it('keeps an item that another device added before the order arrived', async () => {
    await putListItem(user, list, fourth);

    await putOrder(list, [third, first, second]).set(OLDER_EDIT);

    expect(await getListTitleIds(user, list.id)).toEqual(getIds([third, first, second, fourth]));
  });

  it('keeps the order when an older addition arrives from another device', async () => {
    await putOrder(list, [third, first, second]);

    await putListItem(user, list, fourth).set(OLDER_EDIT);

    expect(await getListTitleIds(user, list.id)).toEqual(getIds([third, first, second, fourth]));
  });

  it('ignores an older order', async () => {
    await putOrder(list, [third, first, second]);

    const { body } = await putOrder(list, [second, first, third]).set(OLDER_EDIT).expect(200);

    expect(body.titleIds).toEqual(getIds([third, first, second]));
  });
});

describe("a repeated idempotency key on another user's private list", () => {
  const headers = { 'Idempotency-Key': 'repeated' };
  let list;

  beforeEach(async () => {
    list = await createList(await createUser(), { titles: [first] });
    await putList(user).set(headers);
  });

  it('does not return the order', async () => {
    await putOrder(list, []).set(headers).expect(404);
  });

  it('does not return an item', async () => {
    const { body } = await putListItem(user, list, first).set(headers);

    expect(body.item).toBeNull();
  });
});

describe('deletion', () => {
  let list;

  beforeEach(async () => {
    list = await createList(user, { titles: [first] });
    await user.api.delete(`/lists/${list.id}`).expect(204);
  });

  it.each([
    ['a read', 404, () => user.api.get(`/lists/${list.id}`)],
    ['a second deletion', 204, () => user.api.delete(`/lists/${list.id}`)],
    ['a creation', 410, () => putList(user, {}, list.id)],
    ['a rename', 410, () => patchList(list, { name: 'Renamed' })],
    ['an addition', 410, () => putListItem(user, list, second)],
    ['a reorder', 410, () => putOrder(list, [first])],
  ])('answers %s with %i', async (_description, expectedStatus, sendRequest) => {
    await sendRequest().expect(expectedStatus);
  });
});

it.each([
  ['delete', (list) => user.api.delete(`/lists/${list.id}`)],
  ['replace', (list) => putList(user, {}, list.id)],
  ['change the template of', (list) => patchList(list, { template: 'blank' })],
  ['reorder', (list) => putOrder(list, [])],
])('refuses to %s a system list', async (_description, sendRequest) => {
  const { body } = await sendRequest({ id: user.watchedListId }).expect(409);

  expect(body.code).toBe('system_list_locked');
});

describe('limits', () => {
  async function getErrorCodes(requests) {
    const responses = await Promise.all(requests);
    return responses.filter((response) => !response.ok).map((response) => response.body.code);
  }

  it('accepts one of three concurrent lists when one more fits', async () => {
    await db.query(
      `WITH inserted AS (
         INSERT INTO contents (type, user_id, language)
         SELECT 'list', $1, 'en-US' FROM generate_series(1, $2) RETURNING id
       )
       INSERT INTO lists (id, user_id, name, template) SELECT id, $1, 'List', 'blank' FROM inserted`,
      [user.id, LIMITS.customLists.maxCount - 1],
    );

    const errorCodes = await getErrorCodes([putList(user), putList(user), putList(user)]);

    expect(errorCodes).toEqual(['list_limit_reached', 'list_limit_reached']);
  });

  describe('of a list with room for one item', () => {
    let list;

    beforeEach(async () => {
      list = await createList(user);
      await db.query(
        `WITH inserted AS (
           INSERT INTO titles (source, kind, original_name)
           SELECT 'operator', 'movie', 'Untitled' FROM generate_series(1, $2) RETURNING id
         )
         INSERT INTO list_items (list_id, title_id, is_present, is_present_edited_at, added_at, sort_key)
         SELECT $1, id, true, now(), now(), 0 FROM inserted`,
        [list.id, LIMITS.listItems.maxCount - 1],
      );
    });

    it('accepts one of three concurrent items', async () => {
      const errorCodes = await getErrorCodes(
        [first, second, third].map((title) => putListItem(user, list, title)),
      );

      expect(errorCodes).toEqual(['list_item_limit_reached', 'list_item_limit_reached']);
    });

    it('accepts a note once the list is full', async () => {
      await putListItem(user, list, first).expect(200);

      await putListItem(user, list, first, { note: 'Last one' }).expect(200);
    });
  });
});
