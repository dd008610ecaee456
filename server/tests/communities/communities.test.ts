import { beforeEach, describe, expect, it } from 'vitest';

import { leaveAllCommunities } from '../../src/features/communities/memberService.ts';
import { runWithUserLock } from '../../src/features/sync/service.ts';
import { createComment } from '../support/comments.ts';
import {
  banUser,
  createCommunity,
  createPost,
  joinCommunity,
  leaveCommunity,
  sendCommunity,
} from '../support/communities.ts';
import { blockUser } from '../support/contents.ts';
import { uploadImage } from '../support/images.ts';
import { db, visitor } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';

let owner;
let member;
let outsider;
let community;
let path;

beforeEach(async () => {
  await db.query('DELETE FROM communities');
  [owner, member, outsider] = await createUsers(3);
  community = await createCommunity(owner, { name: 'Función Doble', description: 'Terror y más' });
  path = `/communities/${community.id}`;
  await joinCommunity(member, community).expect(200);
});

async function getCommunity(api = visitor) {
  return (await api.get(path).expect(200)).body;
}

async function getNames(request) {
  return (await request.expect(200)).body.items.map(({ name }) => name);
}

async function getMembers(api = visitor) {
  return (await api.get(`${path}/members`).expect(200)).body.items;
}

describe('creating', () => {
  it('makes the creator the owner and only member', () => {
    expect(community).toMatchObject({ ownerId: owner.id, viewerRole: 'owner', memberCount: 1 });
  });

  it.each(['FUNCIÓN DOBLE', ' función   doble '])('refuses the taken name %j', async (name) => {
    const response = await sendCommunity(outsider, { name }).expect(409);

    expect(response.body.code).toBe('community_name_taken');
  });

  it.each([
    ['a blank name', { name: ' ' }],
    ['a name of 51 characters', { name: 'a'.repeat(51) }],
    ['a description of 501 characters', { description: 'a'.repeat(501) }],
  ])('refuses %s', async (_description, fields) => {
    await sendCommunity(outsider, fields).expect(400);
  });

  it('counts lengths in code points', async () => {
    await sendCommunity(owner, { name: '🎬'.repeat(50), description: '🎬'.repeat(500) }).expect(
      200,
    );
  });

  it('creates one community when retried', async () => {
    await createCommunity(owner, { id: community.id, name: community.name });

    expect(await getNames(visitor.get('/communities'))).toEqual([community.name]);
  });

  it('shows the cover to a visitor', async () => {
    const image = await uploadImage(owner);

    const { coverUrl } = await createCommunity(owner, { coverImageId: image.id });

    await visitor.get(coverUrl).expect(200);
  });

  it("refuses another user's upload as the cover", async () => {
    const image = await uploadImage(outsider);

    const response = await sendCommunity(owner, { coverImageId: image.id }).expect(400);

    expect(response.body.code).toBe('cover_not_found');
  });
});

describe('browsing', () => {
  it("pages through the viewer's language first, and then by member count", async () => {
    await createCommunity(owner, { name: 'Small' });
    await sendCommunity(owner, { name: 'Cineclube' }).set('Accept-Language', 'pt-BR').expect(200);
    const requestPage = (query) =>
      visitor.get('/communities').set('Accept-Language', 'pt-BR').query(query);

    const { body: firstPage } = await requestPage({ limit: 1 }).expect(200);
    const otherNames = await getNames(requestPage({ cursor: firstPage.nextCursor }));

    expect([firstPage.items[0].name, ...otherNames]).toEqual([
      'Cineclube',
      community.name,
      'Small',
    ]);
  });

  it.each([
    ['funcion', 1],
    ['dob FUN', 1],
    ['terror', 1],
    ['western', 0],
    ["%' | !", 0],
  ])('searching for %j finds %i', async (query, expectedCount) => {
    expect(await getNames(visitor.get('/communities').query({ query }))).toHaveLength(
      expectedCount,
    );
  });

  it('ranks an exact name, then a matching name, then a matching description', async () => {
    await createCommunity(owner, { name: 'Terror Club' });
    await createCommunity(owner, { name: 'Terror' });

    const names = await getNames(visitor.get('/communities?query=terror'));

    expect(names).toEqual(['Terror', 'Terror Club', community.name]);
  });

  it("lists only a user's own communities as joined", async () => {
    await createCommunity(owner);

    expect(await getNames(member.api.get('/me/communities'))).toEqual([community.name]);
  });
});

