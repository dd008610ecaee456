import type { Locale } from './locales';

/** Calls `createValue` at most once per locale. Constructing Intl objects is slow on Hermes. */
export function memoizeByLocale<Value>(
  createValue: (locale: Locale) => Value,
): (locale: Locale) => Value {
  const valuesByLocale: Partial<Record<Locale, Value>> = {};
  return (locale) => (valuesByLocale[locale] ??= createValue(locale));
}
