import { View } from 'react-native';

import { SectionTitle } from '@/components/SectionTitle';
import { openBrowseScreen } from '@/features/titles/browseFilters';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { FactRow } from './FactRow';

export function DetailsSection({ title }: { title: Schemas['Title'] }) {
  const { t } = useTranslation();
  const { getCountryLabel, getGenreLabel } = useCatalogLabels();

  return (
    <View>
      <SectionTitle title={t('titles.details')} />
      <FactRow
        label={t('titles.kind')}
        values={[
          {
            label: t(`common.titleKinds.${title.kind}`),
            onPress: () => openBrowseScreen({ kind: title.kind }),
          },
        ]}
      />
      <FactRow
        label={t('titles.country')}
        values={title.countries.map((country) => ({
          label: getCountryLabel(country),
          onPress: () => openBrowseScreen({ country }),
        }))}
      />
      <FactRow
        label={t('titles.genres')}
        values={title.genres.map((genre) => ({
          label: getGenreLabel(genre),
          onPress: () => openBrowseScreen({ genre }),
        }))}
      />
    </View>
  );
}
