import AsyncStorage from '@react-native-async-storage/async-storage';

import type { QueuedMutation } from './mutationDefinition';
import {
  parseStoredJson,
  readEntriesByPrefix,
  removeEntries,
  removeEntriesByPrefix,
} from './storage';

function getKeyPrefix(userId: string): string {
  return `platea:queue:v1:${userId}:`;
}

function getStorageKey(mutation: QueuedMutation): string {
  return `${getKeyPrefix(mutation.userId)}${mutation.sequenceNumber}`;
}

/** Returns the pending and failed mutations of `userId`, oldest first. */
export async function readStoredMutations(userId: string): Promise<QueuedMutation[]> {
  const entries = await readEntriesByPrefix(getKeyPrefix(userId));
  return [...entries.values()]
    .flatMap((json) => parseStoredJson<QueuedMutation>(json) ?? [])
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}

export function storeMutation(mutation: QueuedMutation): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(mutation), JSON.stringify(mutation));
}

export function removeStoredMutations(mutations: QueuedMutation[]): Promise<void> {
  return removeEntries(mutations.map(getStorageKey));
}

export function clearStoredMutations(userId: string): Promise<void> {
  return removeEntriesByPrefix(getKeyPrefix(userId));
}
