import { I18n } from 'i18n-js';

import { getRegionalLanguageTag, type Locale } from './locales';
import { getLocale } from './localeStore';
import { memoizeByLocale } from './memoizeByLocale';
import { MESSAGES, type Translator } from './messages';

function createTranslator(locale: Locale): Translator {
  const i18n = new I18n({ [locale]: MESSAGES[locale] }, { locale });
  const countFormat = new Intl.NumberFormat(getRegionalLanguageTag(locale));

  // The plural form is selected from the numeric `count`, so it is formatted only afterwards.
  const interpolateValues = i18n.interpolate;
  i18n.interpolate = (instance, message, values) => {
    const formattedValues: Record<string, unknown> = { ...values };
    if (typeof values.count === 'number') {
      formattedValues.count = countFormat.format(values.count);
    }
    return interpolateValues(instance, message, formattedValues);
  };

  return (key: string, values?: object) => i18n.t(key, { ...values });
}

export const getTranslator = memoizeByLocale(createTranslator);

/** Translates into the current locale. Components call `useTranslation`, which re-renders. */
export const translate: Translator = (key, ...valueArguments) =>
  getTranslator(getLocale())(key, ...valueArguments);

/** Returns the text for an error `code`, or undefined when no namespace's `errors` map has it. */
export function translateErrorCode(code: string): string | undefined {
  return MESSAGES[getLocale()].errors[code];
}
