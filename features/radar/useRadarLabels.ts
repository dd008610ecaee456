import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import { LIMITS } from '@/lib/api/generated/limits';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { GenreRatings, Radar } from './computeRadar';

export function useRadarLabels() {
  const { t } = useTranslation();
  const { formatScore } = useFormatter();
  const { getGenreLabel } = useCatalogLabels();

  function getAxisLabels(axis: GenreRatings) {
    const values = { genre: getGenreLabel(axis.genre), score: formatScore(axis.roundedMean) };
    return { ...values, description: t('radar.axis', { ...values, count: axis.items.length }) };
  }

  function describeTopGenres(sentence: 'leading' | 'topRated' | 'popular', radar: Radar): string {
    const [first = '', second] = radar.topAxes.map((axis) => getGenreLabel(axis.genre));
    return second === undefined
      ? t(`radar.${sentence}.oneGenre`, { first })
      : t(`radar.${sentence}.twoGenres`, { first, second });
  }

  /** Names the leading genres, or says what the chart still needs. */
  function summarizeRadar(radar: Radar): string {
    if (radar.axes.length > 0) return describeTopGenres('leading', radar);
    const count = Math.max(LIMITS.radar.minRatingCount - radar.ratingCount, 0);
    return t('radar.rateMore', { count });
  }

  return { getAxisLabels, describeTopGenres, summarizeRadar };
}
