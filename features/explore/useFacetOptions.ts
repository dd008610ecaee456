import { useQuery } from '@tanstack/react-query';

import type { BrowseFilters } from '@/features/titles/browseFilters';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { titleFacetsQueryOptions } from './queries';

type FacetOption<Value> = { value: Value; label: string; isSelected: boolean };

function createOptions<Value>(
  values: Value[] | undefined,
  selectedValue: Value | undefined,
  getLabel: (value: Value) => string,
): FacetOption<Value>[] {
  const offeredValues = new Set(values);
  if (selectedValue !== undefined) offeredValues.add(selectedValue);
  return [...offeredValues].map((value) => ({
    value,
    label: getLabel(value),
    isSelected: value === selectedValue,
  }));
}

/** Labels the values that the catalog has. Those in `filters` are there even before they load. */
export function useFacetOptions(filters: BrowseFilters = {}) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { getCountryLabel, getGenreLabel } = useCatalogLabels();
  const { data: facets } = useQuery(titleFacetsQueryOptions);

  function compareLabels(left: { label: string }, right: { label: string }): number {
    return format.compareText(left.label, right.label);
  }

  return {
    genres: createOptions(facets?.genres, filters.genre, getGenreLabel).sort(compareLabels),
    countries: createOptions(facets?.countries, filters.country, getCountryLabel).sort(
      compareLabels,
    ),
    decades: createOptions(facets?.decades, filters.decade, (decade) =>
      t('lists.filters.decadeName', { decade }),
    ),
    kinds: createOptions(facets?.kinds, filters.kind, (kind) => t(`lists.filters.kinds.${kind}`)),
  };
}
