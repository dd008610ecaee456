import { useState } from 'react';
import { View } from 'react-native';

import { MenuRow } from '@/components/MenuRow';
import { OptionSheet } from '@/components/OptionSheet';
import { LANGUAGE_OPTIONS } from '@/features/settings/languageOptions';
import type { Locale } from '@/lib/i18n/locales';
import { useTranslation } from '@/lib/i18n/useTranslation';

interface LanguageRowProps {
  language: Locale;
  onChange: (language: Locale) => void;
}

export function LanguageRow({ language, onChange }: LanguageRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View className="border-y border-divider">
      <MenuRow
        label={t('articleEditor.publish.language')}
        value={LANGUAGE_OPTIONS.find(({ value }) => value === language)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('articleEditor.publish.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
