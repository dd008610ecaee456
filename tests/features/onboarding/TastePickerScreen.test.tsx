import { fireEvent, screen } from '@testing-library/react-native';

import { TastePickerScreen } from '@/features/onboarding/TastePickerScreen';
import { createCurrentUser, createTitleSummary } from '@/tests/support/factories';
import { mockApiRoute, stallRequest } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const titles = ['Coco', 'Roma', 'Jaws', 'Alien', 'Bacurau'].map((name) =>
  createTitleSummary({ name }),
);

async function rateTitles(titleCount: number) {
  for (const { name } of titles.slice(0, titleCount)) {
    fireEvent.press(await screen.findByLabelText(name));
    fireEvent(screen.getByLabelText('Your rating'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime(0);
  }
}

beforeEach(async () => {
  mockApiRoute('GET /starter-titles', { items: titles, nextCursor: null });
  mockApiRoute('GET /lists/{id}/items', { items: [], nextCursor: null });
  mockApiRoute('PUT /ratings/{titleId}', stallRequest);
  await renderScreen(<TastePickerScreen />, { user: createCurrentUser() });
});

it('asks for one more title after four ratings', async () => {
  await rateTitles(4);

  expect(screen.getByText('Rate 1 more title')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('enables Continue after five ratings', async () => {
  await rateTitles(5);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

it('finds a title outside the starter set', async () => {
  mockApiRoute('GET /titles', { items: [createTitleSummary({ name: 'Zama' })], nextCursor: null });

  fireEvent.changeText(screen.getByLabelText('Search movies and shows'), 'zama');

  expect(await screen.findByLabelText('Zama')).toBeOnTheScreen();
});
