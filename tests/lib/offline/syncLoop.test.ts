import { focusManager, onlineManager } from '@tanstack/react-query';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/fetchWithTimeout';
import { queryClient } from '@/lib/api/queryClient';
import { MAX_SERVER_ERROR_COUNT } from '@/lib/offline/sendMutation';
import { getRetryDelayMs, MAX_RETRY_DELAY_MS } from '@/lib/offline/syncLoop';
import {
  createErrorResponse,
  mockApiRoute,
  stallRequest,
  throwNetworkError,
} from '@/tests/support/fakeApi';

import {
  advanceTime,
  enqueueScore,
  getFailureCodes,
  getPendingCount,
  getSentHeaderValues,
  getSentScores,
  launchSignedInApp,
  restartApp,
  SCORE_QUERY_KEY,
  SCORE_ROUTE,
  stopApp,
} from './appProcess';

function acceptScores() {
  mockApiRoute(SCORE_ROUTE, ({ body }) => ({ ...body }));
}

beforeEach(async () => {
  await launchSignedInApp();
  acceptScores();
});
afterEach(stopApp);

it('sends offline edits in order on reconnect', async () => {
  onlineManager.setOnline(false);
  await enqueueScore(1, 'roma');
  await enqueueScore(2, 'coco');

  onlineManager.setOnline(true);
  await advanceTime(0);

  expect(getSentScores()).toEqual([1, 2]);
});

it('sends the age of an edit', async () => {
  onlineManager.setOnline(false);
  await enqueueScore(4);
  await advanceTime(90_000);

  onlineManager.setOnline(true);
  await advanceTime(0);

  expect(getSentHeaderValues('Edit-Age-Ms')).toEqual(['90000']);
});

it('repeats the idempotency key after a response is lost', async () => {
  mockApiRoute(SCORE_ROUTE, stallRequest);
  await enqueueScore(4);
  acceptScores();

  await advanceTime(REQUEST_TIMEOUT_MS + MAX_RETRY_DELAY_MS);

  const [firstKey, ...laterKeys] = getSentHeaderValues('Idempotency-Key');
  expect(laterKeys).toEqual([firstKey]);
  expect(getPendingCount()).toBe(0);
});

it('repeats a request that was in flight when the app was killed', async () => {
  mockApiRoute(SCORE_ROUTE, stallRequest);
  await enqueueScore(4);
  acceptScores();

  await restartApp();

  const [firstKey, ...laterKeys] = getSentHeaderValues('Idempotency-Key');
  expect(laterKeys).toEqual([firstKey]);
});

it('has persisted the result by the time an edit leaves the queue', async () => {
  await enqueueScore(4);

  await restartApp();

  expect(getSentScores()).toEqual([4]);
  expect(queryClient.getQueryData(SCORE_QUERY_KEY)).toEqual({ score: 4 });
});

it('ignores a read that started before an edit was committed', async () => {
  queryClient.setQueryData(SCORE_QUERY_KEY, { score: 1 });
  void queryClient.prefetchQuery({
    queryKey: SCORE_QUERY_KEY,
    queryFn: () => new Promise((resolve) => setTimeout(() => resolve({ score: 1 }), 500)),
    staleTime: 0,
  });

  await enqueueScore(4);
  await advanceTime(500);

  expect(queryClient.getQueryData(SCORE_QUERY_KEY)).toEqual({ score: 4 });
});

it('retries at once when the app returns to the foreground', async () => {
  mockApiRoute(SCORE_ROUTE, throwNetworkError);
  await enqueueScore(4);
  acceptScores();

  focusManager.onFocus();
  await advanceTime(0);

  expect(getPendingCount()).toBe(0);
});

it.each([408, 429, 502, 503])(
  'keeps an edit pending through repeated %i responses',
  async (status) => {
    mockApiRoute(SCORE_ROUTE, createErrorResponse(status, 'unavailable'));

    await enqueueScore(4);
    await advanceTime(MAX_RETRY_DELAY_MS * MAX_SERVER_ERROR_COUNT);

    expect(getPendingCount()).toBe(1);
  },
);

it('waits for Retry-After before the next attempt', async () => {
  mockApiRoute(SCORE_ROUTE, Response.json({}, { status: 429, headers: { 'Retry-After': '30' } }));

  await enqueueScore(4);
  await advanceTime(29_000);

  expect(getSentScores()).toEqual([4]);
});

it.each([
  { status: 404, expectedCode: 'not_found', expectedScores: [1, 2] },
  { status: 500, expectedCode: 'retry_limit_reached', expectedScores: [1, 1, 1, 1, 1, 2] },
])(
  'fails an edit on $status and sends the next one',
  async ({ status, expectedCode, expectedScores }) => {
    mockApiRoute(SCORE_ROUTE, ({ body }) =>
      body?.score === 1 ? createErrorResponse(status, 'not_found') : { ...body },
    );

    await enqueueScore(1, 'roma');
    await enqueueScore(2, 'coco');
    await advanceTime(MAX_RETRY_DELAY_MS);

    expect(getSentScores()).toEqual(expectedScores);
    expect(getFailureCodes()).toEqual([expectedCode]);
  },
);

it('keeps a losing write as failed', async () => {
  mockApiRoute(SCORE_ROUTE, { score: 5 });

  await enqueueScore(4);

  expect(getFailureCodes()).toEqual(['edit_superseded']);
});

it.each([
  { attemptCount: 1, minMs: 1_000, maxMs: 2_000 },
  { attemptCount: 3, minMs: 4_000, maxMs: 8_000 },
  { attemptCount: 2_000, minMs: 30_000, maxMs: 60_000 },
])('delays retry $attemptCount by $minMs to $maxMs ms', ({ attemptCount, minMs, maxMs }) => {
  const delayMs = getRetryDelayMs(attemptCount);

  expect(delayMs).toBeGreaterThanOrEqual(minMs);
  expect(delayMs).toBeLessThanOrEqual(maxMs);
});
