import { View } from 'react-native';

import { Button } from '@/components/Button';
import { openExternalUrl } from '@/components/openExternalUrl';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ATTRIBUTIONS } from './attributions';

function ExternalLink({ name, url }: { name: string; url: string }) {
  return (
    <Button
      role="link"
      size="small"
      variant="outline"
      icon="open-outline"
      label={name}
      onPress={() => openExternalUrl(url)}
    />
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <PageHeading
        title={t('settings.credits.heading')}
        subtitle={t('settings.credits.subtitle')}
      />
      {ATTRIBUTIONS.map(({ subject, name, url, license }) => (
        <View key={subject} className="mt-gap gap-1 border-t border-divider pt-4">
          <Text role="heading" variant="rowTitle">
            {t(`settings.credits.${subject}.title`)}
          </Text>
          <Text color="foreground-muted">{t(`settings.credits.${subject}.description`)}</Text>
          <View className="flex-row flex-wrap gap-x-2">
            <ExternalLink name={name} url={url} />
            <ExternalLink {...license} />
          </View>
        </View>
      ))}
    </ScreenLayout>
  );
}
