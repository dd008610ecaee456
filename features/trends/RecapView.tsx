import { router } from 'expo-router';
import { Fragment } from 'react';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { TrendRow } from './TrendRow';

export function RecapView({ recap }: { recap: Schemas['TrendRecap'] | null }) {
  const { t } = useTranslation();

  if (!recap) {
    return (
      <EmptyView
        icon="trending-up"
        title={t('trends.empty.title')}
        message={t('trends.empty.message')}
        action={{ label: t('trends.empty.action'), onPress: () => router.navigate('/explore') }}
      />
    );
  }
  return recap.entries.map((entry, index) => (
    <Fragment key={entry.titleId}>
      {index > 0 && <Divider />}
      <TrendRow entry={entry} />
    </Fragment>
  ));
}
