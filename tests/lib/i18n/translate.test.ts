import { setLocale } from '@/lib/i18n/localeStore';
import { translate, translateErrorCode } from '@/lib/i18n/translate';

it.each([
  [0, 'Tudo pronto'],
  [1, 'Avalie mais 1 título'],
  [1204, 'Avalie mais 1.204 títulos'],
])('words a count of %d as "%s"', (count, expectedText) => {
  setLocale('pt-BR');

  expect(translate('onboarding.taste.remaining', { count })).toBe(expectedText);
});

it('inserts a value literally', () => {
  expect(translate('auth.code.subtitle', { email: '$&%{x}@platea.test' })).toContain(
    '$&%{x}@platea.test',
  );
});

it('finds an error code in any namespace', () => {
  setLocale('es-419');

  expect(translateErrorCode('account_suspended')).toBe(
    'Esta cuenta está suspendida. Para apelar, escribe al correo que aparece en los Términos.',
  );
});

it('has no text for an unknown error code', () => {
  expect(translateErrorCode('no_such_code')).toBeUndefined();
});
