import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import {
  createComment,
  createReply,
  deleteComment,
  likeContent,
  sendComment,
  unlikeContent,
} from '../support/comments.ts';
import { blockUser, createContent, hideContent } from '../support/contents.ts';
import { db, visitor } from '../support/testServer.ts';
import { createUser, createUsers } from '../support/users.ts';

let author;
let reader;
let article;

beforeEach(async () => {
  [author, reader] = await createUsers(2);
  article = await createContent(author);
});

async function getThreadPage(api = visitor, query = {}) {
  const response = await api.get(`/contents/${article.id}/comments`).query(query).expect(200);
  return response.body;
}

async function getThreads(api) {
  return (await getThreadPage(api)).items;
}

async function getEngagement(content = article) {
  const response = await visitor.get(`/contents/${content.id}/engagement`).expect(200);
  return response.body;
}

describe('posting a comment', () => {
  it.each(['review', 'article', 'video', 'post'])('accepts a parent of type %s', async (type) => {
    const parent = await createContent(author, { type });

    const comment = await createComment(reader, parent);

    expect(comment).toMatchObject({
      parentType: type,
      parentId: parent.id,
      userId: reader.id,
      status: 'visible',
    });
  });

  it('refuses a list as the parent', async () => {
    await sendComment(reader, await createContent(author, { type: 'list' })).expect(400);
  });

  it.each([
    ['blank', ' \n ', 400],
    ['1,000 emoji', '🎬'.repeat(1000), 200],
    ['1,001 letters', 'a'.repeat(1001), 400],
  ])('validates a body that is %s', async (_, body, expectedStatus) => {
    await sendComment(reader, article, { body }).expect(expectedStatus);
  });

  it('stores one comment for concurrent requests with one id', async () => {
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => createComment(reader, article, { id })));

    expect(await getThreads()).toHaveLength(1);
  });

  it("refuses the id of another user's comment", async () => {
    const { id } = await createComment(author, article);

    await sendComment(reader, article, { id }).expect(403);
  });

  it('does not restore a deleted comment on a late retry', async () => {
    const comment = await createComment(reader, article);
    await deleteComment(reader, comment);

    await sendComment(reader, article, { id: comment.id }).expect(410);
  });

  it("refuses a comment on the user's own hidden content", async () => {
    await hideContent(article);

    await sendComment(author, article).expect(409);
  });
});

describe('threads', () => {
  it('adds a reply to a reply to the same thread', async () => {
    const comment = await createComment(reader, article);
    const reply = await createReply(author, comment);

    expect(await createReply(reader, reply)).toMatchObject({ replyToId: comment.id });
  });

  it('refuses a reply to a comment of another parent', async () => {
    const comment = await createComment(reader, await createContent(author));

    const response = await sendComment(reader, article, { replyToId: comment.id }).expect(404);

    expect(response.body.code).toBe('reply_target_not_found');
  });

  it('pages newest first, without repeats while comments arrive', async () => {
    for (const body of ['1', '2', '3']) await createComment(reader, article, { body });

    const firstPage = await getThreadPage(visitor, { limit: 2 });
    await createComment(reader, article);
    const secondPage = await getThreadPage(visitor, { cursor: firstPage.nextCursor });

    const threads = [...firstPage.items, ...secondPage.items];
    expect(threads.map(({ comment }) => comment.body)).toEqual(['3', '2', '1']);
  });

  it("continues a thread's replies from its cursor, oldest first", async () => {
    const bodies = ['1', '2', '3', '4', '5'];
    const comment = await createComment(reader, article);
    for (const body of bodies) await createReply(author, comment, { body });

    const [{ replies }] = await getThreads();
    const response = await visitor
      .get(`/contents/${article.id}/comments/${comment.id}/replies`)
      .query({ cursor: replies.nextCursor });

    expect([...replies.items, ...response.body.items].map(({ body }) => body)).toEqual(bodies);
  });

  describe.each([
    ['deleted', (comment) => deleteComment(reader, comment)],
    ['hidden', hideContent],
  ])('a %s comment', (_, removeComment) => {
    it('keeps its replies', async () => {
      const comment = await createComment(reader, article);
      const reply = await createReply(author, comment);

      await removeComment(comment);

      expect(await getThreads()).toMatchObject([
        { comment: null, replies: { items: [{ id: reply.id }] } },
      ]);
    });

    it('is not listed if it has no replies', async () => {
      await removeComment(await createComment(reader, article));

      expect(await getThreads()).toEqual([]);
    });

    it('is not counted', async () => {
      await removeComment(await createComment(reader, article));

      expect(await getEngagement()).toMatchObject({ commentCount: 0 });
    });
  });

  it('shows a hidden comment to its author', async () => {
    await hideContent(await createComment(reader, article));

    expect(await getThreads(reader.api)).toMatchObject([{ comment: { status: 'hidden' } }]);
  });

  it("omits a blocked user's comments", async () => {
    await createComment(reader, article);
    const viewer = await createUser();
    await blockUser(viewer, reader);

    expect(await getThreads(viewer.api)).toEqual([]);
  });

  it('answers 404 for the comments of hidden content', async () => {
    await hideContent(article);

    await reader.api.get(`/contents/${article.id}/comments`).expect(404);
  });

  it('does not list the replies of hidden content under a visible parent', async () => {
    const comment = await createComment(reader, article);
    await createReply(author, comment);
    await hideContent(article);
    const other = await createContent(author);

    const response = await visitor.get(`/contents/${other.id}/comments/${comment.id}/replies`);

    expect(response.body.items).toEqual([]);
  });
});

