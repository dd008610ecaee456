import { act, waitFor } from '@testing-library/react-native';

import { useAccountLocaleSync } from '@/features/settings/useAccountLocaleSync';
import { getCurrentUser } from '@/lib/auth/session';
import { getLocale, setLocale } from '@/lib/i18n/localeStore';
import { createCurrentUser } from '@/tests/support/factories';
import { mockApiRoute, throwNetworkError } from '@/tests/support/fakeApi';
import { advanceTime, renderScreen, setIsOnline } from '@/tests/support/renderScreen';

const user = createCurrentUser({ locale: 'es-419' });

function LocaleSync() {
  useAccountLocaleSync();
  return null;
}

beforeEach(() => renderScreen(<LocaleSync />, { user }));

it('applies the locale of the account', () => {
  expect(getLocale()).toBe('es-419');
});

it('saves a locale that was selected offline after reconnecting', async () => {
  mockApiRoute('PATCH /me', ({ body }) => ({ ...user, ...body }));
  await setIsOnline(false);
  act(() => setLocale('pt-BR'));

  await setIsOnline(true);

  await waitFor(() => expect(getCurrentUser()?.locale).toBe('pt-BR'));
});

it('keeps the selected locale when saving fails', async () => {
  mockApiRoute('PATCH /me', throwNetworkError);

  act(() => setLocale('pt-BR'));
  await advanceTime(1_000);

  expect(getLocale()).toBe('pt-BR');
});
