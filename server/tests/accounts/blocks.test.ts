import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { updateUserRole } from '../../src/features/moderation/userQueries.ts';
import { computeSha256 } from '../../src/hashing.ts';
import { publishArticle } from '../support/articles.ts';
import { createComment, likeContent, sendComment } from '../support/comments.ts';
import { createCommunity, createPost, joinCommunity } from '../support/communities.ts';
import { followUser } from '../support/follows.ts';
import { createQuiz, insertFinishedAttempt } from '../support/quizzes.ts';
import { db, runPendingJobs } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';

let viewer;
let otherUser;
let thirdUser;

beforeEach(async () => {
  [viewer, otherUser, thirdUser] = await createUsers(3);
});

function putBlock(blocker, blockedUser) {
  return blocker.api.put(`/users/${blockedUser.id}/block`);
}

function deleteBlock(blocker, blockedUser) {
  return blocker.api.delete(`/users/${blockedUser.id}/block`).expect(204);
}

async function getItems(user, path) {
  const response = await user.api.get(path).expect(200);
  return response.body.items;
}

describe('PUT /users/:id/block', () => {
  it('ends the follows in both directions permanently', async () => {
    await followUser(viewer, otherUser);
    await followUser(otherUser, viewer);

    await putBlock(viewer, otherUser);
    await deleteBlock(viewer, otherUser);

    const { body: profile } = await viewer.api.get(`/users/${viewer.id}`);
    expect(profile).toMatchObject({ followerCount: 0, followingCount: 0 });
  });

  it('ends a follow that arrives concurrently', async () => {
    await Promise.all([
      putBlock(viewer, otherUser),
      otherUser.api.put(`/users/${viewer.id}/follow`),
    ]);

    expect(await getItems(thirdUser, `/users/${viewer.id}/followers`)).toEqual([]);
  });

  it('is idempotent', async () => {
    await putBlock(viewer, otherUser);

    await putBlock(viewer, otherUser).expect(204);

    expect(await getItems(viewer, '/me/blocks')).toHaveLength(1);
  });

  it('refuses the signed-in user', async () => {
    const response = await putBlock(viewer, viewer).expect(400);

    expect(response.body.code).toBe('cannot_block_self');
  });

  it('answers 404 for an unknown user', async () => {
    await putBlock(viewer, { id: randomUUID() }).expect(404);
  });
});

describe('DELETE /users/:id/block', () => {
  it('makes the profile visible again', async () => {
    await putBlock(viewer, otherUser);

    await deleteBlock(viewer, otherUser);

    await viewer.api.get(`/users/${otherUser.id}`).expect(200);
  });

  it("keeps the other user's block", async () => {
    await putBlock(otherUser, viewer);

    await deleteBlock(viewer, otherUser);

    await viewer.api.get(`/users/${otherUser.id}`).expect(404);
  });
});

describe('GET /me/blocks', () => {
  it('pages from the latest block', async () => {
    await putBlock(viewer, otherUser);
    await putBlock(viewer, thirdUser);

    const { body: page } = await viewer.api.get('/me/blocks?limit=1');
    const nextItems = await getItems(viewer, `/me/blocks?cursor=${page.nextCursor}`);

    const userIds = [...page.items, ...nextItems].map(({ user }) => user.id);
    expect(userIds).toEqual([thirdUser.id, otherUser.id]);
  });

  it('does not reveal who has blocked the caller', async () => {
    await putBlock(otherUser, viewer);

    expect(await getItems(viewer, '/me/blocks')).toEqual([]);
  });
});

