import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconList } from '@/components/IconList';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** Offers the export, and says what deleting the account removes and keeps. */
export function DeletionSummary() {
  const { t } = useTranslation();

  return (
    <View className="gap-4 pt-gap">
      <Card tint="accent" className="gap-1">
        <Text variant="rowTitle">{t('account.deletion.export.title')}</Text>
        <Text color="foreground-muted">{t('account.deletion.export.message')}</Text>
        <Button
          size="small"
          icon="download-outline"
          label={t('account.deletion.export.action')}
          className="mt-1 self-start"
          onPress={() => router.push('/export')}
        />
      </Card>
      <View>
        <SectionTitle title={t('account.deletion.removed.title')} />
        <IconList
          items={[
            {
              icon: 'person-outline',
              color: 'danger',
              text: t('account.deletion.removed.profile'),
            },
            { icon: 'star-outline', color: 'danger', text: t('account.deletion.removed.history') },
            {
              icon: 'create-outline',
              color: 'danger',
              text: t('account.deletion.removed.content'),
            },
          ]}
        />
      </View>
      <View>
        <SectionTitle title={t('account.deletion.retained.title')} />
        <IconList
          items={[
            { icon: 'chatbubble-outline', text: t('account.deletion.retained.comments') },
            { icon: 'people-outline', text: t('account.deletion.retained.communities') },
            { icon: 'film-outline', text: t('account.deletion.retained.titles') },
          ]}
        />
      </View>
      <Text variant="metadata">{t('account.deletion.timing')}</Text>
    </View>
  );
}
