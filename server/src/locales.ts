import { z } from 'zod';

export const localeSchema = z.enum(['en-US', 'es-419', 'pt-BR']).meta({ id: 'Locale' });
export type Locale = z.infer<typeof localeSchema>;

const DEFAULT_LOCALE: Locale = 'en-US';

function getLanguage(languageTag: string): string | undefined {
  return languageTag.toLowerCase().split('-')[0];
}

/** Returns the locale that shares its language with the earliest of `languageTags`. */
export function selectLocale(languageTags: string[]): Locale {
  const matches = languageTags.flatMap((languageTag) =>
    localeSchema.options.filter((locale) => getLanguage(locale) === getLanguage(languageTag)),
  );
  return matches[0] ?? DEFAULT_LOCALE;
}
