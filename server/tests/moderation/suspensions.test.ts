import { randomUUID } from 'node:crypto';

import { beforeEach, expect, it } from 'vitest';

import { createComment, sendComment } from '../support/comments.ts';
import { hideContent } from '../support/contents.ts';
import { sendWhileRowIsLocked } from '../support/locks.ts';
import { createStaffUser, sendSuspension, sendUndo } from '../support/moderation.ts';
import { getReview, publishReview } from '../support/reviews.ts';
import { db, visitor } from '../support/testServer.ts';
import { createTitle } from '../support/titles.ts';
import { createUser, createUsers, signIn } from '../support/users.ts';

let staff;
let author;
let commenter;
let review;

beforeEach(async () => {
  staff = await createStaffUser();
  [author, commenter] = await createUsers(2);
  review = await publishReview(author, await createTitle());
});

it("hides the user's content", async () => {
  await sendSuspension(staff, author).expect(200);

  await visitor.get(`/reviews/${review.id}`).expect(404);
});

it("removes the user's comments from counts", async () => {
  await createComment(commenter, review);

  await sendSuspension(staff, commenter).expect(200);

  expect((await getReview(visitor, review)).commentCount).toBe(0);
});

it('counts the comments again on undo, except those hidden meanwhile', async () => {
  await createComment(commenter, review);
  const comment = await createComment(commenter, review);
  const { body: decision } = await sendSuspension(staff, commenter).expect(200);
  await hideContent(comment);

  await sendUndo(staff, decision).expect(200);

  expect((await getReview(visitor, review)).commentCount).toBe(1);
});

it('does not deadlock with the deletion of the account', async () => {
  const requests = [author.api.delete('/me'), sendSuspension(staff, author)];

  expect(await sendWhileRowIsLocked('users', author.id, requests)).toEqual([204, 404]);
});

it('refuses a write that waited for the suspension', async () => {
  const requests = [sendSuspension(staff, commenter), sendComment(commenter, review)];

  expect(await sendWhileRowIsLocked('users', commenter.id, requests)).toEqual([200, 401]);
});

it('revokes sessions permanently', async () => {
  const { body: decision } = await sendSuspension(staff, author).expect(200);
  await sendUndo(staff, decision).expect(200);

  await author.api.get('/me').expect(401);
});

it('allows signing in again once it is undone', async () => {
  const { body: decision } = await sendSuspension(staff, author).expect(200);

  await sendUndo(staff, decision).expect(200);

  expect((await signIn(author.email)).user.id).toBe(author.id);
});

it('refuses a staff account', async () => {
  await sendSuspension(staff, staff).expect(403);
});

it('refuses an unknown user', async () => {
  await sendSuspension(staff, { id: randomUUID() }).expect(404);
});

it('leaves no id of a purged user', async () => {
  const user = await createUser();
  await sendSuspension(staff, user).expect(200);

  await db.query('DELETE FROM users WHERE id = $1', [user.id]);

  const { rowCount } = await db.query('SELECT FROM moderation_cases WHERE target_id = $1', [
    user.id,
  ]);
  expect(rowCount).toBe(0);
});
