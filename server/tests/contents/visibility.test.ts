import { beforeEach, describe, expect, it } from 'vitest';

import {
  findVisibleContent,
  markContentDeleted,
  setContentPublic,
} from '../../src/features/contents/queries.ts';
import { blockUser, createContent, hideContent } from '../support/contents.ts';
import { db } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';

let author;
let viewer;
let content;

beforeEach(async () => {
  [author, viewer] = await createUsers(2);
  content = await createContent(author);
});

async function isVisibleTo(user) {
  return (await findVisibleContent(db, user?.id ?? null, content.id)) !== null;
}

it('shows public content to a visitor', async () => {
  expect(await isVisibleTo(null)).toBe(true);
});

describe.each([
  ['private', () => setContentPublic(db, content.id, false)],
  ['hidden', () => hideContent(content)],
])('%s content', (_name, restrictContent) => {
  beforeEach(restrictContent);

  it('is visible to its author', async () => {
    expect(await isVisibleTo(author)).toBe(true);
  });

  it('is invisible to other users and visitors', async () => {
    expect([await isVisibleTo(viewer), await isVisibleTo(null)]).toEqual([false, false]);
  });
});

it.each([
  ['it is deleted', () => markContentDeleted(db, content.id)],
  ['the viewer blocked its author', () => blockUser(viewer, author)],
  ['its author blocked the viewer', () => blockUser(author, viewer)],
  [
    'its author is suspended',
    () => db.query('UPDATE users SET suspended_at = now() WHERE id = $1', [author.id]),
  ],
  [
    'its author is deleted',
    () => db.query('UPDATE users SET deleted_at = now(), email = NULL WHERE id = $1', [author.id]),
  ],
])('hides content when %s', async (_name, arrangeState) => {
  await arrangeState();

  expect(await isVisibleTo(viewer)).toBe(false);
});

it("hides a deleted user's content from their own request in flight", async () => {
  await author.api.delete('/me').expect(204);

  expect(await isVisibleTo(author)).toBe(false);
});

it('shows staff the content of a user who blocked them', async () => {
  await db.query(`UPDATE users SET role = 'staff' WHERE id = $1`, [viewer.id]);

  await blockUser(author, viewer);

  expect(await isVisibleTo(viewer)).toBe(true);
});
