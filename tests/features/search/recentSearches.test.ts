import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';

import {
  MAX_RECENT_SEARCH_COUNT,
  saveRecentSearch,
  useRecentSearches,
  useRecentSearchesCleanup,
} from '@/features/search/recentSearches';
import { endSession, expireSession, restoreSession, startSession } from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { createFakeAdapters } from '@/tests/support/fakeAdapters';

function getRecentSearches(): string[] {
  return renderHook(useRecentSearches).result.current;
}

beforeEach(async () => {
  await restoreSession(createFakeAdapters().secureStorage);
  await startSession({ token: 'test-token', user: createCurrentUser({ id: crypto.randomUUID() }) });
});

it('moves a repeated search to the top, ignoring case', () => {
  ['roma', 'dune', ' Roma '].forEach(saveRecentSearch);

  expect(getRecentSearches()).toEqual(['Roma', 'dune']);
});

it('ignores blank text', () => {
  saveRecentSearch('  ');

  expect(getRecentSearches()).toEqual([]);
});

it('drops the oldest search beyond the limit', () => {
  const queries = Array.from({ length: MAX_RECENT_SEARCH_COUNT + 1 }, (_, index) => `saw ${index}`);

  queries.forEach(saveRecentSearch);

  expect(getRecentSearches()).toEqual(queries.slice(1).reverse());
});

it("hides a user's searches once their session has expired", async () => {
  saveRecentSearch('roma');

  await expireSession();

  expect(getRecentSearches()).toEqual([]);
});

it('erases the stored searches at sign-out', async () => {
  renderHook(useRecentSearchesCleanup);
  saveRecentSearch('roma');

  await act(endSession);

  expect(await AsyncStorage.getItem('platea:recentSearches')).toBe('{"state":{},"version":1}');
});
