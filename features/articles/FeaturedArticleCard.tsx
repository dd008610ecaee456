import { View } from 'react-native';

import { ArtworkCard } from '@/components/ArtworkCard';
import { Text } from '@/components/Text';
import type { Schemas } from '@/lib/api/types';

import { ArticleCard } from './ArticleCard';
import { openArticle } from './articleNavigation';
import { ArticleOverline } from './ArticleOverline';
import { getArticleCover } from './getArticleCover';

/** The headline over the cover. An article without any image gets the plain card. */
export function FeaturedArticleCard({ article }: { article: Schemas['ArticleSummary'] }) {
  const cover = getArticleCover(article);

  if (!cover) {
    return <ArticleCard article={article} />;
  }
  return (
    <ArtworkCard
      {...cover}
      isTitleBackdrop={!article.coverImage}
      onPress={() => openArticle(article)}
    >
      {/* The background keeps the contrast over a light cover, above the darkest part of the scrim. */}
      <View className="self-start rounded-md bg-background/80 px-1.5 py-0.5">
        <ArticleOverline article={article} />
      </View>
      <Text variant="articleTitle" numberOfLines={3} className="pt-1">
        {article.title}
      </Text>
      <Text variant="metadata" color="foreground-muted" numberOfLines={1}>
        {`@${article.author.handle}`}
      </Text>
    </ArtworkCard>
  );
}
