import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { openExternalUrl } from '@/components/openExternalUrl';
import { TabSelector } from '@/components/TabSelector';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

const SOURCE_TABS = [
  { value: 'letterboxd', label: 'Letterboxd' },
  { value: 'imdb', label: 'IMDb' },
] as const;
const EXPORT_URLS = {
  letterboxd: 'https://letterboxd.com/settings/data/',
  imdb: 'https://www.imdb.com/list/ratings',
};
const STEP_NAMES = ['open', 'download', 'choose'] as const;

export function SourceInstructions() {
  const { t } = useTranslation();
  const [source, setSource] = useState<keyof typeof EXPORT_URLS>('letterboxd');

  return (
    <View className="gap-4">
      <TabSelector tabs={SOURCE_TABS} value={source} onChange={setSource} />
      {STEP_NAMES.map((stepName, stepIndex) => (
        <View key={stepName} className="flex-row items-center gap-3.5">
          <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-accent/15">
            <Text variant="label" weight="bold" color="accent">
              {stepIndex + 1}
            </Text>
          </View>
          <Text className="flex-1">{t(`imports.start.${source}.${stepName}`)}</Text>
        </View>
      ))}
      <Button
        variant="secondary"
        size="small"
        icon="open-outline"
        label={t(`imports.start.${source}.link`)}
        onPress={() => openExternalUrl(EXPORT_URLS[source])}
        className="self-start"
      />
    </View>
  );
}
