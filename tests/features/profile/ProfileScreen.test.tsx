import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { rateTitle } from '@/features/ratings/actions';
import { SignOutSheet } from '@/features/settings/SignOutSheet';
import { createCurrentUser, createTitleSummary } from '@/tests/support/factories';
import { mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { renderScreen, setIsOnline } from '@/tests/support/renderScreen';

function renderProfile(user = createCurrentUser()) {
  return renderScreen(<ProfileScreen />, { user, routes: { 'sheets/sign-out': SignOutSheet } });
}

it('offers the profile step to a user who is not onboarded', async () => {
  await renderProfile(createCurrentUser({ isOnboarded: false }));

  fireEvent.press(screen.getByText('Set up'));

  expect(screen).toHavePathname('/onboarding/profile');
});

it('signs out while the server is unreachable', async () => {
  mockApiRoute('POST /auth/logout', throwNetworkError);
  await renderProfile();

  fireEvent.press(screen.getByText('Sign out'));
  fireEvent.press(within(screen.getByTestId('sheet')).getByText('Sign out'));

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});

it('warns about unsynced edits before signing out', async () => {
  await renderProfile();
  await setIsOnline(false);
  await act(async () => rateTitle(createTitleSummary(), 4));

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeVisible();
});
