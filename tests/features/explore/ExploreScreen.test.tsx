import { fireEvent, screen } from '@testing-library/react-native';

import { ExploreScreen } from '@/features/explore/ExploreScreen';
import { createTitleSummary } from '@/tests/support/factories';
import { getApiRequests, mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

async function renderExplore() {
  mockApiRoute('GET /starter-titles', {
    items: [createTitleSummary({ name: 'Bacurau' })],
    nextCursor: null,
  });
  await renderScreen(<ExploreScreen />);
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
