import { describe, expect, it } from 'vitest';

import { blockUser, hideContent } from '../support/contents.ts';
import { followUser } from '../support/follows.ts';
import { markWatched } from '../support/lists.ts';
import { publishReview, REVIEW_CONTENT } from '../support/reviews.ts';
import { db, visitor } from '../support/testServer.ts';
import { createTitle, createTitles } from '../support/titles.ts';
import { createUser, createUsers } from '../support/users.ts';

const EXCLUSIONS = [
  [
    'deleted',
    (user) =>
      db.query('UPDATE users SET deleted_at = now(), email = NULL WHERE id = $1', [user.id]),
  ],
  [
    'suspended',
    (user) => db.query('UPDATE users SET suspended_at = now() WHERE id = $1', [user.id]),
  ],
  ['blocked', (user, viewer) => blockUser(viewer, user)],
  ['blocking', (user, viewer) => blockUser(user, viewer)],
];

async function createOnboardedUser(overrides = {}) {
  const user = await createUser(overrides);
  await user.api.patch('/me').send({ isOnboarded: true }).expect(200);
  return user;
}

async function getProfile(api, user) {
  const response = await api.get(`/users/${user.id}`).expect(200);
  return response.body;
}

async function listIds(api, path, query = {}) {
  const response = await api.get(path).query(query).expect(200);
  return response.body.items.map((item) => item.id);
}

describe('GET /users/:id', () => {
  it('does not expose the email address', async () => {
    const user = await createUser();

    expect(JSON.stringify(await getProfile(visitor, user))).not.toContain(user.email);
  });

  it('counts neither drafts nor hidden reviews, even for their author', async () => {
    const user = await createUser();
    const [publishedTitle, hiddenTitle, draftTitle] = await createTitles(3);
    await publishReview(user, publishedTitle);
    await hideContent(await publishReview(user, hiddenTitle));
    await user.api.put(`/titles/${draftTitle.id}/review`).send(REVIEW_CONTENT).expect(200);

    expect(await getProfile(user.api, user)).toMatchObject({ reviewCount: 1 });
  });

  it('reveals neither the size nor a poster of a private Watched list', async () => {
    const [user, viewer] = await createUsers(2);
    await markWatched(user, await createTitle());

    expect(await getProfile(viewer.api, user)).toMatchObject({
      watchedList: null,
      artworkUrl: null,
    });
  });

  it('shows the size of a private Watched list to its owner', async () => {
    const user = await createUser();
    await markWatched(user, await createTitle());

    expect(await getProfile(user.api, user)).toMatchObject({ watchedList: { itemCount: 1 } });
  });

  it('shows the size of a public Watched list to a visitor', async () => {
    const user = await createUser();
    await markWatched(user, await createTitle());
    await user.api.patch(`/lists/${user.watchedListId}`).send({ isPublic: true }).expect(200);

    expect(await getProfile(visitor, user)).toMatchObject({ watchedList: { itemCount: 1 } });
  });
});

