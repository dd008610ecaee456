import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { PageHeading } from '@/components/PageHeading';
import { PosterGrid } from '@/components/PosterGrid';
import { PosterGridSkeleton } from '@/components/PosterGridSkeleton';
import { ProgressRow } from '@/components/ProgressRow';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { starterTitlesQueryOptions } from '@/features/titles/queries';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { isRatedItem } from './computeRadar';
import { excludeListedTitles } from './excludeListedTitles';
import type { OwnRadar } from './useRadar';
import { useRadarLabels } from './useRadarLabels';

const { minRatingCount } = LIMITS.radar;

function ProgressCard({ radar }: { radar: OwnRadar }) {
  const { t } = useTranslation();
  const { summarizeRadar } = useRadarLabels();
  const { ratingCount } = radar;
  const isBelowMinimum = ratingCount < minRatingCount;

  return (
    <Card tint="accent" className="my-2 gap-1">
      <Text role="heading" aria-live="polite" variant="section">
        {summarizeRadar(radar)}
      </Text>
      <Text color="foreground-muted">
        {t(isBelowMinimum ? 'radar.rateMoreMessage' : 'radar.noGenreMessage')}
      </Text>
      {isBelowMinimum && (
        <View className="pt-2">
          <ProgressRow
            progress={ratingCount / minRatingCount}
            label={t('radar.progress', { ratingCount, minRatingCount })}
          />
        </View>
      )}
    </Card>
  );
}

interface RateMoreViewProps {
  radar: OwnRadar;
  onSelectTitle: (title: Schemas['TitleSummary']) => void;
}

/** Replaces the chart with titles to rate: the user's unrated watched titles, then popular ones. */
export function RateMoreView({ radar, onSelectTitle }: RateMoreViewProps) {
  const { t } = useTranslation();
  const starterTitlesQuery = useQuery(starterTitlesQueryOptions);
  const titles = [
    ...radar.watchedItems.filter((item) => !isRatedItem(item)).map((item) => item.title),
    ...excludeListedTitles(starterTitlesQuery.data ?? [], radar.watchedItems),
  ];

  return (
    <PosterGrid
      items={titles}
      getTitle={(title) => title}
      onPressItem={onSelectTitle}
      ListHeaderComponent={
        <View>
          <PageHeading title={t('radar.heading')} />
          <ProgressCard radar={radar} />
          <SectionTitle
            title={t('radar.titlesToRate')}
            subtitle={t('radar.titlesToRateHint')}
            action={{ label: t('radar.search'), onPress: () => router.navigate('/explore') }}
          />
        </View>
      }
      ListFooterComponent={
        <QueryView isInline query={starterTitlesQuery} skeleton={<PosterGridSkeleton />}>
          {() => null}
        </QueryView>
      }
    />
  );
}
