import AsyncStorage from '@react-native-async-storage/async-storage';

export async function getKeysByPrefix(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function readEntriesByPrefix(prefix: string): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  const keys = await getKeysByPrefix(prefix);
  if (keys.length === 0) return entries;

  for (const [key, value] of await AsyncStorage.multiGet(keys)) {
    if (value !== null) entries.set(key, value);
  }
  return entries;
}

export async function removeEntries(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function removeEntriesByPrefix(prefix: string): Promise<void> {
  await removeEntries(await getKeysByPrefix(prefix));
}

/**
 * Returns undefined when `json` is absent or truncated. The format version in the storage key
 * guarantees the shape of `Value`.
 */
export function parseStoredJson<Value>(json: string | null | undefined): Value | undefined {
  if (!json) return undefined;
  try {
    return JSON.parse(json) as Value;
  } catch {
    return undefined;
  }
}
