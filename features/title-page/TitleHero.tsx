import { View } from 'react-native';

import { joinMetadata } from '@/components/joinMetadata';
import { PosterImage } from '@/components/PosterImage';
import { Text } from '@/components/Text';
import { useCatalogLabels } from '@/features/titles/useCatalogLabels';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { SHADOWS } from '@/lib/theme/tokens';

export const HERO_POSTER_WIDTH = 136;
/** Leaves room on the metadata line for the runtime, which arrives with the detail. */
const MAX_GENRE_COUNT = 2;

type TitleHeroProps = {
  /** A summary until the detail has loaded. */
  title: Schemas['TitleSummary'] & Partial<Schemas['Title']>;
};

export function TitleHero({ title }: TitleHeroProps) {
  const { t } = useTranslation();
  const format = useFormatter();
  const { getGenreLabel } = useCatalogLabels();

  const metadata = joinMetadata([
    title.year,
    title.genres.slice(0, MAX_GENRE_COUNT).map(getGenreLabel).join(', '),
    title.runtimeMinutes && format.formatRuntime(title.runtimeMinutes),
    title.seasonCount && t('titles.seasonCount', { count: title.seasonCount }),
  ]);

  return (
    <View className="-mt-9 items-center gap-1">
      <View className="mb-3 rounded-poster" style={{ boxShadow: SHADOWS.raised }}>
        <PosterImage title={title} width={HERO_POSTER_WIDTH} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title.name}
      </Text>
      {title.originalName !== title.name && (
        <Text variant="metadata" weight="medium" color="foreground-muted" className="text-center">
          {title.originalName}
        </Text>
      )}
      <Text variant="metadata" color="foreground-muted" className="text-center">
        {metadata}
      </Text>
    </View>
  );
}
