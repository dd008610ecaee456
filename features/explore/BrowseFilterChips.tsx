import { View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { OptionChip } from '@/components/OptionChip';
import type { BrowseFilters } from '@/features/titles/browseFilters';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useFacetOptions } from './useFacetOptions';

type BrowseFilterChipsProps = {
  filters: BrowseFilters;
  onChange: (filters: BrowseFilters) => void;
};

export function BrowseFilterChips({ filters, onChange }: BrowseFilterChipsProps) {
  const { t } = useTranslation();
  const { kinds, genres, decades, countries } = useFacetOptions(filters);

  return (
    <View className="pb-gap">
      <ChipRow>
        <OptionChip
          label={t('titles.kind')}
          clearLabel={t('explore.anyKind')}
          options={kinds}
          value={filters.kind ?? null}
          onChange={(kind) => onChange({ ...filters, kind: kind ?? undefined })}
        />
        <OptionChip
          label={t('lists.filters.genre')}
          clearLabel={t('lists.filters.anyGenre')}
          options={genres}
          value={filters.genre ?? null}
          onChange={(genre) => onChange({ ...filters, genre: genre ?? undefined })}
        />
        <OptionChip
          label={t('lists.filters.decade')}
          clearLabel={t('lists.filters.anyDecade')}
          options={decades}
          value={filters.decade ?? null}
          onChange={(decade) => onChange({ ...filters, decade: decade ?? undefined })}
        />
        <OptionChip
          label={t('titles.country')}
          clearLabel={t('explore.anyCountry')}
          options={countries}
          value={filters.country ?? null}
          onChange={(country) => onChange({ ...filters, country: country ?? undefined })}
        />
      </ChipRow>
    </View>
  );
}
