import { getLocales } from 'expo-localization';

export const LOCALES = ['en-US', 'es-419', 'pt-BR'] as const;

export type Locale = (typeof LOCALES)[number];

const DEFAULT_LOCALE: Locale = 'en-US';

function findLocaleByLanguage(languageCode: string | null): Locale | undefined {
  return LOCALES.find((locale) => locale.startsWith(`${languageCode}-`));
}

/** Maps any `es-*` device to es-419, any `pt-*` device to pt-BR and the rest to en-US. */
export function getDeviceLocale(): Locale {
  return findLocaleByLanguage(getLocales()[0].languageCode) ?? DEFAULT_LOCALE;
}

/**
 * Returns the language tag for numbers and times. It carries the device's region when the device
 * shares the language of `locale`, because Mexico writes 3.5 and Argentina 3,5.
 */
export function getRegionalLanguageTag(locale: Locale): string {
  const { languageCode, regionCode } = getLocales()[0];
  const sharesLanguage = findLocaleByLanguage(languageCode) === locale;
  return sharesLanguage && regionCode ? `${languageCode}-${regionCode}` : locale;
}
