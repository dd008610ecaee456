import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { showToast } from '@/components/showToast';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/lib/api/getErrorMessage';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ATTRIBUTIONS } from './attributions';

function ExternalLink({ name, url }: { name: string; url: string }) {
  function openLink() {
    openURL(url).catch((error: unknown) => showToast({ message: getErrorMessage(error) }));
  }

  return (
    <Button
      role="link"
      size="small"
      variant="outline"
      icon="open-outline"
      label={name}
      onPress={openLink}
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
