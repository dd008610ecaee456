import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import CodeRoute from '@/app/sign-in/code';
import EmailRoute from '@/app/sign-in/email';
import { SignInSheet } from '@/features/auth/SignInSheet';
import { requireSignIn, takePendingAction } from '@/lib/auth/requireSignIn';
import { createCurrentUser } from '@/tests/support/factories';
import { mockApiRoute } from '@/tests/support/fakeApi';
import { renderScreen } from '@/tests/support/renderScreen';

const action = jest.fn();

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(async () => {
  await renderScreen(<></>, {
    routes: {
      'sheets/sign-in': SignInSheet,
      'sign-in/email': EmailRoute,
      'sign-in/code': CodeRoute,
    },
  });
  act(() => requireSignIn(action));
});

it.each([true, false])(
  'resumes the action on its screen when isOnboarded is %s',
  async (isOnboarded) => {
    const user = createCurrentUser({ isOnboarded });
    mockApiRoute('POST /auth/code', null);
    mockApiRoute('POST /auth/verify', { token: 'token', user });

    pressButton('Continue with email');
    fireEvent.changeText(screen.getByLabelText('Email'), user.email);
    pressButton('Send code');
    fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

    await waitFor(() => expect(action.mock.calls).toEqual([[user]]));
    expect(screen).toHavePathname('/');
  },
);

it('drops the action when the prompt is dismissed', () => {
  pressButton('Not now');

  expect(takePendingAction()).toBeUndefined();
});

it('drops the action when the visitor leaves the email screen', () => {
  pressButton('Continue with email');

  pressButton('Back');

  expect(takePendingAction()).toBeUndefined();
});
