import type { Locale } from './locales';
import { useLocale } from './localeStore';
import type { Translator } from './messages';
import { getTranslator } from './translate';

/** `t` changes identity only when the locale changes, so it is safe in dependency arrays. */
export function useTranslation(): { t: Translator; locale: Locale } {
  const locale = useLocale();
  return { t: getTranslator(locale), locale };
}
