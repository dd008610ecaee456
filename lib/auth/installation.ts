import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const INSTALLATION_ID_KEY = 'platea:installation:v1';

/** False on the first launch after an install, because an uninstall clears AsyncStorage. */
export async function hasInstallationId(): Promise<boolean> {
  return (await AsyncStorage.getItem(INSTALLATION_ID_KEY)) !== null;
}

/** Returns the UUID that marks this installation and is sent as `Client-Id`. */
export async function getOrCreateInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;

  const installationId = randomUUID();
  await AsyncStorage.setItem(INSTALLATION_ID_KEY, installationId);
  return installationId;
}
