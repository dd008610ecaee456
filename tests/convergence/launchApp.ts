import type * as AppModules from './appModules';

/** These hold no queue or cache state and are slow to load, so all registries use one copy. */
const SHARED_MODULE_NAMES = [
  '@/lib/i18n/formatter',
  '@/lib/i18n/localeStore',
  '@/lib/i18n/translate',
  'react',
];

jest.mock('expo-router', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
for (const name of SHARED_MODULE_NAMES) jest.setMock(name, jest.requireActual(name));
// An isolated registry would reuse the AsyncStorage mock that the setup files have loaded.
jest.resetModules();

/** The part of AsyncStorage that the app uses. */
function createStorage(entries: Map<string, string>) {
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    multiGet: async (keys: string[]) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiSet: async (pairs: [string, string][]) => pairs.forEach((pair) => entries.set(...pair)),
    multiRemove: async (keys: string[]) => keys.forEach((key) => entries.delete(key)),
  };
}

/** Starts the app in a new module registry, so that it has no state other than `storedEntries`. */
export async function launchApp(storedEntries = new Map<string, string>()) {
  const storage = createStorage(storedEntries);
  const { app } = await new Promise<typeof AppModules>((resolve) => {
    jest.isolateModules(() => {
      jest.setMock('@react-native-async-storage/async-storage', storage);
      resolve(jest.requireActual('./appModules'));
    });
  });
  const stopFunctions = await app.startServices(storage);

  return {
    ...app,
    /** Returns a copy of the storage, which the writes still in progress cannot reach. */
    killProcess() {
      for (const stopService of stopFunctions) stopService();
      return new Map(storedEntries);
    },
  };
}
