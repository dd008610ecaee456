import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { endSession, type CurrentUser } from '@/lib/auth/session';
import { isMutationOfKind } from '@/lib/offline/mutationDefinition';
import { removeMutations } from '@/lib/offline/mutationQueue';
import { MAX_RETRY_DELAY_MS } from '@/lib/offline/syncLoop';
import { createCurrentUser } from '@/tests/support/factories';
import { createErrorResponse, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';

import {
  advanceTime,
  enqueueScore,
  findStorageKeys,
  getFailureCodes,
  getPendingCount,
  getSentScores,
  launchSignedInApp,
  restartApp,
  SCORE_ROUTE,
  scoreMutation,
  signIn,
  stopApp,
} from './appProcess';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

let user: CurrentUser;

async function restartOnline() {
  stopApp();
  onlineManager.setOnline(true);
  await restartApp();
}

beforeEach(async () => {
  user = await launchSignedInApp();
  mockApiRoute(SCORE_ROUTE, ({ body }) => ({ ...body }));
});
afterEach(stopApp);

describe('storage', () => {
  it('keeps the order of more than ten edits across a restart', async () => {
    const scores = [1, 2, 3, 4, 5, 0.5, 1.5, 2.5, 3.5, 4.5, 1, 2];
    onlineManager.setOnline(false);
    for (const [index, score] of scores.entries()) await enqueueScore(score, `title-${index}`);

    await restartOnline();

    expect(getSentScores()).toEqual(scores);
  });

  it('queues a new edit behind the restored ones', async () => {
    onlineManager.setOnline(false);
    await enqueueScore(1);
    await restartApp();
    await enqueueScore(2);

    await restartOnline();

    expect(getSentScores()).toEqual([1, 2]);
  });

  it('neither shows nor sends an edit that could not be stored', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

    await expect(enqueueScore(4)).rejects.toThrow('disk full');

    expect(getPendingCount()).toBe(0);
    expect(getSentScores()).toEqual([]);
  });

  it('keeps a failed edit and its reason across a restart', async () => {
    mockApiRoute(SCORE_ROUTE, createErrorResponse(403, 'forbidden'));
    await enqueueScore(4);

    await restartApp();

    expect(getFailureCodes()).toEqual(['forbidden']);
  });

  it('never sends removed edits', async () => {
    onlineManager.setOnline(false);
    await enqueueScore(1, 'roma');
    await enqueueScore(2, 'coco');

    await removeMutations(
      (mutation) =>
        isMutationOfKind(mutation, scoreMutation) && mutation.payload.titleId === 'roma',
    );
    await restartOnline();

    expect(getSentScores()).toEqual([2]);
  });
});

describe('coalescing', () => {
  it('replaces a never-attempted last entry for the same fields', async () => {
    onlineManager.setOnline(false);
    await enqueueScore(1);
    await enqueueScore(2);

    await restartOnline();

    expect(getSentScores()).toEqual([2]);
  });

  it('keeps an entry that is not the last', async () => {
    onlineManager.setOnline(false);

    await enqueueScore(1, 'roma');
    await enqueueScore(2, 'coco');
    await enqueueScore(3, 'roma');

    expect(getPendingCount()).toBe(3);
  });

  it('keeps an entry that was attempted', async () => {
    mockApiRoute(SCORE_ROUTE, throwNetworkError);

    await enqueueScore(1);
    await enqueueScore(2);

    expect(getPendingCount()).toBe(2);
  });
});

describe('after a 401 on the second of three edits', () => {
  beforeEach(async () => {
    onlineManager.setOnline(false);
    for (const score of [1, 2, 3]) await enqueueScore(score, `title-${score}`);
    mockApiRoute(SCORE_ROUTE, ({ body }) =>
      body?.score === 1 ? body : createErrorResponse(401, 'unauthenticated'),
    );
    await restartOnline();
    mockApiRoute(SCORE_ROUTE, ({ body }) => ({ ...body }));
  });

  it('pauses the queue', async () => {
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(getSentScores()).toEqual([1, 2]);
  });

  it('resumes at the refused edit when the same user signs in', async () => {
    await signIn(user);

    expect(getSentScores()).toEqual([1, 2, 2, 3]);
  });

  it('neither shows nor sends the edits under another account', async () => {
    await signIn(createCurrentUser());
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(getPendingCount()).toBe(0);
    expect(getSentScores()).toEqual([1, 2]);
  });

  it('resumes when the user returns after another account', async () => {
    await signIn(createCurrentUser());
    await endSession();

    await signIn(user);

    expect(getSentScores()).toEqual([1, 2, 2, 3]);
  });
});

it("deletes the user's queue and cache on sign-out", async () => {
  await enqueueScore(1);
  onlineManager.setOnline(false);
  await enqueueScore(2);

  await endSession();

  expect(await findStorageKeys(user.id)).toEqual([]);
});
