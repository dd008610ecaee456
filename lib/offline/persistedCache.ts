import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Query } from '@tanstack/react-query';

import { queryClient } from '@/lib/api/queryClient';

import {
  countBytes,
  deserializeQuery,
  getStorageKeys,
  serializeQuery,
  sumByteCounts,
  type CacheEntry,
} from './cacheEntry';
import { createMutex } from './createMutex';
import { getKeysByPrefix, readEntriesByPrefix, removeEntries } from './storage';

/** Android's AsyncStorage holds 6 MB; the remainder is reserved for the mutation queue. */
export const MAX_CACHE_BYTES = 4_000_000;
/** Android writes a value over about 2 MB but cannot read it back. */
export const MAX_VALUE_BYTES = 1_500_000;
const WRITE_DELAY_MS = 300;
const CACHE_KEY_PREFIX = 'platea:cache:';
const FORMAT_VERSION = 'v1';

const queryCache = queryClient.getQueryCache();
const runExclusively = createMutex();
const entriesByStorageKey = new Map<string, CacheEntry>();
const dirtyQueryHashes = new Set<string>();
let userKeyPrefix = getUserKeyPrefix(null);

function getUserKeyPrefix(userId: string | null): string {
  return `${CACHE_KEY_PREFIX}${FORMAT_VERSION}:${userId ?? 'visitor'}:`;
}

/** Restores the queries of `userId`, and deletes those of other users and format versions. */
export function loadPersistedCache(userId: string | null): Promise<void> {
  return runExclusively(async () => {
    userKeyPrefix = getUserKeyPrefix(userId);
    entriesByStorageKey.clear();

    const storedValues = await readEntriesByPrefix(userKeyPrefix);
    for (const storageKey of storedValues.keys()) {
      const restored = deserializeQuery(storageKey, storedValues);
      if (!restored) continue;

      const { entry, data, updatedAt } = restored;
      entriesByStorageKey.set(storageKey, entry);
      queryClient.setQueryData(entry.queryKey, data, { updatedAt });
    }
    // Restored data may be in another language or older than an edit made on another device.
    await queryClient.invalidateQueries({ refetchType: 'none' });

    const usedKeys = new Set([...entriesByStorageKey.values()].flatMap(getStorageKeys));
    const cacheKeys = await getKeysByPrefix(CACHE_KEY_PREFIX);
    await removeEntries(cacheKeys.filter((key) => !usedKeys.has(key)));
  });
}

/** Returns the entries to evict: least recently used first, and priority entries last. */
function selectEvictedEntries(entries: CacheEntry[]): CacheEntry[] {
  const evictionOrder = [...entries].sort(
    (first, second) =>
      Number(first.isPriority) - Number(second.isPriority) || first.lastUsedAt - second.lastUsedAt,
  );
  const evictedEntries: CacheEntry[] = [];
  let excessByteCount = sumByteCounts(entries) - MAX_CACHE_BYTES;
  for (const entry of evictionOrder) {
    if (excessByteCount <= 0) break;
    evictedEntries.push(entry);
    excessByteCount -= entry.byteCount;
  }
  return evictedEntries;
}

async function evictEntry(storageKey: string): Promise<void> {
  const entry = entriesByStorageKey.get(storageKey);
  if (!entry) return;

  entriesByStorageKey.delete(storageKey);
  await removeEntries(getStorageKeys(entry));
  // Queries never expire from memory, so eviction also bounds the memory that they use.
  const query = queryCache.find({ queryKey: entry.queryKey });
  if (query?.getObserversCount() === 0) queryCache.remove(query);
}

/** Deletes the data of the matching queries from memory and storage. Mounted ones load again. */
export function discardQueries(predicate: (query: Query) => boolean): Promise<void> {
  const queries = queryCache.findAll({ predicate });
  void queryClient.resetQueries({ predicate: (query) => queries.includes(query) });
  return runExclusively(async () => {
    for (const { queryHash } of queries) await evictEntry(userKeyPrefix + queryHash);
  });
}

async function writeQuery(storageKey: string, query: Query): Promise<void> {
  const previousEntry = entriesByStorageKey.get(storageKey);
  const { entry, writes } = serializeQuery(storageKey, query, previousEntry);
  if ([...writes.values()].some((json) => countBytes(json) > MAX_VALUE_BYTES)) {
    await evictEntry(storageKey);
    return;
  }

  const otherEntries = [...entriesByStorageKey.values()].filter((other) => other !== previousEntry);
  const evictedEntries = selectEvictedEntries([...otherEntries, entry]);
  for (const evictedEntry of evictedEntries) await evictEntry(evictedEntry.storageKey);
  if (evictedEntries.includes(entry)) return;

  await AsyncStorage.multiSet([...writes]);
  entriesByStorageKey.set(storageKey, entry);
  const currentKeys = getStorageKeys(entry);
  const previousKeys = previousEntry ? getStorageKeys(previousEntry) : [];
  await removeEntries(previousKeys.filter((key) => !currentKeys.includes(key)));
}

/** Writes every query that changed since the last flush. */
export function flushPersistedCache(): Promise<void> {
  return runExclusively(async () => {
    for (const queryHash of dirtyQueryHashes) {
      dirtyQueryHashes.delete(queryHash);
      const query = queryCache.get(queryHash);
      if (query?.state.data === undefined || query.meta?.persistence === 'none') continue;

      const storageKey = userKeyPrefix + queryHash;
      try {
        await writeQuery(storageKey, query);
      } catch (error) {
        // The stored copy is outdated, and the server can supply the data again.
        console.warn(`failed to persist queryHash=${queryHash}`, error);
        await evictEntry(storageKey);
      }
    }
  });
}

/** Persists queries as they change. Returns the function that stops it. */
export function startCachePersistence(): () => void {
  let flushTimeoutId: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = queryCache.subscribe((event) => {
    if (event.type === 'observerAdded') {
      const entry = entriesByStorageKey.get(userKeyPrefix + event.query.queryHash);
      if (entry) entry.lastUsedAt = Date.now();
    }
    if (event.type === 'updated' && event.action.type === 'success') {
      dirtyQueryHashes.add(event.query.queryHash);
      flushTimeoutId ??= setTimeout(() => {
        flushTimeoutId = undefined;
        void flushPersistedCache();
      }, WRITE_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(flushTimeoutId);
  };
}
