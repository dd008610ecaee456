import Constants from 'expo-constants';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { listSettingsSections } from './settingsSections';

export function SettingsScreen() {
  const { t, locale } = useTranslation();
  const sections = listSettingsSections(useCurrentUser(), locale);

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />}>
      <PageHeading title={t('settings.heading')} />
      {sections.map(({ title, rows }) => (
        <View key={title} className="pt-4">
          <Text role="heading" variant="overline" color="foreground-subtle">
            {title}
          </Text>
          {rows.map(({ href, ...rowProps }, rowIndex) => (
            <Fragment key={rowProps.label}>
              {rowIndex > 0 && <Divider />}
              <MenuRow {...rowProps} onPress={() => router.push(href)} />
            </Fragment>
          ))}
        </View>
      ))}
      <View className="grow items-center justify-end pt-section">
        <Wordmark size="small" />
        <Text variant="metadata">{Constants.expoConfig?.version}</Text>
      </View>
    </ScreenLayout>
  );
}
