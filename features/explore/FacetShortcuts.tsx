import { View } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { SectionTitle } from '@/components/SectionTitle';
import { openBrowseScreen } from '@/features/titles/browseFilters';
import type { Locale } from '@/lib/i18n/locales';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { useFacetOptions } from './useFacetOptions';

const KIND_ICONS = { movie: 'film-outline', show: 'tv-outline' } as const;

/** The reader's region comes first. The browse screen offers every country. */
const FEATURED_COUNTRIES: Record<Locale, string[]> = {
  'en-US': ['US', 'GB', 'MX', 'BR', 'JP', 'KR', 'FR', 'AR', 'ES', 'IT'],
  'es-419': ['MX', 'AR', 'CO', 'CL', 'BR', 'ES', 'US', 'JP', 'KR', 'FR'],
  'pt-BR': ['BR', 'AR', 'MX', 'US', 'JP', 'KR', 'GB', 'FR', 'ES', 'IT'],
};

export function GenreShortcuts() {
  const { kinds, genres } = useFacetOptions();

  return (
    <View className="min-h-touch">
      <ChipRow>
        {kinds.map(({ value: kind, label }) => (
          <FilterChip
            key={kind}
            icon={KIND_ICONS[kind]}
            label={label}
            onPress={() => openBrowseScreen({ kind })}
          />
        ))}
        {genres.map(({ value: genre, label }) => (
          <FilterChip key={genre} label={label} onPress={() => openBrowseScreen({ genre })} />
        ))}
      </ChipRow>
    </View>
  );
}

export function DecadeShortcuts() {
  const { t } = useTranslation();
  const { decades } = useFacetOptions();

  if (decades.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('explore.decades')} />
      <ChipRow>
        {decades.map(({ value: decade, label }) => (
          <FilterChip key={decade} label={label} onPress={() => openBrowseScreen({ decade })} />
        ))}
      </ChipRow>
    </View>
  );
}

export function CountryShortcuts() {
  const { t, locale } = useTranslation();
  const { countries } = useFacetOptions();
  const featuredCountries = FEATURED_COUNTRIES[locale].flatMap((code) =>
    countries.filter(({ value }) => value === code),
  );

  if (featuredCountries.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle title={t('explore.countries')} />
      <ChipRow>
        {featuredCountries.map(({ value: country, label }) => (
          <FilterChip key={country} label={label} onPress={() => openBrowseScreen({ country })} />
        ))}
      </ChipRow>
    </View>
  );
}
