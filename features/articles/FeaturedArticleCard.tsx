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
      overline={<ArticleOverline article={article} />}
      onPress={() => openArticle(article)}
    >
      <Text variant="articleTitle" numberOfLines={3}>
        {article.title}
      </Text>
      <Text variant="metadata" color="foreground-muted" numberOfLines={1}>
        {`@${article.author.handle}`}
      </Text>
    </ArtworkCard>
  );
}
