import type { Locale } from '@/lib/i18n/locales';

/** Each language is named in itself, so that it can be found from any other. */
export const LANGUAGE_OPTIONS: readonly { value: Locale; label: string; detail: string }[] = [
  { value: 'en-US', label: 'English', detail: 'United States' },
  { value: 'es-419', label: 'Español', detail: 'Latinoamérica' },
  { value: 'pt-BR', label: 'Português', detail: 'Brasil' },
];
