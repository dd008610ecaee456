import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  getCurrentUser,
  restoreSession,
  startSession,
  updateCurrentUser,
} from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { createFakeAdapters } from '@/tests/support/fakeAdapters';

async function createSession() {
  const { secureStorage } = createFakeAdapters();
  const user = createCurrentUser();
  await restoreSession(secureStorage);
  await startSession({ token: 'token', user });
  return { secureStorage, user };
}

it('restores the signed-in user', async () => {
  const { secureStorage, user } = await createSession();

  await restoreSession(secureStorage);

  expect(getCurrentUser()).toEqual(user);
});

it('clears a keychain token that survived an uninstall', async () => {
  const { secureStorage } = await createSession();
  await AsyncStorage.clear();

  await restoreSession(secureStorage);

  expect(await secureStorage.getItem('platea.token.v1')).toBeNull();
});

it('ignores a late profile response for another user', async () => {
  const { user } = await createSession();

  await updateCurrentUser(createCurrentUser());

  expect(getCurrentUser()).toEqual(user);
});
