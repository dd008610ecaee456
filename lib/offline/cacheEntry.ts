import type { Query, QueryKey } from '@tanstack/react-query';

import { splitIntoChunks, type Chunk } from './splitIntoChunks';
import { parseStoredJson } from './storage';

/** A restored infinite query refetches its pages in sequence, so only the first few are kept. */
const MAX_PERSISTED_PAGES = 5;

/** The stored form of a query. Array data is stored under `chunkKeys` instead of in `data`. */
interface StoredQuery {
  queryKey: QueryKey;
  updatedAt: number;
  isPriority: boolean;
  data?: unknown;
  chunkKeys?: string[];
}

interface ChunkEntry {
  storageKey: string;
  items: Chunk;
  byteCount: number;
}

/** The in-memory index entry of one stored query. */
export interface CacheEntry {
  storageKey: string;
  queryKey: QueryKey;
  isPriority: boolean;
  lastUsedAt: number;
  /** Includes `chunks`. */
  byteCount: number;
  chunks: ChunkEntry[];
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

export function sumByteCounts(entries: { byteCount: number }[]): number {
  return entries.reduce((total, entry) => total + entry.byteCount, 0);
}

export function getStorageKeys(entry: CacheEntry): string[] {
  return [entry.storageKey, ...entry.chunks.map((chunk) => chunk.storageKey)];
}

function limitPageCount(data: unknown): unknown {
  const hasPages = typeof data === 'object' && data && 'pages' in data && 'pageParams' in data;
  if (!hasPages || !Array.isArray(data.pages) || !Array.isArray(data.pageParams)) return data;
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

function serializeChunks(queryStorageKey: string, items: unknown[], previous: ChunkEntry[]) {
  const itemChunks = splitIntoChunks(
    items,
    previous.map((chunk) => chunk.items),
  );
  const reusedChunks = previous.filter((chunk) => itemChunks.includes(chunk.items));
  const writes = new Map<string, string>();

  // Replaced chunks are overwritten, because storage has no room for two copies of a long list.
  function findUnusedKey(): string {
    for (let slot = 0; ; slot += 1) {
      const key = `${queryStorageKey}:${slot}`;
      if (!writes.has(key) && !reusedChunks.some((chunk) => chunk.storageKey === key)) return key;
    }
  }

  const chunks = itemChunks.map((chunkItems): ChunkEntry => {
    const reusedChunk = reusedChunks.find((chunk) => chunk.items === chunkItems);
    if (reusedChunk) return reusedChunk;

    const storageKey = findUnusedKey();
    const json = JSON.stringify(chunkItems);
    writes.set(storageKey, json);
    return { storageKey, items: chunkItems, byteCount: countBytes(storageKey + json) };
  });
  return { chunks, writes };
}

/** Returns the entry for `query` and the values that differ from those of `previousEntry`. */
export function serializeQuery(storageKey: string, query: Query, previousEntry?: CacheEntry) {
  const { queryKey, state } = query;
  const isPriority = query.meta?.persistence === 'priority' || previousEntry?.isPriority === true;
  const items = Array.isArray(state.data) ? state.data : undefined;
  const { chunks, writes } = serializeChunks(storageKey, items ?? [], previousEntry?.chunks ?? []);

  const storedQuery: StoredQuery = { queryKey, updatedAt: state.dataUpdatedAt, isPriority };
  if (items) storedQuery.chunkKeys = chunks.map((chunk) => chunk.storageKey);
  else storedQuery.data = limitPageCount(state.data);
  const json = JSON.stringify(storedQuery);
  writes.set(storageKey, json);

  const byteCount = countBytes(storageKey + json) + sumByteCounts(chunks);
  const lastUsedAt = Date.now();
  const entry: CacheEntry = { storageKey, queryKey, isPriority, lastUsedAt, byteCount, chunks };
  return { entry, writes };
}

/** Returns undefined when `storageKey` holds a chunk, or a query with an unreadable part. */
export function deserializeQuery(storageKey: string, storedValues: Map<string, string>) {
  // A query's key ends with its JSON query key, and a chunk's with its slot number.
  const json = storageKey.endsWith(']') ? storedValues.get(storageKey) : undefined;
  const storedQuery = parseStoredJson<StoredQuery>(json);
  if (!json || !storedQuery) return undefined;

  const chunks: ChunkEntry[] = [];
  for (const chunkKey of storedQuery.chunkKeys ?? []) {
    const chunkJson = storedValues.get(chunkKey);
    const items = parseStoredJson<Chunk>(chunkJson);
    if (!chunkJson || !items) return undefined;
    chunks.push({ storageKey: chunkKey, items, byteCount: countBytes(chunkKey + chunkJson) });
  }

  const { queryKey, isPriority, updatedAt: lastUsedAt } = storedQuery;
  const byteCount = countBytes(storageKey + json) + sumByteCounts(chunks);
  const entry: CacheEntry = { storageKey, queryKey, isPriority, lastUsedAt, byteCount, chunks };
  const data = storedQuery.chunkKeys ? chunks.flatMap((chunk) => chunk.items) : storedQuery.data;
  return { entry, data, updatedAt: storedQuery.updatedAt };
}
