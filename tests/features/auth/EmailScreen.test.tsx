import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { EmailScreen } from '@/features/auth/EmailScreen';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/fetchWithTimeout';
import {
  getApiRequests,
  mockApiRoute,
  stallRequest,
  throwNetworkError,
} from '@/tests/support/fakeApi';
import { advanceTime, renderScreen } from '@/tests/support/renderScreen';

async function submitEmail(email: string) {
  await renderScreen(<EmailScreen />);
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('requests a code for the trimmed, lowercase address', async () => {
  await submitEmail(' Ana@Platea.test ');

  await waitFor(() =>
    expect(getApiRequests('POST /auth/code')).toMatchObject([
      { body: { email: 'ana@platea.test' } },
    ]),
  );
});

it('opens the code screen once the code is sent', async () => {
  mockApiRoute('POST /auth/code', null);

  await submitEmail('ana@platea.test');

  await waitFor(() => expect(screen).toHavePathname('/sign-in/code'));
});

it('flags an incomplete address', async () => {
  await submitEmail('ana@platea');

  expect(screen.getByText('Enter an email like you@example.com.')).toBeVisible();
});

it('says so when the server is unreachable', async () => {
  mockApiRoute('POST /auth/code', throwNetworkError);

  await submitEmail('ana@platea.test');

  expect(await screen.findByText(/You.re offline/)).toBeVisible();
});

it('offers Retry after the request times out', async () => {
  mockApiRoute('POST /auth/code', stallRequest);
  await submitEmail('ana@platea.test');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
