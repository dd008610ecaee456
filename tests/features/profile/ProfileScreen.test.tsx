import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { EditProfileScreen } from '@/features/profile/EditProfileScreen';
import { ProfileScreen } from '@/features/profile/ProfileScreen';
import { ProfileTabScreen } from '@/features/profile/ProfileTabScreen';
import { rateTitle } from '@/features/ratings/actions';
import { CreditsScreen } from '@/features/settings/CreditsScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { SignOutSheet } from '@/features/settings/SignOutSheet';
import { createCurrentUser, createTitleSummary } from '@/tests/support/factories';
import {
  createErrorResponse,
  getApiRequests,
  mockApiRoute,
  stallRequest,
  throwNetworkError,
} from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

import { createProfile } from './factories';

const EMPTY_PAGE = { items: [], nextCursor: null };
const routes = {
  'settings/index': SettingsScreen,
  'settings/credits': CreditsScreen,
  'settings/profile': EditProfileScreen,
  'sheets/sign-out': SignOutSheet,
};
const profile = createProfile();

beforeEach(() => {
  mockApiRoute('GET /users/{id}', profile);
  mockApiRoute('GET /reviews', EMPTY_PAGE);
  mockApiRoute('GET /me/followee-ids', EMPTY_PAGE);
});

it('offers the profile step to a user who is not onboarded', async () => {
  await renderScreen(<ProfileTabScreen />, { user: createCurrentUser({ isOnboarded: false }) });

  fireEvent.press(screen.getByText('Set up'));

  expect(screen).toHavePathname('/onboarding/profile');
});

it('leads a visitor to the credits', async () => {
  await renderScreen(<ProfileTabScreen />, { routes });

  fireEvent.press(screen.getByLabelText('Settings'));
  fireEvent.press(screen.getByText('Credits'));

  expect(screen.getByRole('link', { name: 'game-icons.net' })).toBeVisible();
});

describe("another user's profile", () => {
  function renderProfile() {
    return renderScreen(<ProfileScreen userId={profile.id} />, { user: createCurrentUser() });
  }

  it('shows Following before the server answers', async () => {
    mockApiRoute('PUT /users/{id}/follow', stallRequest);
    await renderProfile();
    await screen.findByText('No reviews yet');

    fireEvent.press(screen.getByLabelText('Follow Ana Souza'));

    expect(await screen.findByLabelText('Following Ana Souza')).toBeOnTheScreen();
  });

  it('returns to Follow when the server refuses', async () => {
    mockApiRoute('PUT /users/{id}/follow', createErrorResponse(409, 'follow_limit_reached'));
    await renderProfile();
    await screen.findByText('No reviews yet');

    fireEvent.press(screen.getByLabelText('Follow Ana Souza'));
    await screen.findByText(/You can’t follow more people/);

    expect(await screen.findByLabelText('Follow Ana Souza')).toBeOnTheScreen();
  });

  it('says so when the profile is unavailable', async () => {
    mockApiRoute('GET /users/{id}', createErrorResponse(404, 'not_found'));

    await renderProfile();

    expect(await screen.findByText('This isn’t available')).toBeVisible();
  });
});

describe('editing the profile', () => {
  async function editBio(bio: string) {
    await renderScreen(<ProfileTabScreen />, { user: createCurrentUser(), routes });
    fireEvent.press(screen.getByText('Edit profile'));
    fireEvent.changeText(screen.getByLabelText('Bio'), bio);
    await advanceTime(0);
  }

  it('does not send a bio that is too long', async () => {
    await editBio('a'.repeat(161));

    fireEvent.press(screen.getByText('Save'));
    await advanceTime(0);

    expect(getApiRequests('PATCH /me')).toEqual([]);
  });

  it('keeps the text after a failed save', async () => {
    mockApiRoute('PATCH /me', throwNetworkError);
    await editBio('Third row.');

    fireEvent.press(screen.getByText('Save'));
    await screen.findByText('Retry');

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Third row.');
  });

  it('asks before Back discards a change', async () => {
    await editBio('Third row.');

    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('signing out', () => {
  beforeEach(() => renderScreen(<SettingsScreen />, { user: createCurrentUser(), routes }));

  it('works while the server is unreachable', async () => {
    mockApiRoute('POST /auth/logout', throwNetworkError);

    fireEvent.press(screen.getByText('Sign out'));
    fireEvent.press(within(screen.getByTestId('sheet')).getByText('Sign out'));

    expect(await screen.findByText('Sign in')).toBeVisible();
  });

  it('warns about unsynced edits', async () => {
    await setIsOnline(false);
    await act(async () => rateTitle(createTitleSummary(), 4));

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByText(/1 change hasn’t synced yet/)).toBeVisible();
  });
});
