import { act, fireEvent, screen } from '@testing-library/react-native';

import { Button } from '@/components/Button';
import { useOnlineMutation } from '@/features/mutations/useOnlineMutation';
import { api, unwrapResponse } from '@/lib/api/client';
import { takePendingAction } from '@/lib/auth/requireSignIn';
import { startSession } from '@/lib/auth/session';
import { createCurrentUser } from '@/tests/support/factories';
import { createErrorResponse, getApiRequests, mockApiRoute } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const user = createCurrentUser();

function SaveButton() {
  const { mutate } = useOnlineMutation({
    mutationFn: (handle: string) => unwrapResponse(api.PATCH('/me', { body: { handle } })),
  });
  return <Button label="Save" onPress={() => mutate('cinephile')} />;
}

async function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime(0);
}

async function completeSignIn(signedInUser = user) {
  await act(async () => {
    await startSession({ token: 'new-token', user: signedInUser });
    takePendingAction()?.(signedInUser);
  });
  await advanceTime(0);
}

function getSentTokens() {
  return getApiRequests('PATCH /me').map((request) => request.headers.get('Authorization'));
}

beforeEach(() => {
  mockApiRoute('PATCH /me', ({ headers }) =>
    headers.get('Authorization') === 'Bearer new-token'
      ? user
      : createErrorResponse(401, 'unauthenticated'),
  );
});

it('prompts a visitor to sign in', async () => {
  await renderScreen(<SaveButton />);

  await pressSave();

  expect(screen).toHavePathname('/sheets/sign-in');
});

it("sends a visitor's write after sign-in", async () => {
  await renderScreen(<SaveButton />);
  await pressSave();

  await completeSignIn();

  expect(getSentTokens()).toEqual(['Bearer new-token']);
});

it('repeats the write after a 401 and sign-in', async () => {
  await renderScreen(<SaveButton />, { user });
  await pressSave();

  await completeSignIn();

  expect(getSentTokens()).toEqual(['Bearer test-token', 'Bearer new-token']);
});

it('does not repeat a refused write under another account', async () => {
  await renderScreen(<SaveButton />, { user });
  await pressSave();

  await completeSignIn(createCurrentUser());

  expect(getSentTokens()).toEqual(['Bearer test-token']);
});

it('says that the user is offline', async () => {
  await renderScreen(<SaveButton />, { user });
  await setIsOnline(false);

  await pressSave();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
});

it('translates an error code', async () => {
  mockApiRoute('PATCH /me', createErrorResponse(403, 'forbidden'));
  await renderScreen(<SaveButton />, { user, locale: 'pt-BR' });

  await pressSave();

  expect(await screen.findByText('Você não tem permissão para fazer isso.')).toBeOnTheScreen();
});
