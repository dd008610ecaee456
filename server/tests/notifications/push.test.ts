import { randomBytes } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createPushSenders } from '../../src/adapters/pushSenders.ts';
import { revokeUserSessions } from '../../src/features/auth/sessionQueries.ts';
import { createComment, deleteComment, likeContent } from '../support/comments.ts';
import { createContent } from '../support/contents.ts';
import { createFcmError, startApnsMock, startFcmMock } from '../support/pushServers.ts';
import { db, mediaDirectory, runPendingJobs, services } from '../support/testServer.ts';
import { createUser } from '../support/users.ts';

const MESSAGE = { title: 'Title', body: 'Body', path: '/', collapseKey: 'key', badgeCount: 1 };

const mocks = {
  ios: await startApnsMock(mediaDirectory),
  android: await startFcmMock(mediaDirectory),
};
services.pushSenders = await createPushSenders({
  ...mocks.ios.environment,
  ...mocks.android.environment,
});

afterAll(() => {
  mocks.ios.close();
  mocks.android.close();
});

function generateToken() {
  return randomBytes(32).toString('hex');
}

/** Creates a review whose author has a registered device, and a reader named Ana. */
async function createReviewWithDevice(platform, locale = 'en-US') {
  const author = await createUser({ locale });
  const token = generateToken();
  await author.api.put('/me/push-token').send({ platform, token }).expect(204);
  const review = await createContent(author, { type: 'review' });
  return { author, token, review, reader: await createUser({ displayName: 'Ana' }) };
}

describe('delivery', () => {
  it("sends to APNs in the recipient's language", async () => {
    const { token, review, reader } = await createReviewWithDevice('ios', 'pt-BR');

    await createComment(reader, review, { body: 'Que final!' });
    await runPendingJobs();

    const alert = { title: 'Ana comentou em sua resenha', body: 'Que final!' };
    expect(mocks.ios.getDeliveries(token)).toMatchObject([
      { payload: { aps: { alert, badge: 1 }, body: { path: `/reviews/${review.id}` } } },
    ]);
  });

  it("sends to FCM in the recipient's language", async () => {
    const { token, review, reader } = await createReviewWithDevice('android', 'es-419');

    await likeContent(reader, review);
    await runPendingJobs();

    const notification = { title: 'A Ana le gustó tu reseña' };
    expect(mocks.android.getDeliveries(token)).toMatchObject([
      { payload: { notification, data: { path: `/reviews/${review.id}` } } },
    ]);
  });

  it.each(['ios', 'android'])(
    'fits the longest comment into a payload for %s',
    async (platform) => {
      const { token, review, reader } = await createReviewWithDevice(platform);

      await createComment(reader, review, { body: '🎬'.repeat(1000) });
      await runPendingJobs();

      expect(mocks[platform].getDeliveries(token)).toHaveLength(1);
    },
  );

  it.each([
    ['the comment is deleted', ({ reader, comment }) => deleteComment(reader, comment)],
    ['the recipient logs out', ({ author }) => author.api.post('/auth/logout')],
    ["the recipient's sessions are revoked", ({ author }) => revokeUserSessions(db, author.id)],
    [
      'the recipient reads it',
      ({ author }) =>
        author.api.post('/notifications/read').send({ until: '2100-01-01T00:00:00Z' }),
    ],
    [
      'another user registers the device',
      ({ reader, token }) => reader.api.put('/me/push-token').send({ platform: 'ios', token }),
    ],
  ])('sends nothing after %s', async (_, applyChange) => {
    const context = await createReviewWithDevice('ios');
    const comment = await createComment(context.reader, context.review);

    await applyChange({ ...context, comment });
    await runPendingJobs();

    expect(mocks.ios.getDeliveries(context.token)).toEqual([]);
  });
});

describe('device tokens', () => {
  it.each([
    ['ios', [410, { reason: 'Unregistered', timestamp: 1 }]],
    ['ios', [400, { reason: 'BadDeviceToken' }]],
    ['android', createFcmError(404, 'NOT_FOUND', 'UNREGISTERED')],
    [
      'android',
      createFcmError(
        400,
        'INVALID_ARGUMENT',
        'INVALID_ARGUMENT',
        'The registration token is not a valid FCM registration token',
      ),
    ],
  ])(
    'drops a token that the %s service reports as invalid (case %#)',
    async (platform, failure) => {
      const { token, review, reader } = await createReviewWithDevice(platform);
      mocks[platform].failures.set(token, failure);

      await likeContent(reader, review);
      await runPendingJobs();

      const { rows } = await db.query('SELECT FROM push_tokens WHERE token = $1', [token]);
      expect(rows).toEqual([]);
    },
  );

  it('refuses a token with a slash', async () => {
    const user = await createUser();

    await user.api.put('/me/push-token').send({ platform: 'ios', token: 'ab/cd' }).expect(400);
  });
});

describe('senders', () => {
  it.each([
    ['ios', [503, { reason: 'ServiceUnavailable' }]],
    ['android', createFcmError(503, 'UNAVAILABLE', 'UNAVAILABLE')],
    ['android', createFcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT')],
  ])(
    'rejects when the %s service fails for another reason (case %#)',
    async (platform, failure) => {
      const token = generateToken();
      mocks[platform].failures.set(token, failure);

      await expect(services.pushSenders[platform].sendPush(token, MESSAGE)).rejects.toThrow(
        `status=${failure[0]}`,
      );
    },
  );

  it.each(['ios', 'android'])('reuses its %s credentials between messages', async (platform) => {
    const token = generateToken();

    await services.pushSenders[platform].sendPush(token, MESSAGE);
    await services.pushSenders[platform].sendPush(token, MESSAGE);

    const [first, second] = mocks[platform].getDeliveries(token);
    expect(second.authorization).toBe(first.authorization);
  });

  it('has no sender without credentials', async () => {
    expect(await createPushSenders({})).toEqual({});
  });

  it('names the variable that incomplete credentials lack', async () => {
    await expect(createPushSenders({ APNS_URL: mocks.ios.url })).rejects.toThrow('APNS_KEY_FILE');
  });
});
