import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ProfileSetupScreen } from '@/features/onboarding/ProfileSetupScreen';
import { takePendingAction } from '@/lib/auth/requireSignIn';
import { startSession } from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { createErrorResponse, getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const user = createCurrentUser({ isOnboarded: false });

function enterName(displayName: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), displayName);
}

function pressContinue() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

beforeEach(() => renderScreen(<ProfileSetupScreen />, { user }));

it('derives a handle from the name', () => {
  enterName('João D’Ávila');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('joao_davila');
});

it('keeps a typed handle when the name changes', () => {
  fireEvent.changeText(screen.getByLabelText('Username'), 'third_row');

  enterName('Ana');

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('third_row');
});

it.each([
  [true, /is available/],
  [false, /is taken/],
])('shows the result while typing when isAvailable is %s', async (isAvailable, expectedText) => {
  mockApiRoute('GET /handles/{handle}', { isAvailable });

  enterName('Ana');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('requires a name', () => {
  pressContinue();

  expect(screen.getByText('Enter a name of up to 50 characters.')).toBeVisible();
});

it('flags a handle that was taken after its check', async () => {
  mockApiRoute('GET /handles/{handle}', { isAvailable: true });
  mockApiRoute('PATCH /me', createErrorResponse(409, 'handle_taken'));
  enterName('Ana');

  pressContinue();

  expect(await screen.findByText(/is taken/)).toBeVisible();
});

it('saves the profile before opening the taste picker', async () => {
  mockApiRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
  enterName('Ana');

  pressContinue();

  await waitFor(() => expect(screen).toHavePathname('/onboarding/taste'));
  expect(getApiRequests('PATCH /me')).toMatchObject([
    { body: { displayName: 'Ana', handle: 'ana', isOnboarded: true } },
  ]);
});

it('repeats the save after a 401 and sign-in', async () => {
  mockApiRoute('PATCH /me', createErrorResponse(401, 'unauthenticated'));
  enterName('Ana');
  pressContinue();
  await advanceTime(0);
  mockApiRoute('PATCH /me', user);

  await act(async () => {
    await startSession({ token: 'new-token', user });
    takePendingAction()?.(user);
  });

  await waitFor(() => expect(getApiRequests('PATCH /me')).toHaveLength(2));
});

describe('the opt-in to being found by contacts', () => {
  async function completeProfile() {
    mockApiRoute('PATCH /me', { ...user, isOnboarded: true });
    mockApiRoute('PUT /me/discovery', { isDiscoverable: true, hasPhoneNumber: false });
    enterName('Ana');
    pressContinue();
    await waitFor(() => expect(screen).toHavePathname('/onboarding/taste'));
  }

  it('is not sent by default', async () => {
    await completeProfile();

    expect(getApiRequests('PUT /me/discovery')).toEqual([]);
  });

  it('is sent when its switch is on', async () => {
    fireEvent.press(screen.getByText('Let friends find me'));

    await completeProfile();

    expect(getApiRequests('PUT /me/discovery')).toMatchObject([{ body: { isDiscoverable: true } }]);
  });
});
