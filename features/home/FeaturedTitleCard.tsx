import { View } from 'react-native';

import { ArtworkCard } from '@/components/ArtworkCard';
import { AverageRating } from '@/components/AverageRating';
import { joinMetadata } from '@/components/joinMetadata';
import { Text } from '@/components/Text';
import { useRatingShortcut } from '@/components/useRatingShortcut';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { openTitle } from '@/lib/titles/titleNavigation';

export function FeaturedTitleCard({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const ratingShortcut = useRatingShortcut(title);

  return (
    <ArtworkCard
      isTitleBackdrop
      path={title.backdropUrl}
      placeholderColor={title.dominantColor}
      onPress={() => openTitle(title)}
      overline={<Text variant="overline">{t('home.featuredToday')}</Text>}
      {...ratingShortcut}
    >
      <Text variant="articleTitle" numberOfLines={3}>
        {title.name}
      </Text>
      <View className="flex-row items-center gap-gap">
        <Text variant="metadata" color="foreground-muted" numberOfLines={1} className="flex-1">
          {joinMetadata([title.year, title.directorName ?? t(`common.titleKinds.${title.kind}`)])}
        </Text>
        <AverageRating average={title.avgRating} />
      </View>
    </ArtworkCard>
  );
}
