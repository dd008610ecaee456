import { router } from 'expo-router';

import { MenuRow } from '@/components/MenuRow';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

export function NoticesLink({ detail: { id, summary } }: { detail: Schemas['ImportDetail'] }) {
  const { t } = useTranslation();

  if (summary.noticeCount === 0) {
    return null;
  }
  return (
    <MenuRow
      icon="alert-circle-outline"
      label={t('imports.notices.link', { count: summary.noticeCount })}
      description={t('imports.notices.subtitle')}
      onPress={() => router.push(`/import/${id}/notices`)}
    />
  );
}