describe('membership', () => {
  it('counts a user who joins twice once', async () => {
    const response = await joinCommunity(member, community).expect(200);

    expect(response.body).toMatchObject({ memberCount: 2, viewerRole: 'member' });
  });

  it('lets a member leave', async () => {
    const response = await leaveCommunity(member, community).expect(200);

    expect(response.body).toMatchObject({ memberCount: 1, viewerRole: null });
  });

  it('does not let the owner leave', async () => {
    const response = await leaveCommunity(owner, community).expect(409);

    expect(response.body.code).toBe('owner_cannot_leave');
  });

  it('omits a blocked user from the member list', async () => {
    await blockUser(outsider, member);

    expect(await getMembers(outsider.api)).toMatchObject([{ userId: owner.id }]);
  });

  it('shows the owner a member who has blocked them', async () => {
    await blockUser(member, owner);

    expect(await getMembers(owner.api)).toHaveLength(2);
  });
});

describe('owner actions', () => {
  it.each([
    ['overwrite', () => sendCommunity(member, { id: community.id })],
    ['edit', () => member.api.patch(path).send({ name: 'Mine' })],
    ['delete', () => member.api.delete(path)],
    ['transfer', () => member.api.put(`${path}/owner`).send({ userId: member.id })],
    ['ban', () => banUser(member, community, outsider)],
    ['lift a ban', () => member.api.delete(`${path}/bans/${outsider.id}`)],
    ['list bans', () => member.api.get(`${path}/bans`)],
  ])('forbids a member to %s', async (_action, sendRequest) => {
    await sendRequest().expect(403);
  });

  it('edits only the fields that are sent', async () => {
    const image = await uploadImage(owner);
    await owner.api.patch(path).send({ coverImageId: image.id }).expect(200);

    await owner.api.patch(path).send({ name: 'FUNCIÓN DOBLE' }).expect(200);

    expect(await getCommunity()).toMatchObject({
      name: 'FUNCIÓN DOBLE',
      description: community.description,
      coverUrl: expect.stringContaining(image.id),
    });
  });

  it('moves a removed member to the ban list', async () => {
    await banUser(owner, community, member).expect(204);

    expect(await getMembers()).toMatchObject([{ userId: owner.id }]);
    expect((await owner.api.get(`${path}/bans`)).body.items).toMatchObject([{ id: member.id }]);
  });

  it('does not let a removed member rejoin', async () => {
    await banUser(owner, community, member).expect(204);

    const response = await joinCommunity(member, community).expect(403);

    expect(response.body.code).toBe('banned_from_community');
  });

  it('keeps out a user who joins while being removed', async () => {
    await Promise.all([joinCommunity(outsider, community), banUser(owner, community, outsider)]);

    expect(await getCommunity(outsider.api)).toMatchObject({
      viewerRole: null,
      isViewerBanned: true,
    });
  });

  it('lets a member rejoin once the ban is lifted', async () => {
    await banUser(owner, community, member).expect(204);

    await owner.api.delete(`${path}/bans/${member.id}`).expect(204);

    await joinCommunity(member, community).expect(200);
  });

  it('does not let the owner remove themselves', async () => {
    await banUser(owner, community, owner).expect(409);
  });

  it('swaps the roles on a transfer', async () => {
    await owner.api.put(`${path}/owner`).send({ userId: member.id }).expect(204);

    expect(await getMembers()).toMatchObject([
      { userId: owner.id, role: 'member' },
      { userId: member.id, role: 'owner' },
    ]);
  });

  it('refuses a transfer to a user who is not a member', async () => {
    const response = await owner.api.put(`${path}/owner`).send({ userId: outsider.id }).expect(409);

    expect(response.body.code).toBe('new_owner_not_member');
  });

  it('deletes the posts and comments with the community', async () => {
    await createComment(owner, await createPost(member, community));

    await owner.api.delete(path).expect(204);

    const { rows } = await db.query("SELECT id FROM contents WHERE type IN ('post', 'comment')");
    expect(rows).toEqual([]);
  });
});

describe('leaveAllCommunities', () => {
  function removeUser(user) {
    return runWithUserLock(db, user.id, (transaction) => leaveAllCommunities(transaction, user.id));
  }

  it('passes an owned community to its longest-standing member', async () => {
    await joinCommunity(outsider, community).expect(200);

    await removeUser(owner);

    expect(await getCommunity()).toMatchObject({ ownerId: member.id, memberCount: 2 });
  });

  it('prefers a member who is not suspended', async () => {
    await joinCommunity(outsider, community).expect(200);
    await db.query('UPDATE users SET suspended_at = now() WHERE id = $1', [member.id]);

    await removeUser(owner);

    expect(await getCommunity()).toMatchObject({ ownerId: outsider.id });
  });

  it('deletes an owned community that has no other member', async () => {
    await removeUser(member);

    await removeUser(owner);

    await visitor.get(path).expect(404);
  });
});
