import { fireEvent, screen } from '@testing-library/react-native';

import { ListsScreen } from '@/features/lists-hub/ListsScreen';
import { rateTitle } from '@/features/ratings/actions';
import { createListItem, createUserWithLists } from '@/tests/features/lists/factories';
import { createErrorResponse, mockApiRoute } from '@/tests/support/fakeApi';
import { renderScreen, setIsOnline } from '@/tests/support/renderScreen';

it('invites a visitor to sign in', async () => {
  await renderScreen(<ListsScreen />);

  expect(screen.getByText('Keep track of what you watch')).toBeOnTheScreen();
});

it('opens Watched from its card', async () => {
  await renderScreen(<ListsScreen />, { user: createUserWithLists() });

  fireEvent.press(await screen.findByRole('button', { name: 'Watched, No titles' }));

  expect(screen).toHavePathname('/lists/watched');
});

it('counts an edit that is still pending', async () => {
  const item = createListItem();
  await renderScreen(<ListsScreen />, { user: createUserWithLists({ watchlist: [item] }) });
  await screen.findByRole('button', { name: 'Want to Watch, 1 title' });
  await setIsOnline(false);

  rateTitle(item.title, 4);

  expect(await screen.findByRole('button', { name: 'Watched, 1 title' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Want to Watch, No titles' })).toBeOnTheScreen();
});

it('offers Retry when the lists do not load', async () => {
  const user = createUserWithLists();
  mockApiRoute('GET /lists', createErrorResponse(500, 'internal_error'));

  await renderScreen(<ListsScreen />, { user });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
