import { expect, it } from 'vitest';

import { createCommunity } from '../support/communities.ts';
import { blockUser, hideContent } from '../support/contents.ts';
import { createList } from '../support/lists.ts';
import { visitor } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser } from '../support/users.ts';

async function getResults(query, api = visitor) {
  return (await api.get('/search').query({ query }).expect(200)).body;
}

async function createFilledList(user, fields) {
  return createList(user, { isPublic: true, titles: [await createTitle()], ...fields });
}

it('groups the matches by type', async () => {
  const user = await createUser({ displayName: 'Aurora Lima' });
  await createTitle({
    originalName: 'Aurora',
    crew: [{ personName: 'Aurora Clavel', role: 'director' }],
  });
  await createFilledList(user, { name: 'Aurora picks' });
  await createCommunity(user, { name: 'Cine Aurora' });

  expect(await getResults('auro')).toMatchObject({
    titles: { items: [{ name: 'Aurora' }] },
    people: { items: [{ name: 'Aurora Clavel' }] },
    users: { items: [{ id: user.id }] },
    lists: { items: [{ name: 'Aurora picks' }] },
    communities: { items: [{ name: 'Cine Aurora' }] },
  });
});

it("continues a group on its type's own route", async () => {
  const user = await createUser();
  for (const suffix of 'abcd') await createCommunity(user, { name: `Giallo ${suffix}` });
  const { nextCursor: cursor } = (await getResults('giallo')).communities;

  const response = await visitor.get('/communities').query({ query: 'giallo', cursor }).expect(200);

  expect(response.body.items).toHaveLength(1);
});

it('omits private and hidden lists, even for their owner', async () => {
  const user = await createUser();
  await createFilledList(user, { name: 'Secret one', isPublic: false });
  await hideContent(await createFilledList(user, { name: 'Secret two' }));

  expect((await getResults('secret', user.api)).lists.items).toEqual([]);
});

it('omits a blocked user and their lists', async () => {
  const viewer = await createUser();
  const blockedUser = await createUser({ displayName: 'Quincy' });
  await createFilledList(blockedUser, { name: 'Quincy picks' });

  await blockUser(viewer, blockedUser);

  expect(await getResults('quincy', viewer.api)).toMatchObject({
    users: { items: [] },
    lists: { items: [] },
  });
});

it.each(['%', "' | !:*", '\\', '🎬'])('treats %j as text that matches nothing', async (query) => {
  const results = await getResults(query);

  expect(Object.keys(results).flatMap((type) => results[type].items)).toEqual([]);
});

it.each([' ', 'a'.repeat(201), '\0'])('refuses invalid query %#', async (query) => {
  await visitor.get('/search').query({ query }).expect(400);
});
