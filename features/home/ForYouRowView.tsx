import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { MenuRow } from '@/components/MenuRow';
import { PosterCarousel } from '@/components/PosterCarousel';
import { SectionTitle } from '@/components/SectionTitle';
import { FeaturedArticleCard } from '@/features/articles/FeaturedArticleCard';
import { CollectionCarousel } from '@/features/titles/CollectionCarousel';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { ForYouRow } from './buildForYouRows';
import { FeaturedTitleCard } from './FeaturedTitleCard';
import { FeedCard } from './FeedCard';

export function ForYouRowView({ row, onOpenTrends }: { row: ForYouRow; onOpenTrends: () => void }) {
  const { t } = useTranslation();

  switch (row.type) {
    case 'featuredArticle':
      return (
        <View className="pt-4">
          <FeaturedArticleCard article={row.article} />
        </View>
      );
    case 'featuredTitle':
      return (
        <View className="pt-4">
          <FeaturedTitleCard title={row.title} />
        </View>
      );
    case 'trending':
      return (
        <View className="pb-5 pt-2.5">
          <SectionTitle
            title={t('home.trending')}
            action={{ label: t('common.seeAll'), onPress: onOpenTrends }}
          />
          <PosterCarousel titles={row.titles} />
        </View>
      );
    case 'collection':
      return (
        <View className="pb-5 pt-2.5">
          <CollectionCarousel collection={row.collection} />
        </View>
      );
    case 'articlesLink':
      return (
        <View className="py-2">
          <MenuRow
            icon="newspaper-outline"
            label={t('articles.latest')}
            description={t('articles.subtitle')}
            onPress={() => router.push('/articles')}
          />
        </View>
      );
    case 'card':
      return <FeedCard item={row.item} />;
  }
}

export function ForYouSeparator({ leadingItem }: { leadingItem: ForYouRow }) {
  const isFeatured = leadingItem.type === 'featuredArticle' || leadingItem.type === 'featuredTitle';
  return isFeatured ? null : <Divider />;
}
