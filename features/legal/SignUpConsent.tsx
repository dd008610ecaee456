import { router } from 'expo-router';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { LEGAL_DOCUMENTS } from './legalDocuments';

export function SignUpConsent() {
  const { t } = useTranslation();

  return (
    <View className="border-t border-divider pt-4">
      <Text variant="metadata">{t('legal.consent')}</Text>
      <View className="flex-row flex-wrap gap-x-gutter">
        {LEGAL_DOCUMENTS.map(({ name, href }) => (
          <TextButton
            key={name}
            label={t(`legal.${name}.shortTitle`)}
            onPress={() => router.push(href)}
          />
        ))}
      </View>
    </View>
  );
}