describe.each(EXCLUSIONS)('a %s user', (_state, excludeUser) => {
  /** The excluded user and `friend` follow each other. */
  async function arrangeExclusion() {
    const [viewer, friend] = await createUsers(2);
    const excludedUser = await createOnboardedUser();
    await followUser(friend, excludedUser);
    await followUser(excludedUser, friend);
    await excludeUser(excludedUser, viewer);
    return { viewer, friend, excludedUser };
  }

  it.each(['', '/followers', '/following'])('gives a 404 at /users/:id%s', async (suffix) => {
    const { viewer, excludedUser } = await arrangeExclusion();

    await viewer.api.get(`/users/${excludedUser.id}${suffix}`).expect(404);
  });

  it('is in no count', async () => {
    const { viewer, friend } = await arrangeExclusion();

    expect(await getProfile(viewer.api, friend)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  it.each(['followers', 'following'])('is not listed among %s', async (listName) => {
    const { viewer, friend } = await arrangeExclusion();

    expect(await listIds(viewer.api, `/users/${friend.id}/${listName}`)).toEqual([]);
  });

  it('is not found by search', async () => {
    const { viewer, excludedUser } = await arrangeExclusion();

    expect(await listIds(viewer.api, '/users', { query: excludedUser.handle })).toEqual([]);
  });

  it('is not suggested', async () => {
    const { viewer, friend, excludedUser } = await arrangeExclusion();
    await followUser(viewer, friend);

    expect(await listIds(viewer.api, '/suggested-users')).not.toContain(excludedUser.id);
  });

  it('cannot be followed', async () => {
    const { viewer, excludedUser } = await arrangeExclusion();

    await viewer.api.put(`/users/${excludedUser.id}/follow`).expect(404);
  });
});

describe('follows', () => {
  it('counts a repeated follow once', async () => {
    const [follower, followee] = await createUsers(2);

    await Promise.all([followUser(follower, followee), followUser(follower, followee)]);

    expect(await getProfile(visitor, followee)).toMatchObject({ followerCount: 1 });
  });

  it('lets two users follow each other at the same time', async () => {
    const [viewer, friend] = await createUsers(2);

    await Promise.all([followUser(viewer, friend), followUser(friend, viewer)]);

    expect(await getProfile(viewer.api, friend)).toMatchObject({
      followsViewer: true,
      followerCount: 1,
    });
  });

  it('removes only the unfollowed user from the followee ids', async () => {
    const [follower, keptUser, unfollowedUser] = await createUsers(3);
    await followUser(follower, keptUser);
    await followUser(follower, unfollowedUser);

    await follower.api.delete(`/users/${unfollowedUser.id}/follow`).expect(204);

    expect((await follower.api.get('/me/followee-ids')).body.items).toEqual([keptUser.id]);
  });

  it('notifies the followee', async () => {
    const [follower, followee] = await createUsers(2);

    await followUser(follower, followee);

    expect((await followee.api.get('/notifications')).body.items).toMatchObject([
      { type: 'follow' },
    ]);
  });

  it('refuses to follow oneself', async () => {
    const user = await createUser();

    const { body } = await user.api.put(`/users/${user.id}/follow`);

    expect(body).toMatchObject({ status: 400, code: 'cannot_follow_self' });
  });

  it('refuses followee number 5,001', async () => {
    const [follower, followee] = await createUsers(2);
    await db.query(
      `WITH followees AS (
         INSERT INTO users (email, handle, display_name, locale)
         SELECT n || '@example.com', 'bulk_' || n, 'Bulk', 'en-US' FROM generate_series(1, 5000) AS n
         RETURNING id
       )
       INSERT INTO follows (follower_id, followee_id) SELECT $1, id FROM followees`,
      [follower.id],
    );
    await db.query('ANALYZE users, follows');

    const { body } = await follower.api.put(`/users/${followee.id}/follow`);

    expect(body).toMatchObject({ status: 409, code: 'follow_limit_reached' });
  });

  it.each([
    ['followers', (user, otherUser) => followUser(otherUser, user)],
    ['following', (user, otherUser) => followUser(user, otherUser)],
  ])('continues %s from the latest to the earliest', async (listName, addToList) => {
    const [user, ...otherUsers] = await createUsers(4);
    for (const otherUser of otherUsers) await addToList(user, otherUser);
    const path = `/users/${user.id}/${listName}`;

    const { body: firstPage } = await visitor.get(path).query({ limit: 2 });

    expect(await listIds(visitor, path, { cursor: firstPage.nextCursor })).toEqual([
      otherUsers[0].id,
    ]);
  });
});

describe('GET /users', () => {
  it.each(['JOAO', 'conceição jo', 'concei'])('finds João Conceição by %j', async (query) => {
    const user = await createUser({ displayName: 'João Conceição' });

    expect(await listIds(visitor, '/users', { query })).toContain(user.id);
  });

  it.each([
    ['night_owl', '@Night_O'],
    ['early_bird', 'earlybird'],
  ])('finds the handle %s by %j', async (handle, query) => {
    const user = await createUser({ handle });

    expect(await listIds(visitor, '/users', { query })).toEqual([user.id]);
  });

  it('ranks an exact handle, then followees, then the rest, across pages', async () => {
    const viewer = await createUser();
    const stranger = await createUser({ handle: 'a_zed' });
    const followee = await createUser({ handle: 'b_zed' });
    const exactMatch = await createUser({ handle: 'zed' });
    await followUser(viewer, followee);

    const { body } = await viewer.api.get('/users').query({ query: 'zed', limit: 1 });
    const nextIds = await listIds(viewer.api, '/users', { query: 'zed', cursor: body.nextCursor });

    expect([body.items[0].id, ...nextIds]).toEqual([exactMatch.id, followee.id, stranger.id]);
  });

  it('does not match an email address', async () => {
    const user = await createUser();

    expect(await listIds(visitor, '/users', { query: user.email })).toEqual([]);
  });

  it.each(['', '%', "' & !:*\\"])('finds nobody for %j', async (query) => {
    expect(await listIds(visitor, '/users', { query })).toEqual([]);
  });
});

describe('GET /suggested-users', () => {
  it('suggests neither the viewer nor a followee', async () => {
    const viewer = await createOnboardedUser();
    const followee = await createOnboardedUser();
    await followUser(viewer, followee);

    const suggestedIds = await listIds(viewer.api, '/suggested-users');

    expect(suggestedIds.filter((id) => id === viewer.id || id === followee.id)).toEqual([]);
  });

  it("counts the viewer's followees who follow a suggested user", async () => {
    const [viewer, followee] = await createUsers(2);
    const candidate = await createOnboardedUser();
    await followUser(viewer, followee);
    await followUser(followee, candidate);

    const { body } = await viewer.api.get('/suggested-users');

    expect(body.items).toContainEqual(
      expect.objectContaining({ id: candidate.id, mutualCount: 1 }),
    );
  });

  it("starts with an author who shares the visitor's language", async () => {
    const author = await createOnboardedUser({ locale: 'pt-BR' });
    await publishReview(author, await createTitle());
    await publishReview(await createOnboardedUser(), await createTitle());

    const { body } = await visitor.get('/suggested-users').set('Accept-Language', 'pt-BR');

    expect(body.items[0].id).toBe(author.id);
  });
});
