import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { blockUser, hideContent } from '../support/contents.ts';
import {
  createList,
  getListItems,
  markWatched,
  putListItem,
  unwatchTitle,
} from '../support/lists.ts';
import { visitor } from '../support/testServer.ts';
import { createTitles } from '../support/titles.ts';
import { createUsers } from '../support/users.ts';

let titles;
let author, viewer;
let list;

beforeAll(async () => {
  titles = await createTitles(3);
});

beforeEach(async () => {
  [author, viewer] = await createUsers(2);
  list = await createList(author, {
    name: 'Sessão da tarde',
    description: 'Childhood favorites',
    template: 'ranked',
    targetCount: 5,
    isPublic: true,
    titles,
  });
});

function setListPublic(listId, isPublic) {
  return author.api.patch(`/lists/${listId}`).send({ isPublic }).expect(200);
}

describe('watched count', () => {
  it("counts the items in the viewer's Watched", async () => {
    await markWatched(viewer, titles[0]);
    await unwatchTitle(viewer, titles[1]);
    await markWatched(author, titles[2]);

    const { body } = await viewer.api.get(`/lists/${list.id}`);

    expect(body).toMatchObject({ watchedCount: 1, itemCount: 3 });
  });

  it('is null for a visitor', async () => {
    const { body } = await visitor.get(`/lists/${list.id}`);

    expect(body.watchedCount).toBeNull();
  });
});

describe('copy', () => {
  function copyList(id = randomUUID()) {
    return viewer.api.post(`/lists/${list.id}/copy`).send({ id, name: list.name });
  }

  it('creates a private list with the same template', async () => {
    const { body } = await copyList().expect(200);

    expect(body).toMatchObject({
      userId: viewer.id,
      isPublic: false,
      template: 'ranked',
      targetCount: 5,
      description: '',
    });
  });

  it('copies the titles in order without their notes', async () => {
    await putListItem(author, list, titles[0], { note: 'A classic' });

    const { body } = await copyList();

    expect(await getListItems(viewer, body.id)).toMatchObject(
      titles.map((title) => ({ titleId: title.id, note: '' })),
    );
  });

  it('returns the same copy for a repeated request', async () => {
    const { body: copy } = await copyList();

    await copyList(copy.id).expect(200, copy);
  });

  it('answers 404 for a private list', async () => {
    await setListPublic(list.id, false);

    await copyList().expect(404);
  });
});

describe('listing', () => {
  async function getPage(query = {}) {
    const { body } = await viewer.api
      .get('/public-lists')
      .query({ userId: author.id, ...query })
      .expect(200);
    return { listIds: body.items.map((item) => item.id), nextCursor: body.nextCursor };
  }

  it("pages a user's lists newest first", async () => {
    const newerList = await createList(author, { isPublic: true });

    const firstPage = await getPage({ limit: 1 });
    const secondPage = await getPage({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.listIds).toEqual([newerList.id]);
    expect(secondPage).toEqual({ listIds: [list.id], nextCursor: null });
  });

  it.each([
    ['private', () => setListPublic(list.id, false)],
    ['hidden', () => hideContent(list)],
    ["blocked user's", () => blockUser(viewer, author)],
  ])('omits a %s list', async (_description, withdrawList) => {
    await withdrawList();

    expect((await getPage()).listIds).toEqual([]);
  });

  it.each(['SESSAO', 'tar sess', "tarde' & !\\"])('finds a list by query=%s', async (query) => {
    expect((await getPage({ query })).listIds).toEqual([list.id]);
  });

  it.each(['', '%', 'tarde noite', 'watched'])('finds nothing for query=%s', async (query) => {
    await setListPublic(author.watchedListId, true);

    expect((await getPage({ query })).listIds).toEqual([]);
  });
});
