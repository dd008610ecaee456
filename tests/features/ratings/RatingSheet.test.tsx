import { fireEvent, screen } from '@testing-library/react-native';

import { RatingSheet } from '@/features/ratings/RatingSheet';
import { mutationQueueStore } from '@/lib/offline/mutationQueue';
import { createListItem, createUserWithLists } from '@/tests/features/lists/factories';
import { createTitle } from '@/tests/support/factories';
import { createErrorResponse, mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const title = createTitle();
const unratedItem = createListItem(title);
const ratedItem = createListItem(title, { score: 3.5, watchedOn: '2026-07-20' });

async function renderOfflineSheet(lists?: Parameters<typeof createUserWithLists>[0]) {
  mockApiRoute('GET /titles/{id}', title);
  await renderScreen(<RatingSheet titleId={title.id} />, { user: createUserWithLists(lists) });
  await screen.findByRole('adjustable');
  await setIsOnline(false);
}

async function pressControl(role: 'button' | 'checkbox', name: string | RegExp) {
  // The toast is a sibling of the modal sheet.
  fireEvent.press(await screen.findByRole(role, { name, includeHiddenElements: true }));
  await advanceTime(0);
}

async function incrementScore() {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await advanceTime(0);
}

function getToggle(name: string) {
  return screen.getByRole('checkbox', { name });
}

it('moves a rated title from the watchlist to Watched', async () => {
  await renderOfflineSheet({ watchlist: [unratedItem] });

  await incrementScore();

  expect(getToggle('Watched')).toBeChecked();
  expect(getToggle('Want to watch')).not.toBeChecked();
});

it.each([
  ['button', 'Clear'],
  ['checkbox', 'Watched'],
] as const)('queues nothing when the %s %s is pressed on a reviewed title', async (role, name) => {
  mockApiRoute('GET /me/reviews', {
    items: [{ id: 'review-id', titleId: title.id }],
    nextCursor: null,
  });
  await renderOfflineSheet({ watched: [ratedItem] });

  await pressControl(role, name);

  expect(screen).toHavePathname('/sheets/reviewed/review-id');
  expect(mutationQueueStore.getState().pendingMutations).toEqual([]);
});

it('marks an offline edit as pending', async () => {
  await renderOfflineSheet();

  await pressControl('checkbox', 'Want to watch');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('shows the saved rating again when the server refuses an edit', async () => {
  await renderOfflineSheet({ watched: [ratedItem] });
  mockApiRoute('PUT /ratings/{titleId}', createErrorResponse(403, 'forbidden'));
  await incrementScore();

  await setIsOnline(true);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByText(/^3.5 ·/)).toBeOnTheScreen();
});

it('keeps a title watched when its rating is cleared', async () => {
  await renderOfflineSheet({ watched: [ratedItem] });

  await pressControl('button', 'Clear');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 0 });
  expect(getToggle('Watched')).toBeChecked();
});

it('clears the rating when a title is unwatched', async () => {
  await renderOfflineSheet({ watched: [ratedItem] });

  await pressControl('checkbox', 'Watched');

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 0 });
});

it('restores the rating and watch date on Undo', async () => {
  await renderOfflineSheet({ watched: [ratedItem] });
  await pressControl('checkbox', 'Watched');

  await pressControl('button', 'Undo');

  expect(screen.getByText(/^3.5 ·/)).toBeOnTheScreen();
  expect(screen.getByText('Jul 20, 2026')).toBeOnTheScreen();
});

it('saves a late-evening selection as that calendar date', async () => {
  await renderOfflineSheet();
  await pressControl('button', /Date watched/);
  await pressControl('button', 'Pick a day');

  fireEvent(screen.getByTestId('date-picker'), 'change', new Date('2026-03-05T23:30:00'));

  expect(await screen.findByText('Mar 5, 2026')).toBeOnTheScreen();
});

it('keeps a planned rewatch when the watch date changes', async () => {
  await renderOfflineSheet({ watched: [ratedItem], watchlist: [unratedItem] });

  await pressControl('button', /Date watched/);
  await pressControl('button', 'No date');

  expect(getToggle('Want to watch')).toBeChecked();
});
