import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { AverageRating } from '@/components/AverageRating';
import { EmptyView } from '@/components/EmptyView';
import { PosterCarousel } from '@/components/PosterCarousel';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { isRatedItem } from './computeRadar';
import { excludeListedTitles } from './excludeListedTitles';
import { getSuggestionsQueryOptions } from './queries';
import type { OwnRadar } from './useRadar';
import { useRadarLabels } from './useRadarLabels';

type TitleSummary = Schemas['TitleSummary'];

interface SuggestionRowProps {
  kind: keyof Schemas['Suggestions'];
  titles: TitleSummary[];
  radar: OwnRadar;
}

function SuggestionRow({ kind, titles, radar }: SuggestionRowProps) {
  const { t } = useTranslation();
  const { getAxisLabels, describeTopGenres } = useRadarLabels();

  function renderReason(title: TitleSummary) {
    const axis = radar.topAxes.find(({ genre }) => title.genres.includes(genre));
    return (
      <View className="gap-0.5">
        {kind === 'topRated' && <AverageRating average={title.avgRating} />}
        {axis && <Text variant="metadata">{t('radar.reason', getAxisLabels(axis))}</Text>}
      </View>
    );
  }

  if (titles.length === 0) return null;
  return (
    <View>
      <SectionTitle title={t(`radar.${kind}.heading`)} subtitle={describeTopGenres(kind, radar)} />
      <PosterCarousel titles={titles} renderCaption={renderReason} />
    </View>
  );
}

export function Suggestions({ radar }: { radar: OwnRadar }) {
  const { t } = useTranslation();
  const suggestionsQuery = useQuery(getSuggestionsQueryOptions(radar.topAxes));

  function renderSuggestions(suggestions: Schemas['Suggestions']) {
    // The response predates pending edits and those made since it was cached.
    const topRated = excludeListedTitles(
      suggestions.topRated,
      radar.watchedItems.filter(isRatedItem),
    );
    const popular = excludeListedTitles(suggestions.popular, radar.watchedItems);

    if (topRated.length === 0 && popular.length === 0) {
      return (
        <EmptyView
          title={t('radar.noSuggestionsTitle')}
          message={t('radar.noSuggestionsMessage')}
          action={{ label: t('lists.findTitles'), onPress: () => router.navigate('/explore') }}
        />
      );
    }
    return (
      <View className="gap-4">
        <SuggestionRow kind="topRated" titles={topRated} radar={radar} />
        <SuggestionRow kind="popular" titles={popular} radar={radar} />
      </View>
    );
  }

  return (
    <QueryView isInline query={suggestionsQuery} skeleton={<PosterCarouselSkeleton />}>
      {renderSuggestions}
    </QueryView>
  );
}
