import { getFormatter, type Formatter } from './formatter';
import { useLocale } from './localeStore';

/** The result changes identity only when the locale changes. */
export function useFormatter(): Formatter {
  return getFormatter(useLocale());
}
