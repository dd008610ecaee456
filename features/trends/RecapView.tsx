import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PosterCarousel } from '@/components/PosterCarousel';
import { SectionTitle } from '@/components/SectionTitle';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { TrendRow } from './TrendRow';

const ENTRY_COUNT_ABOVE_SHOWS = 5;

function OnAirSection({ shows }: { shows: Schemas['TitleSummary'][] }) {
  const { t } = useTranslation();

  if (shows.length === 0) return null;
  return (
    <View className="pb-5">
      <Divider className="mb-2.5" />
      <SectionTitle title={t('trends.onAirShows')} />
      <PosterCarousel titles={shows} />
    </View>
  );
}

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

  const lastTopEntry = recap.entries.slice(0, ENTRY_COUNT_ABOVE_SHOWS).at(-1);
  return recap.entries.map((entry, index) => (
    <Fragment key={entry.titleId}>
      {index > 0 && <Divider />}
      <TrendRow entry={entry} />
      {entry === lastTopEntry && <OnAirSection shows={recap.onAirShows} />}
    </Fragment>
  ));
}
