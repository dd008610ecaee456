import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver, type QueryMeta } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/queryClient';
import {
  flushPersistedCache,
  MAX_CACHE_BYTES,
  MAX_VALUE_BYTES,
} from '@/lib/offline/persistedCache';
import { MAX_CHUNK_LENGTH } from '@/lib/offline/splitIntoChunks';
import { createCurrentUser } from '@/tests/support/factories';

import {
  advanceTime,
  findStorageKeys,
  launchSignedInApp,
  restartApp,
  signIn,
  stopApp,
} from './appProcess';

/** Three of these fit in the cache and a fourth does not. */
const LARGE_TEXT = 'x'.repeat(MAX_CACHE_BYTES / 4);

async function cacheQuery(name: string, data: unknown, meta?: QueryMeta) {
  await advanceTime(1);
  await queryClient.fetchQuery({
    queryKey: [name],
    queryFn: () => data,
    meta,
    staleTime: 0,
    structuralSharing: false,
  });
  await flushPersistedCache();
}

async function getRestoredQueryNames() {
  await restartApp();
  return queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey[0]);
}

function createItems(count: number) {
  return Array.from({ length: count }, (_, id) => ({ id }));
}

beforeEach(launchSignedInApp);
afterEach(stopApp);

it.each([0, 1, 500, 5_001])('restores a list of %i items', async (itemCount) => {
  await cacheQuery('list', createItems(itemCount));

  await restartApp();

  expect(queryClient.getQueryData(['list'])).toEqual(createItems(itemCount));
});

it('rewrites one chunk when an item is removed from a restored list of 5,000', async () => {
  await cacheQuery('list', createItems(5_000));
  await restartApp();
  const items = queryClient.getQueryData<{ id: number }[]>(['list']);
  jest.mocked(AsyncStorage.multiSet).mockClear();

  await cacheQuery(
    'list',
    items?.filter((item) => item.id !== 700),
  );

  const writes = jest.mocked(AsyncStorage.multiSet).mock.calls.flatMap(([entries]) => entries);
  const writtenChunks = writes.map(([, json]): unknown => JSON.parse(json)).filter(Array.isArray);
  expect(writtenChunks.map((chunk) => chunk.length)).toEqual([MAX_CHUNK_LENGTH - 1]);
});

it('does not fragment a list that grows one item at a time', async () => {
  let items = createItems(MAX_CHUNK_LENGTH);
  await cacheQuery('list', items);

  for (const item of createItems(50)) {
    items = [item, ...items];
    await cacheQuery('list', items);
  }

  expect(await findStorageKeys('["list"]:')).toHaveLength(2);
});

it('drops a list that lacks a chunk', async () => {
  await cacheQuery('list', createItems(1_000));
  await AsyncStorage.multiRemove(await findStorageKeys('["list"]:1'));

  expect(await getRestoredQueryNames()).toEqual([]);
});

it('evicts the least recently used query', async () => {
  for (const name of ['first', 'second', 'third']) await cacheQuery(name, LARGE_TEXT);
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['first'] }).subscribe(jest.fn());
  unsubscribe();

  await cacheQuery('fourth', LARGE_TEXT);

  expect(await getRestoredQueryNames()).toEqual(['first', 'third', 'fourth']);
});

it('evicts priority queries last', async () => {
  await cacheQuery('ownList', LARGE_TEXT, { persistence: 'priority' });
  await restartApp();

  for (const name of ['second', 'third', 'fourth']) await cacheQuery(name, LARGE_TEXT);

  expect(await getRestoredQueryNames()).toEqual(['ownList', 'third', 'fourth']);
});

it('does not store a value whose UTF-8 size Android cannot read back', async () => {
  await cacheQuery('article', 'é'.repeat(MAX_VALUE_BYTES / 2));

  expect(await getRestoredQueryNames()).toEqual([]);
});

it('does not store a transient query', async () => {
  await cacheQuery('search', ['Roma'], { persistence: 'none' });

  expect(await getRestoredQueryNames()).toEqual([]);
});

it('shows no cached data to another account', async () => {
  await cacheQuery('list', createItems(1));

  await signIn(createCurrentUser());

  expect(queryClient.getQueryData(['list'])).toBeUndefined();
  expect(await getRestoredQueryNames()).toEqual([]);
});

it('deletes entries of another format version', async () => {
  await AsyncStorage.setItem('platea:cache:v0:visitor:["list"]', '{}');

  await restartApp();

  expect(await findStorageKeys(':v0:')).toEqual([]);
});
