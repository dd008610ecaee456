import { OptionSheet } from '@/components/OptionSheet';
import { setLocale } from '@/lib/i18n/localeStore';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { LANGUAGE_OPTIONS } from './languageOptions';

export function LanguageSheet() {
  const { t, locale } = useTranslation();

  return (
    <OptionSheet
      title={t('settings.language')}
      options={LANGUAGE_OPTIONS}
      value={locale}
      onSelect={setLocale}
    />
  );
}
