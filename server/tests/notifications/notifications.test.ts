import { beforeEach, describe, expect, it } from 'vitest';

import { deleteExpiredNotificationsJob } from '../../src/features/notifications/jobs.ts';
import {
  notifyCommunityPost,
  notifyFollow,
} from '../../src/features/notifications/notifyService.ts';
import {
  createComment,
  createReply,
  deleteComment,
  likeContent,
  unlikeContent,
} from '../support/comments.ts';
import { blockUser, createContent, hideContent } from '../support/contents.ts';
import { db, runPendingJobs, services } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';

let author;
let reader;
let otherReader;
let review;

beforeEach(async () => {
  [author, reader, otherReader] = await createUsers(3);
  review = await createContent(author, { type: 'review' });
});

async function getNotifications(user) {
  const response = await user.api.get('/notifications').expect(200);
  return response.body.items;
}

async function getUnreadCount(user) {
  const response = await user.api.get('/notifications/unread-count').expect(200);
  return response.body.unreadCount;
}

function markReadUntil(user, notification) {
  return user.api.post('/notifications/read').send({ until: notification.updatedAt }).expect(204);
}

async function markAllRead(user) {
  const [latest] = await getNotifications(user);
  await markReadUntil(user, latest);
}

describe('recipients', () => {
  it("sends none for the user's own actions", async () => {
    await likeContent(author, review);
    await createReply(author, await createComment(author, review));

    expect(await getNotifications(author)).toEqual([]);
  });

  it('does not repeat a notification when the user likes again', async () => {
    await likeContent(reader, review);
    await markAllRead(author);

    await unlikeContent(reader, review);
    await likeContent(reader, review);

    expect(await getNotifications(author)).toMatchObject([{ isRead: true }]);
  });

  it('notifies the author of the reply that was answered', async () => {
    const reply = await createReply(otherReader, await createComment(reader, review));

    await createReply(reader, reply, { body: 'Exactly.' });

    expect(await getNotifications(otherReader)).toMatchObject([
      { type: 'reply', excerpt: 'Exactly.' },
    ]);
  });

  it("notifies the parent's author once of a reply to their own comment", async () => {
    await createReply(reader, await createComment(author, review));

    expect(await getNotifications(author)).toMatchObject([{ type: 'reply' }]);
  });

  it('skips only the types that the recipient disabled', async () => {
    await author.api.patch('/me/notification-preferences').send({ like: false }).expect(200);

    await likeContent(reader, review);
    await createComment(reader, review);

    expect(await getNotifications(author)).toMatchObject([{ type: 'comment' }]);
  });
});

describe('links', () => {
  it.each(['review', 'article', 'video', 'list', 'post'])('opens a liked %s', async (type) => {
    const content = await createContent(author, { type });

    await likeContent(reader, content);

    expect(await getNotifications(author)).toMatchObject([
      { contentType: type, path: `/${type}s/${content.id}` },
    ]);
  });

  it.each([
    ['review', '/reviews'],
    ['post', '/posts'],
    ['article', '/comments'],
    ['video', '/comments'],
  ])('opens the comments of a %s under %s', async (type, expectedPrefix) => {
    const content = await createContent(author, { type });

    await createComment(reader, content);

    expect(await getNotifications(author)).toMatchObject([
      { contentType: type, path: `${expectedPrefix}/${content.id}` },
    ]);
  });

  async function followAuthor(follower) {
    await db.query('INSERT INTO follows (follower_id, followee_id) VALUES ($1, $2)', [
      follower.id,
      author.id,
    ]);
    await notifyFollow(db, { followerId: follower.id, followeeId: author.id });
  }

  it("opens a new follower's profile", async () => {
    await followAuthor(reader);

    expect(await getNotifications(author)).toMatchObject([{ path: `/users/${reader.id}` }]);
  });

  it('opens the list of followers for several new ones', async () => {
    await followAuthor(reader);
    await followAuthor(otherReader);

    expect(await getNotifications(author)).toMatchObject([
      { path: `/users/${author.id}/followers` },
    ]);
  });
});

describe('grouping', () => {
  it('groups unread events on one content, latest actor first', async () => {
    for (const user of [reader, otherReader, reader]) await createComment(user, review);

    expect(await getNotifications(author)).toMatchObject([
      { actor: { id: reader.id }, previousActor: { id: otherReader.id }, actorCount: 2 },
    ]);
  });

  it('starts a new group after the previous one is read', async () => {
    await likeContent(reader, review);
    await markAllRead(author);

    await likeContent(otherReader, review);

    expect(await getNotifications(author)).toMatchObject([{ isRead: false }, { isRead: true }]);
  });

  it('leaves unread an event that arrived after the list was loaded', async () => {
    await likeContent(reader, review);
    const [loadedNotification] = await getNotifications(author);
    await likeContent(otherReader, review);

    await markReadUntil(author, loadedNotification);

    expect(await getUnreadCount(author)).toBe(1);
  });

  it('continues from a cursor', async () => {
    await likeContent(reader, review);
    await createComment(reader, review);

    const firstPage = await author.api.get('/notifications').query({ limit: 1 });
    const secondPage = await author.api
      .get('/notifications')
      .query({ cursor: firstPage.body.nextCursor });

    expect(secondPage.body).toMatchObject({ items: [{ type: 'like' }], nextCursor: null });
  });
});

describe('withdrawn events', () => {
  it('omits a like that was removed', async () => {
    await likeContent(reader, review);

    await unlikeContent(reader, review);

    expect(await getNotifications(author)).toEqual([]);
  });

  describe.each([
    ['is deleted', (reply) => deleteComment(otherReader, reply)],
    ['is hidden', hideContent],
    ['has a hidden parent', () => hideContent(review)],
    ['has a blocked author', () => blockUser(reader, otherReader)],
  ])('a reply that %s', (_, withdrawReply) => {
    beforeEach(async () => {
      await withdrawReply(await createReply(otherReader, await createComment(reader, review)));
    });

    it('is not listed', async () => {
      expect(await getNotifications(reader)).toEqual([]);
    });

    it('is not counted as unread', async () => {
      expect(await getUnreadCount(reader)).toBe(0);
    });
  });
});

describe('community posts', () => {
  let community;

  beforeEach(async () => {
    const { rows } = await db.query(
      "INSERT INTO communities (owner_id, name, language) VALUES ($1, $2, 'en-US') RETURNING id, name",
      [author.id, `Club ${author.handle}`],
    );
    [community] = rows;
  });

  async function publishPost() {
    const post = await createContent(author, { type: 'post', communityId: community.id });
    await notifyCommunityPost(db, post, [author.id, reader.id]);
    return post;
  }

  it('links a single post to that post', async () => {
    const post = await publishPost();

    await runPendingJobs();

    expect(await getNotifications(reader)).toMatchObject([
      { type: 'communityPost', subjectName: community.name, path: `/posts/${post.id}` },
    ]);
  });

  it('links several posts to their community', async () => {
    await publishPost();
    await publishPost();

    await runPendingJobs();

    expect(await getNotifications(reader)).toMatchObject([
      { path: `/communities/${community.id}` },
    ]);
  });
});

it.each([
  [179, 1],
  [181, 0],
])('keeps, at ageDays=%i, notificationCount=%i', async (ageDays, expectedCount) => {
  await likeContent(reader, review);
  await db.query(
    'UPDATE notifications SET updated_at = now() - make_interval(days => $2) WHERE recipient_id = $1',
    [author.id, ageDays],
  );

  await deleteExpiredNotificationsJob.runJob(services, {});

  expect(await getNotifications(author)).toHaveLength(expectedCount);
});
