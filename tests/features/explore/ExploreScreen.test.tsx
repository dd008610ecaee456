import { fireEvent, screen } from '@testing-library/react-native';

import BrowseRoute from '@/app/browse';
import { BrowseScreen } from '@/features/explore/BrowseScreen';
import { ExploreScreen } from '@/features/explore/ExploreScreen';
import { RESULT_TYPES } from '@/features/search/queries';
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

function submitSearchText(text: string) {
  typeSearchText(text);
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
}

function mockSearchResults(groups: object = {}) {
  const emptyGroups = RESULT_TYPES.map((type) => [type, { items: [], nextCursor: null }]);
  mockApiRoute('GET /search', { ...Object.fromEntries(emptyGroups), ...groups });
}

it('searches only for the first and last of consecutive keystrokes', async () => {
  mockSearchResults();
  await renderExplore();

  ['r', 'ro', 'rom '].forEach(typeSearchText);
  await advanceTime(1000);

  expect(getApiRequests('GET /search').map((request) => request.query.query)).toEqual(['r', 'rom']);
});

it('says when nothing matches', async () => {
  mockSearchResults();
  await renderExplore();

  typeSearchText('zzzz');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('searches cached titles while offline', async () => {
  await renderExplore();
  await setIsOnline(false);

  typeSearchText('bacu');

  expect(await screen.findByText('Bacurau')).toBeOnTheScreen();
});

it('searches cached titles when the server is unreachable', async () => {
  mockApiRoute('GET /search', throwNetworkError);
  mockApiRoute('GET /titles', throwNetworkError);
  await renderExplore();

  typeSearchText('bacu');

  expect(await screen.findByText('Bacurau')).toBeOnTheScreen();
});

it("shows a group's other matches after See all", async () => {
  const person = { id: 'sonia', name: 'Sônia Braga', titleCount: 1, roles: [], knownFor: bacurau };
  mockSearchResults({ people: { items: [person], nextCursor: 'next' } });
  mockApiRoute('GET /people', {
    items: [person, { ...person, id: 'alice', name: 'Alice Braga' }],
    nextCursor: null,
  });
  await renderExplore();
  typeSearchText('braga');

  fireEvent.press(await screen.findByText('See all'));

  expect(await screen.findByText('Alice Braga')).toBeOnTheScreen();
});

it('omits See all from a group that shows every match', async () => {
  mockSearchResults({ titles: { items: [bacurau], nextCursor: null } });
  await renderExplore();

  typeSearchText('bacurau');
  await screen.findByText('Bacurau');

  expect(screen.queryByText('See all')).toBeNull();
});

it('shows the next page of titles on request', async () => {
  mockApiRoute('GET /titles', ({ query }) =>
    query.cursor
      ? { items: [createTitleSummary({ name: 'Roma' })], nextCursor: null }
      : { items: [bacurau], nextCursor: 'next' },
  );
  await renderExplore();
  typeSearchText('a');
  fireEvent.press(screen.getByRole('radio', { name: 'Titles' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Show more' }));

  expect(await screen.findByText('Roma')).toBeOnTheScreen();
});

it('asks a visitor to sign in before adding a title', async () => {
  mockSearchResults();
  await renderExplore();
  typeSearchText('zzzz');

  fireEvent.press(await screen.findByRole('button', { name: 'Can’t find it? Add it' }));

  expect(screen).toHavePathname('/sheets/sign-in');
});

it('repeats a recent search', async () => {
  mockSearchResults();
  await renderExplore();
  submitSearchText('roma');
  typeSearchText('');

  fireEvent.press(await screen.findByText('roma'));
  await advanceTime(1000);

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('roma');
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

it('stays in the collection when its filters are cleared', async () => {
  mockApiRoute('GET /catalog/titles', ({ query }) => ({
    items: query.genre ? [] : [bacurau],
    nextCursor: null,
  }));
  await renderScreen(
    <BrowseScreen initialFilters={{ collection: 'latin-america', genre: 'western' }} />,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));
  await screen.findByRole('button', { name: 'Bacurau' });

  expect(screen.getByRole('heading', { name: 'From Latin America' })).toBeOnTheScreen();
});