describe('commentCount', () => {
  it('is exact after concurrent comments', async () => {
    const users = await createUsers(12);

    await Promise.all(users.map((user) => createComment(user, article)));

    expect(await getEngagement()).toMatchObject({ commentCount: 12 });
  });

  it('includes a restored comment', async () => {
    const comment = await createComment(reader, article);
    await hideContent(comment);

    await db.query('UPDATE contents SET hidden_at = NULL WHERE id = $1', [comment.id]);

    expect(await getEngagement()).toMatchObject({ commentCount: 1 });
  });

  it('drops once for a comment that is hidden and then deleted twice', async () => {
    await createComment(author, article);
    const comment = await createComment(reader, article);

    await hideContent(comment);
    await deleteComment(reader, comment);
    await deleteComment(reader, comment);

    expect(await getEngagement()).toMatchObject({ commentCount: 1 });
  });
});

describe('deletion', () => {
  it("refuses another user's comment", async () => {
    const comment = await createComment(reader, article);

    await author.api.delete(`/comments/${comment.id}`).expect(403);
  });

  it('erases the stored body', async () => {
    const comment = await createComment(reader, article);

    await deleteComment(reader, comment);

    const { rows } = await db.query('SELECT body FROM comments WHERE id = $1', [comment.id]);
    expect(rows).toEqual([{ body: null }]);
  });

  it.each([
    ['deleted', 'UPDATE users SET deleted_at = now(), email = NULL WHERE id = $1'],
    ['purged', 'DELETE FROM users WHERE id = $1'],
  ])('keeps the comments of a %s account, without its identity', async (_, sql) => {
    const { body } = await createComment(reader, article);

    await db.query(sql, [reader.id]);

    expect(await getThreads()).toMatchObject([{ comment: { body, author: null, userId: null } }]);
  });

  it("removes the comments on a purged account's content", async () => {
    const comment = await createComment(reader, article);
    const reply = await createReply(author, comment);

    await db.query('DELETE FROM users WHERE id = $1', [author.id]);

    const { rows } = await db.query('SELECT id FROM contents WHERE id IN ($1, $2)', [
      comment.id,
      reply.id,
    ]);
    expect(rows).toEqual([]);
  });
});

describe('likes', () => {
  it('counts each user once under concurrent repeated requests', async () => {
    const users = await createUsers(8);

    await Promise.all([...users, ...users].map((user) => likeContent(user, article)));

    expect(await getEngagement()).toMatchObject({ likeCount: 8 });
  });

  it('removes a like once', async () => {
    await likeContent(author, article);
    await likeContent(reader, article);

    await unlikeContent(reader, article);
    const response = await unlikeContent(reader, article);

    expect(response.body).toMatchObject({ isLiked: false, likeCount: 1 });
  });

  it('accepts a public list', async () => {
    const response = await likeContent(reader, await createContent(author, { type: 'list' }));

    expect(response.body).toMatchObject({ isLiked: true, likeCount: 1 });
  });

  it("answers 404 for another user's private list", async () => {
    await reader.api.put(`/contents/${author.watchlistId}/like`).expect(404);
  });

  it('answers 404 for a comment on hidden content', async () => {
    const comment = await createComment(author, article);
    await hideContent(article);

    await reader.api.put(`/contents/${comment.id}/like`).expect(404);
  });
});
