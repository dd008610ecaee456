import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { runInTransaction } from '../../src/db/transactions.ts';
import { savePushToken } from '../../src/features/notifications/settingsQueries.ts';
import { createComment, likeContent } from '../support/comments.ts';
import { createCommunity, createPost } from '../support/communities.ts';
import { createContent } from '../support/contents.ts';
import { sendWhileRowIsLocked } from '../support/locks.ts';
import { createStaffUser } from '../support/moderation.ts';
import { sendReview } from '../support/reviews.ts';
import { db } from '../support/testServer.ts';
import { createTitle, getTitle } from '../support/titles.ts';
import { createUsers } from '../support/users.ts';

let author;
let reader;

beforeEach(async () => {
  [author, reader] = await createUsers(2);
});

it("deletes a comment during the deletion of its liker's account", async () => {
  const parent = await createContent(author);
  // Account deletion locks liked contents in id order, so it takes this comment after its parent.
  const comment = await createComment(author, parent, { id: `ffffffff${randomUUID().slice(8)}` });
  await likeContent(reader, parent);
  await likeContent(reader, comment);
  const requests = [reader.api.delete('/me'), author.api.delete(`/comments/${comment.id}`)];

  expect(await sendWhileRowIsLocked('contents', parent.id, requests)).toEqual([204, 204]);
});

it.each([
  ['review', (title) => sendReview(reader, title, { ratingScore: 4 })],
  ['rating', (title) => reader.api.put(`/ratings/${title.id}`).send({ score: 4 })],
])('gives a %s that arrives during a merge to the kept title', async (name, sendRequest) => {
  const staff = await createStaffUser();
  const target = await createTitle();
  const { body: source } = await author.api
    .post('/titles')
    .send({ name: `Duplicate for a ${name}`, kind: 'movie' });

  await sendWhileRowIsLocked('titles', target.id, [
    staff.api.post(`/moderation/titles/${source.id}/merge`).send({ targetId: target.id }),
    sendRequest(source),
  ]);

  expect(await getTitle(target)).toMatchObject({ avgRating: 4, ratingCount: 1 });
});

it('answers 404 to a like on a post whose community is being deleted', async () => {
  const community = await createCommunity(author);
  const post = await createPost(author, community);
  const requests = [
    author.api.delete(`/communities/${community.id}`),
    reader.api.put(`/contents/${post.id}/like`),
  ];

  expect(await sendWhileRowIsLocked('posts', post.id, requests)).toEqual([204, 404]);
});

it.each([
  ['a profile edit', () => author.api.patch('/me').send({ bio: 'Still here' })],
  ['a block', () => author.api.put(`/users/${reader.id}/block`)],
])('refuses %s that waited for the deletion of the account', async (_name, sendWrite) => {
  const requests = [author.api.delete('/me'), sendWrite()];

  expect(await sendWhileRowIsLocked('users', author.id, requests)).toEqual([204, 401]);
});

it('ignores a push token whose session was revoked meanwhile', async () => {
  const { rows: sessions } = await db.query('SELECT id FROM sessions WHERE user_id = $1', [
    reader.id,
  ]);
  await reader.api.post('/auth/logout').expect(204);

  await savePushToken(db, sessions[0].id, { platform: 'ios', token: 'abc' });

  expect((await db.query('SELECT token FROM push_tokens')).rows).toEqual([]);
});

it('rejects a transaction that conflicts on every attempt', async () => {
  const insertion = runInTransaction(db, (transaction) =>
    transaction.query('INSERT INTO likes (content_id, user_id) VALUES ($1, $2)', [
      randomUUID(),
      reader.id,
    ]),
  );

  await expect(insertion).rejects.toThrow('likes_content_id_fkey');
});
