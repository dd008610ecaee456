import { memo, useMemo } from 'react';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { OptionChip } from '@/components/OptionChip';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { getDecade, type ListFilters } from './filterListItems';
import { SortChip } from './SortChip';
import type { SystemTemplate } from './systemLists';

const KIND_FILTERS = [null, 'movie', 'show'] as const;
const MIN_AVERAGE_FILTERS = [4.5, 4, 3.5, 3];

interface ListChipRowProps {
  template: SystemTemplate;
  /** The unfiltered list. Only values that occur in it are offered. */
  items: Schemas['ListItem'][];
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
}

function listDistinctDescending(values: (number | null)[]): number[] {
  return [...new Set(values)].filter((value) => value !== null).sort((left, right) => right - left);
}

export const ListChipRow = memo(function ListChipRow({
  template,
  items,
  filters,
  onChange,
}: ListChipRowProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { getGenreLabel } = useCatalogLabels();
  const { genres, decades, scores } = useMemo(
    () => ({
      genres: [...new Set(items.flatMap((item) => item.title.genres))],
      decades: listDistinctDescending(items.map((item) => getDecade(item.title.year))),
      scores: listDistinctDescending(items.map((item) => item.score)),
    }),
    [items],
  );

  return (
    <ChipRow>
      <SortChip template={template} />
      {KIND_FILTERS.map((kind) => (
        <FilterChip
          key={kind ?? 'all'}
          label={t(`lists.filters.kinds.${kind ?? 'all'}`)}
          isSelected={filters.kind === kind}
          onPress={() => onChange({ ...filters, kind })}
        />
      ))}
      <OptionChip
        label={t('lists.filters.genre')}
        clearLabel={t('lists.filters.anyGenre')}
        options={genres
          .map((genre) => ({ value: genre, label: getGenreLabel(genre) }))
          .sort((left, right) => format.compareText(left.label, right.label))}
        value={filters.genre}
        onChange={(genre) => onChange({ ...filters, genre })}
      />
      <OptionChip
        label={t('lists.filters.decade')}
        clearLabel={t('lists.filters.anyDecade')}
        options={decades.map((decade) => ({
          value: decade,
          label: t('lists.filters.decadeName', { decade }),
        }))}
        value={filters.decade}
        onChange={(decade) => onChange({ ...filters, decade })}
      />
      {template === 'watched' ? (
        <OptionChip<number | 'unrated'>
          label={t('lists.filters.rating')}
          clearLabel={t('lists.filters.anyRating')}
          options={[
            ...scores.map((score) => ({
              value: score,
              label: t('lists.filters.starCount', { count: score }),
            })),
            { value: 'unrated', label: t('common.notRated') },
          ]}
          value={filters.score}
          onChange={(score) => onChange({ ...filters, score })}
        />
      ) : (
        <OptionChip
          label={t('lists.filters.rating')}
          clearLabel={t('lists.filters.anyRating')}
          options={MIN_AVERAGE_FILTERS.map((score) => ({
            value: score,
            label: t('lists.filters.minAverage', { score: format.formatScore(score) }),
          }))}
          value={filters.minAverage}
          onChange={(minAverage) => onChange({ ...filters, minAverage })}
        />
      )}
    </ChipRow>
  );
});
