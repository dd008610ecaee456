import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { VisitorView } from '@/components/VisitorView';
import { MAX_FILE_MEGABYTES } from '@/features/imports/fileLimits';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useDataExport } from './useDataExport';

const SECTIONS = [
  { name: 'library', icon: 'star', color: 'accent' },
  { name: 'writing', icon: 'create', color: 'coral' },
  { name: 'account', icon: 'people', color: 'info' },
] as const;

export function ExportScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [includesMedia, setIncludesMedia] = useState(true);
  const dataExport = useDataExport();

  if (!user) {
    return (
      <ScreenLayout isScrollable header={<ScreenHeader />}>
        <VisitorView
          icon="download-outline"
          title={t('dataExport.heading')}
          message={t('dataExport.visitorMessage')}
        />
      </ScreenLayout>
    );
  }

  const footer = (
    <>
      {dataExport.isPending && (
        <Text aria-live="polite" variant="metadata" className="pb-1 text-center">
          {t('dataExport.preparing')}
        </Text>
      )}
      <Button
        icon="download-outline"
        label={t('dataExport.download')}
        isLoading={dataExport.isPending}
        onPress={() => dataExport.mutate({ includesMedia })}
      />
    </>
  );

  return (
    <ScreenLayout isScrollable header={<ScreenHeader />} footer={footer}>
      <View className="gap-gap">
        <PageHeading title={t('dataExport.heading')} subtitle={t('dataExport.subtitle')} />
        {SECTIONS.map(({ name, icon, color }) => (
          <Card key={name} tint={color} className="flex-row items-center gap-3.5">
            <Icon name={icon} color={color} />
            <View className="flex-1 gap-0.5">
              <Text variant="rowTitle">{t(`dataExport.${name}.title`)}</Text>
              <Text variant="metadata" color="foreground-muted">
                {t(`dataExport.${name}.description`)}
              </Text>
            </View>
          </Card>
        ))}
        <SwitchRow
          label={t('dataExport.media.title')}
          description={t('dataExport.media.description', { megabytes: MAX_FILE_MEGABYTES })}
          value={includesMedia}
          onChange={setIncludesMedia}
        />
        <Notice icon="lock-closed-outline" message={t('dataExport.privacy')} />
      </View>
    </ScreenLayout>
  );
}
