import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { MenuRow } from '@/components/MenuRow';
import { SectionTitle } from '@/components/SectionTitle';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { importsQueryOptions } from './queries';

const STATUS_ICONS = {
  parsing: 'hourglass-outline',
  preview: 'document-text-outline',
  importing: 'hourglass-outline',
  completed: 'checkmark-circle-outline',
  failed: 'alert-circle-outline',
} as const;

export function RecentImports() {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const records = useQuery(importsQueryOptions).data ?? [];

  if (records.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('imports.start.recent')} />
      {records.map(({ id, fileName, status, createdAt }) => (
        <MenuRow
          key={id}
          icon={STATUS_ICONS[status]}
          label={fileName}
          description={joinMetadata([
            t(`imports.statuses.${status}`),
            formatRelativeTime(createdAt),
          ])}
          onPress={() => router.push(`/import/${id}`)}
        />
      ))}
    </View>
  );
}
