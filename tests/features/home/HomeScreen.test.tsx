import { fireEvent, screen } from 'expo-router/testing-library';

import { HomeScreen } from '@/features/home/HomeScreen';
import { createCurrentUser, createTitleSummary } from '@/tests/support/factories';
import { mockApiRoute } from '@/tests/support/fakeApi';
import { renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const title = createTitleSummary({ name: 'Coco' });

beforeEach(() => {
  mockApiRoute('GET /title-collections', {
    items: [{ key: 'popular', titles: [title] }],
    nextCursor: null,
  });
});

it('opens the featured title', async () => {
  await renderScreen(<HomeScreen />);

  fireEvent.press(await screen.findByText('Featured today'));

  expect(screen).toHavePathname(`/titles/${title.id}`);
});

it('opens the rating sheet on a long press of a poster', async () => {
  await renderScreen(<HomeScreen />, { user: createCurrentUser() });

  fireEvent(await screen.findByLabelText('Coco'), 'longPress');

  expect(screen).toHavePathname(`/sheets/rate/${title.id}`);
});

it('asks a visitor to sign in on a long press of a poster', async () => {
  await renderScreen(<HomeScreen />);

  fireEvent(await screen.findByLabelText('Coco'), 'longPress');

  expect(screen).toHavePathname('/sheets/sign-in');
});

it('keeps the carousels under the offline pill', async () => {
  await renderScreen(<HomeScreen />);
  await screen.findByText('Popular on Platea');

  await setIsOnline(false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Popular on Platea')).toBeOnTheScreen();
});

it('explains an empty catalog', async () => {
  mockApiRoute('GET /title-collections', { items: [], nextCursor: null });

  await renderScreen(<HomeScreen />);

  expect(await screen.findByText('No titles yet')).toBeOnTheScreen();
});
