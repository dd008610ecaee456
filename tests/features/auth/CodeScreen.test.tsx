import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CodeScreen } from '@/features/auth/CodeScreen';
import { createCurrentUser } from '@/tests/support/factories';
import {
  createErrorResponse,
  getApiRequests,
  mockApiRoute,
  throwNetworkError,
} from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

const email = 'ana@platea.test';

function enterCode(text: string) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
}

beforeEach(() => renderScreen(<CodeScreen email={email} />));

it('submits the digits of a pasted code', async () => {
  enterCode('Code: 123 456');

  await waitFor(() =>
    expect(getApiRequests('POST /auth/verify')).toMatchObject([
      { body: { email, code: '123456' } },
    ]),
  );
});

it('opens the profile step for a new account', async () => {
  mockApiRoute('POST /auth/verify', {
    token: 'token',
    user: createCurrentUser({ isOnboarded: false }),
  });

  enterCode('123456');

  await waitFor(() => expect(screen).toHavePathname('/onboarding/profile'));
});

it('clears a wrong code and says why', async () => {
  mockApiRoute('POST /auth/verify', createErrorResponse(400, 'invalid_code'));

  enterCode('123456');

  expect(await screen.findByText(/That code isn’t right/)).toBeVisible();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('retries the same code after a lost connection', async () => {
  mockApiRoute('POST /auth/verify', throwNetworkError);
  enterCode('123456');

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(getApiRequests('POST /auth/verify')[1]?.body?.code).toBe('123456'));
});

it('counts down to the resend', async () => {
  await advanceTime(10_000);

  expect(screen.getByText('Send a new code in 20s')).toBeVisible();
});

it('restarts the countdown after a resend', async () => {
  mockApiRoute('POST /auth/code', null);
  await advanceTime(30_000);

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('Send a new code in 30s')).toBeVisible();
});
