import { fireEvent, screen } from '@testing-library/react-native';

import BrowseRoute from '@/app/browse';
import { ExploreScreen } from '@/features/explore/ExploreScreen';
import { createTitleSummary } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const bacurau = createTitleSummary({ name: 'Bacurau' });

async function renderExplore() {
  mockApiRoute('GET /title-collections', {
    items: [{ key: 'latin-america', titles: [bacurau] }],
    nextCursor: null,
  });
  mockApiRoute('GET /catalog/facets', {
    kinds: ['movie'],
    genres: ['western'],
    decades: [2010],
    countries: ['BR'],
  });
  await renderScreen(<ExploreScreen />, { routes: { browse: BrowseRoute } });
  await screen.findByRole('button', { name: 'Bacurau' });
}

function typeSearchText(text: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

it('searches only for the first and last of consecutive keystrokes', async () => {
  mockApiRoute('GET /titles', { items: [createTitleSummary({ name: 'Roma' })], nextCursor: null });
  await renderExplore();

  ['r', 'ro', 'rom '].forEach(typeSearchText);
  await advanceTime(1000);

  expect(getApiRequests('GET /titles').map((request) => request.query.query)).toEqual(['r', 'rom']);
});

it('says when no title matches', async () => {
  mockApiRoute('GET /titles', { items: [], nextCursor: null });
  await renderExplore();

  typeSearchText('zzzz');

  expect(await screen.findByText('No titles found')).toBeOnTheScreen();
});

it('searches cached titles while offline', async () => {
  await renderExplore();
  await setIsOnline(false);

  typeSearchText('bacu');

  expect(await screen.findByText('Bacurau')).toBeOnTheScreen();
});

it('searches cached titles when the server is unreachable', async () => {
  mockApiRoute('GET /titles', throwNetworkError);
  await renderExplore();

  typeSearchText('bacu');

  expect(await screen.findByText('Bacurau')).toBeOnTheScreen();
});

it('shows the next page of results on request', async () => {
  mockApiRoute('GET /titles', ({ query }) =>
    query.cursor
      ? { items: [createTitleSummary({ name: 'Roma' })], nextCursor: null }
      : { items: [bacurau], nextCursor: 'next' },
  );
  await renderExplore();
  typeSearchText('a');

  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Roma')).toBeOnTheScreen();
});

it('asks a visitor to sign in before adding a title', async () => {
  mockApiRoute('GET /titles', { items: [], nextCursor: null });
  await renderExplore();
  typeSearchText('zzzz');

  fireEvent.press(await screen.findByRole('button', { name: 'Can’t find it? Add it' }));

  expect(screen).toHavePathname('/sheets/sign-in');
});

it.each([
  ['See all', { collection: 'latin-america' }],
  ['Movies', { kind: 'movie' }],
  ['Western', { genre: 'western' }],
  ['2010s', { decade: '2010' }],
  ['Brazil', { country: 'BR' }],
])('browses from "%s" with %j', async (label, expectedFilters) => {
  mockApiRoute('GET /catalog/titles', { items: [], nextCursor: null });
  await renderExplore();

  fireEvent.press(await screen.findByText(label));
  await screen.findByText('Nothing matches');

  expect(getApiRequests('GET /catalog/titles')[0]?.query).toEqual({
    ...expectedFilters,
    sort: 'popular',
  });
});
