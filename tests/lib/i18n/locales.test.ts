import { getDeviceLocale, getRegionalLanguageTag } from '@/lib/i18n/locales';

function mockDeviceLocale(languageTag: string) {
  const [languageCode, regionCode = null] = languageTag.split('-');
  jest
    .spyOn(jest.requireActual('expo-localization'), 'getLocales')
    .mockReturnValue([{ languageCode, regionCode }]);
}

it.each([
  ['es-MX', 'es-419'],
  ['es-ES', 'es-419'],
  ['pt-PT', 'pt-BR'],
  ['en-GB', 'en-US'],
  ['fr-FR', 'en-US'],
])('maps a %s device to %s', (deviceTag, expectedLocale) => {
  mockDeviceLocale(deviceTag);

  expect(getDeviceLocale()).toBe(expectedLocale);
});

it.each([
  ['es-AR', 'es-AR'],
  ['es-MX', 'es-MX'],
  ['es', 'es-419'],
  ['pt-BR', 'es-419'],
])('formats Spanish on a %s device as %s', (deviceTag, expectedTag) => {
  mockDeviceLocale(deviceTag);

  expect(getRegionalLanguageTag('es-419')).toBe(expectedTag);
});
