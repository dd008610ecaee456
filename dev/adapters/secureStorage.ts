import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SecureStorage } from '@/lib/device/secureStorage';

import { SECURE_STORAGE_KEY_PREFIX } from '../browser/storageKeys';

/** Not encrypted: in a browser, AsyncStorage writes to localStorage. */
export const browserSecureStorage: SecureStorage = {
  getItem: (key) => AsyncStorage.getItem(SECURE_STORAGE_KEY_PREFIX + key),
  setItem: (key, value) => AsyncStorage.setItem(SECURE_STORAGE_KEY_PREFIX + key, value),
  removeItem: (key) => AsyncStorage.removeItem(SECURE_STORAGE_KEY_PREFIX + key),
};
