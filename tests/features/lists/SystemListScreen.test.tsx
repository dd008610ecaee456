import { act, fireEvent, screen } from '@testing-library/react-native';

import * as ratingShortcutModule from '@/components/useRatingShortcut';
import { useListPreferencesStore } from '@/features/lists/listPreferences';
import { SystemListScreen } from '@/features/lists/SystemListScreen';
import { rateTitle } from '@/features/ratings/actions';
import { queryClient } from '@/lib/api/queryClient';
import { setLocale } from '@/lib/i18n/localeStore';
import { getApiRequests, mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { advanceTime, pressButton, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

import { createListItem, createUserWithLists, createWatchedState } from './factories';

const movieItem = createListItem(
  { name: 'Roma', kind: 'movie', year: 2018 },
  { watchedOn: '2026-07-20' },
);
const showItem = createListItem({ name: 'The Bear', kind: 'show', year: 2022 });

async function renderWatchedList() {
  const user = createUserWithLists({ watched: [movieItem, showItem] });
  const { adapters } = await renderScreen(<SystemListScreen template="watched" />, { user });
  await screen.findByRole('button', { name: 'Roma' });
  return { user, adapters };
}

function queryPoster(name: string) {
  return screen.queryByRole('button', { name });
}

beforeEach(() => {
  useListPreferencesStore.setState(useListPreferencesStore.getInitialState());
});

it('says how to fill an empty list', async () => {
  await renderScreen(<SystemListScreen template="watched" />, { user: createUserWithLists() });

  expect(await screen.findByRole('button', { name: 'Find titles' })).toBeOnTheScreen();
});

it('loads every page of the list', async () => {
  const user = createUserWithLists();
  mockApiRoute('GET /lists/{id}/items', ({ query }) =>
    query.cursor
      ? { items: [showItem], nextCursor: null }
      : { items: [movieItem], nextCursor: 'next' },
  );

  await renderScreen(<SystemListScreen template="watched" />, { user });

  expect(await screen.findByText(/^2 titles/)).toBeOnTheScreen();
});

it('filters by decade', async () => {
  await renderWatchedList();

  await pressButton('Decade');
  fireEvent.press(screen.getByRole('radio', { name: '2020s' }));

  expect(queryPoster('The Bear')).toBeOnTheScreen();
  expect(queryPoster('Roma')).not.toBeOnTheScreen();
});

it('says that a search has no match', async () => {
  await renderWatchedList();

  await pressButton('Search this list');
  fireEvent.changeText(screen.getByPlaceholderText('Search this list'), 'zzz');

  expect(await screen.findByText('No titles match')).toBeOnTheScreen();
});

it('shows the watch date in the row view', async () => {
  await renderWatchedList();

  await pressButton('Show as rows');

  expect(await screen.findByText('Jul 20, 2026')).toBeOnTheScreen();
});

it('picks only among the filtered titles', async () => {
  const user = createUserWithLists({ watchlist: [movieItem, showItem] });
  await renderScreen(<SystemListScreen template="want" />, { user });
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Shows' }));

  await pressButton('Pick one for me');

  expect(screen.getByRole('heading', { name: 'The Bear' })).toBeOnTheScreen();
});

it('makes a private list public when it is shared', async () => {
  const { user, adapters } = await renderWatchedList();
  mockApiRoute('PATCH /lists/{id}', stallRequest);

  await pressButton('Share this list: Private');
  await pressButton('Make public and share');

  expect(getApiRequests('PATCH /lists/{id}')).toMatchObject([{ body: { isPublic: true } }]);
  expect(jest.mocked(adapters.shareSheet).shareLink.mock.calls).toMatchObject([
    [{ url: `http://api.platea.test/share/lists/${user.watchedListId}` }],
  ]);
});

it('keeps a pending edit on screen through a refetch', async () => {
  await renderWatchedList();
  mockApiRoute('PUT /ratings/{titleId}', stallRequest);
  rateTitle(createListItem({ name: 'Coco' }).title, 4);
  await screen.findByRole('button', { name: 'Coco' });

  await act(() => queryClient.refetchQueries());
  await advanceTime(0);

  expect(queryPoster('Coco')).toBeOnTheScreen();
});

describe('when a rating syncs', () => {
  const ratedItem = { ...movieItem, score: 4, title: { ...movieItem.title, avgRating: 4 } };

  async function rateMovie() {
    mockApiRoute('PUT /ratings/{titleId}', createWatchedState(ratedItem));
    rateTitle(movieItem.title, 4);
    await screen.findByLabelText(/^4.0/);
    await advanceTime(1_000);
  }

  it('does not refetch the list', async () => {
    await renderWatchedList();
    const requestCount = getApiRequests('GET /lists/{id}/items').length;

    await rateMovie();

    expect(getApiRequests('GET /lists/{id}/items')).toHaveLength(requestCount);
  });

  it('renders no other poster', async () => {
    // Each render of `TitlePoster` calls this hook with its title.
    const posterSpy = jest.spyOn(ratingShortcutModule, 'useRatingShortcut');
    await renderWatchedList();
    posterSpy.mockClear();

    await rateMovie();

    const renderedTitles = posterSpy.mock.calls.map(([title]) => title);
    expect(renderedTitles).toContainEqual(ratedItem.title);
    expect(renderedTitles).not.toContainEqual(showItem.title);
  });
});

describe('after a language switch', () => {
  it('shows the names in the new language', async () => {
    await renderWatchedList();
    const translatedItem = { ...showItem, title: { ...showItem.title, name: 'O Urso' } };
    mockApiRoute('GET /lists/{id}/items', ({ headers }) => ({
      items: headers.get('Accept-Language') === 'pt-BR' ? [translatedItem] : [],
      nextCursor: null,
    }));

    act(() => setLocale('pt-BR'));

    expect(await screen.findByRole('button', { name: 'O Urso' })).toBeOnTheScreen();
  });

  it('keeps the cached names while offline', async () => {
    await renderWatchedList();
    await setIsOnline(false);

    act(() => setLocale('pt-BR'));
    await advanceTime(0);

    expect(queryPoster('The Bear')).toBeOnTheScreen();
  });
});
