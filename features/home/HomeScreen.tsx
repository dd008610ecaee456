import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PosterCarouselSkeleton } from '@/components/PosterCarouselSkeleton';
import { QueryView } from '@/components/QueryView';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Skeleton } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import { Wordmark } from '@/components/Wordmark';
import { startArticle } from '@/features/article-editor/editorNavigation';
import { HomeArticlesSection } from '@/features/articles/ArticleSections';
import { NotificationBell } from '@/features/notifications/NotificationBell';
import { CollectionCarousel } from '@/features/titles/CollectionCarousel';
import { EmptyCatalogView } from '@/features/titles/EmptyCatalogView';
import { titleCollectionsQueryOptions } from '@/features/titles/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { FeaturedTitleCard } from './FeaturedTitleCard';
import { selectFeaturedTitle } from './selectFeaturedTitle';

function HomeSkeleton() {
  return (
    <View className="gap-4">
      <Skeleton className="h-56 rounded-card" />
      <PosterCarouselSkeleton />
      <PosterCarouselSkeleton />
    </View>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const collectionsQuery = useQuery(titleCollectionsQueryOptions);

  return (
    <ScreenLayout
      isScrollable
      header={
        <TabHeader
          title={<Wordmark />}
          actions={
            <>
              <IconButton
                icon="add"
                label={t('articleEditor.writeArticle')}
                onPress={() => startArticle()}
              />
              <NotificationBell />
            </>
          }
        />
      }
      onRefresh={() => collectionsQuery.refetch({ throwOnError: true })}
    >
      <QueryView query={collectionsQuery} skeleton={<HomeSkeleton />}>
        {(collections) => {
          const featuredTitle = selectFeaturedTitle(
            collections[0]?.titles ?? [],
            collectionsQuery.dataUpdatedAt,
          );
          if (!featuredTitle) {
            return <EmptyCatalogView onRetry={() => void collectionsQuery.refetch()} />;
          }
          return (
            <View className="gap-4">
              <FeaturedTitleCard title={featuredTitle} />
              {collections.map((collection) => (
                <CollectionCarousel key={collection.key} collection={collection} />
              ))}
              <HomeArticlesSection />
            </View>
          );
        }}
      </QueryView>
    </ScreenLayout>
  );
}
