import { View } from 'react-native';

import { PosterCarousel } from '@/components/PosterCarousel';
import { SectionTitle } from '@/components/SectionTitle';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { openBrowseScreen } from './browseFilters';

export function CollectionCarousel({ collection }: { collection: Schemas['TitleCollection'] }) {
  const { t } = useTranslation();

  return (
    <View>
      <SectionTitle
        title={t(`titles.collections.${collection.key}`)}
        action={{
          label: t('common.seeAll'),
          onPress: () => openBrowseScreen({ collection: collection.key }),
        }}
      />
      <PosterCarousel titles={collection.titles} />
    </View>
  );
}