describe.each([
  ['by the viewer', () => putBlock(viewer, otherUser).expect(204)],
  ['of the viewer', () => putBlock(otherUser, viewer).expect(204)],
])('a block %s', (_direction, createBlock) => {
  it('refuses a follow', async () => {
    await createBlock();

    await viewer.api.put(`/users/${otherUser.id}/follow`).expect(404);
  });

  it('refuses a comment', async () => {
    const article = await publishArticle(otherUser);
    await createBlock();

    await sendComment(viewer, article).expect(404);
  });

  it("refuses a reply under a third user's content", async () => {
    const article = await publishArticle(thirdUser);
    const comment = await createComment(otherUser, article);
    await createBlock();

    await sendComment(viewer, article, { replyToId: comment.id }).expect(404);
  });

  it('refuses a like', async () => {
    const article = await publishArticle(otherUser);
    await createBlock();

    await viewer.api.put(`/contents/${article.id}/like`).expect(404);
  });

  it('hides earlier notifications', async () => {
    await likeContent(otherUser, await publishArticle(viewer));

    await createBlock();

    expect(await getItems(viewer, '/notifications')).toEqual([]);
  });

  it('stops the notification of a community post', async () => {
    const community = await createCommunity(viewer);
    await joinCommunity(otherUser, community);
    await createBlock();

    await createPost(otherUser, community);
    await runPendingJobs();

    expect(await getItems(viewer, '/notifications')).toEqual([]);
  });

  it('hides the user from search', async () => {
    await createBlock();

    expect(await getItems(viewer, `/users?query=${otherUser.handle}`)).toEqual([]);
  });

  it('hides the user from friend matches', async () => {
    await otherUser.api.put('/me/discovery').send({ isDiscoverable: true }).expect(200);
    await createBlock();

    const hashes = [computeSha256(otherUser.email)];
    const response = await viewer.api.post('/friends/match').send({ hashes });

    expect(response.body.items).toEqual([]);
  });

  it('hides the user from leaderboards', async () => {
    const quiz = await createQuiz();
    await insertFinishedAttempt(otherUser, quiz, { score: 90 });
    await createBlock();

    const response = await viewer.api.get(`/quizzes/${quiz.id}/leaderboard`);

    expect(response.body).toMatchObject({ topEntries: [], playerCount: 0 });
  });

  describe('who is staff', () => {
    beforeEach(async () => {
      await updateUserRole(db, viewer.email, 'staff');
      await createBlock();
    });

    it('leaves content visible', async () => {
      const article = await publishArticle(otherUser);

      await viewer.api.get(`/articles/${article.id}`).expect(200);
    });

    it('refuses a follow', async () => {
      await viewer.api.put(`/users/${otherUser.id}/follow`).expect(403);
    });

    it('stops the notification of a community post', async () => {
      const community = await createCommunity(viewer);
      await joinCommunity(otherUser, community);

      await createPost(otherUser, community);
      await runPendingJobs();

      expect(await getItems(viewer, '/notifications')).toEqual([]);
    });
  });

  describe('who owns a community', () => {
    let community;
    let post;

    beforeEach(async () => {
      community = await createCommunity(viewer);
      await joinCommunity(otherUser, community);
      post = await createPost(otherUser, community);
      await createBlock();
    });

    it('leaves its posts visible', async () => {
      const posts = await getItems(viewer, `/communities/${community.id}/posts`);

      expect(posts).toMatchObject([{ id: post.id }]);
    });

    it('leaves its comments visible', async () => {
      const { id } = await createComment(otherUser, post);

      expect(await getItems(viewer, `/contents/${post.id}/comments`)).toMatchObject([
        { comment: { id } },
      ]);
    });

    it('hides content outside the community', async () => {
      const article = await publishArticle(otherUser);

      await viewer.api.get(`/articles/${article.id}`).expect(404);
    });

    it('refuses a comment', async () => {
      await sendComment(viewer, post).expect(403);
    });

    it('refuses a reply', async () => {
      await joinCommunity(thirdUser, community);
      const thirdUserPost = await createPost(thirdUser, community);
      const comment = await createComment(otherUser, thirdUserPost);

      await sendComment(viewer, thirdUserPost, { replyToId: comment.id }).expect(403);
    });

    it('refuses a like', async () => {
      await viewer.api.put(`/contents/${post.id}/like`).expect(403);
    });
  });
});
