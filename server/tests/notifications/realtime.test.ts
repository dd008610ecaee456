import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createServer } from '../../src/createServer.ts';
import { revokeUserSessions } from '../../src/features/auth/sessionQueries.ts';
import { createSession } from '../../src/features/auth/sessionService.ts';
import { setContentPublic } from '../../src/features/contents/queries.ts';
import { publishRealtimeEvent } from '../../src/features/realtime/queries.ts';
import { createComment, likeContent } from '../support/comments.ts';
import { blockUser, createContent, hideContent } from '../support/contents.ts';
import { connectSocket, waitForEvent } from '../support/sockets.ts';
import { db, services } from '../support/testServer.ts';
import { createUsers } from '../support/users.ts';

let author;
let reader;
let viewer;
let review;

beforeEach(async () => {
  [author, reader, viewer] = await createUsers(3);
  review = await createContent(author, { type: 'review' });
});

function subscribeToComments(socket, contents) {
  return socket.emitWithAck('comment:subscribe', { contentIds: contents.map(({ id }) => id) });
}

describe('comment:new', () => {
  let socket;
  let firstEvent;

  beforeEach(async () => {
    socket = await connectSocket(viewer);
    await subscribeToComments(socket, [review]);
    firstEvent = waitForEvent(socket, 'comment:new');
  });

  it('reaches a subscriber', async () => {
    const comment = await createComment(reader, review);

    expect(await firstEvent).toEqual(comment);
  });

  it("omits a blocked user's comment", async () => {
    await blockUser(viewer, reader);

    await createComment(reader, review);
    const visibleComment = await createComment(author, review);

    expect(await firstEvent).toEqual(visibleComment);
  });

  it.each([
    ['private', (content) => setContentPublic(db, content.id, false)],
    ['hidden', hideContent],
  ])('omits a comment on %s content', async (_, withdrawContent) => {
    const article = await createContent(author);
    const { id: commentId } = await createComment(reader, article);
    await withdrawContent(article);
    await subscribeToComments(socket, [article, review]);

    await publishRealtimeEvent(db, { type: 'commentCreated', commentId, parentId: article.id });
    const visibleComment = await createComment(reader, review);

    expect(await firstEvent).toEqual(visibleComment);
  });

  it('stops for content that a new subscription leaves out', async () => {
    const article = await createContent(author);
    await subscribeToComments(socket, [article]);

    await createComment(reader, review);
    const subscribedComment = await createComment(reader, article);

    expect(await firstEvent).toEqual(subscribedComment);
  });

  it('refuses a malformed subscription', async () => {
    expect(await socket.emitWithAck('comment:subscribe', { contentIds: 7 })).toBe(false);
  });
});

describe('notification:new', () => {
  it('reaches a recipient who is connected to another server', async () => {
    const otherServer = await createServer(services, { port: 0 });
    onTestFinished(otherServer.close);
    const socket = await connectSocket(author, `http://127.0.0.1:${otherServer.port}`);
    const firstEvent = waitForEvent(socket, 'notification:new');

    await likeContent(reader, review);

    expect(await firstEvent).toMatchObject({ type: 'like', actor: { id: reader.id } });
  });

  it("omits another user's notification", async () => {
    const article = await createContent(viewer);
    const firstEvent = waitForEvent(await connectSocket(viewer), 'notification:new');

    await likeContent(reader, review);
    await likeContent(reader, article);

    expect(await firstEvent).toMatchObject({ path: `/articles/${article.id}` });
  });
});

describe('connections', () => {
  it.each([undefined, 'unknown', { nested: true }])('refuses token=%j', async (token) => {
    await expect(connectSocket({ token })).rejects.toThrow('unauthenticated');
  });

  it('closes only the sockets of the session that logs out', async () => {
    const otherSocket = await connectSocket({ token: await createSession(db, author.id) });
    const disconnection = waitForEvent(await connectSocket(author), 'disconnect');

    await author.api.post('/auth/logout').expect(204);
    await disconnection;

    expect(await subscribeToComments(otherSocket, [])).toBe(true);
  });

  it("closes every socket when a user's sessions are revoked", async () => {
    const sockets = [
      await connectSocket(author),
      await connectSocket({ token: await createSession(db, author.id) }),
    ];
    const reasons = Promise.all(sockets.map((socket) => waitForEvent(socket, 'disconnect')));

    await revokeUserSessions(db, author.id);

    expect(await reasons).toEqual(['io server disconnect', 'io server disconnect']);
  });

  it('resumes delivery after losing the database connection', async () => {
    vi.spyOn(services.logger, 'warn').mockReturnValue();
    const socket = await connectSocket(author);
    const firstEvent = waitForEvent(socket, 'notification:new');

    await db.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND query = 'LISTEN realtime_events'`,
    );
    await waitForEvent(socket, 'connect');
    await likeContent(reader, review);

    expect(await firstEvent).toMatchObject({ type: 'like' });
  });
});
