import { View } from 'react-native';

import { RemoteImage } from '@/components/RemoteImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ContentCounts } from '@/features/comments/ContentCounts';
import { AuthorByline } from '@/features/contents/AuthorByline';
import type { Schemas } from '@/lib/api/types';
import { useFormatter } from '@/lib/i18n/useFormatter';

import { openArticle } from './articleNavigation';
import { ArticleOverline } from './ArticleOverline';
import { getArticleCover } from './getArticleCover';

/** The width of a 16:9 cover that fills the square thumbnail. */
const COVER_DISPLAY_WIDTH = 142;
const HEADLINE_STYLE = { fontSize: 21, lineHeight: 24 };

interface ArticleCardProps {
  article: Schemas['ArticleSummary'];
  /** `profile` leaves out the author. */
  variant?: 'feed' | 'profile';
}

export function ArticleCard({ article, variant = 'feed' }: ArticleCardProps) {
  const { formatRelativeTime } = useFormatter();
  const cover = getArticleCover(article);

  return (
    <View className="pb-1 pt-4">
      {variant === 'feed' && (
        <View className="pb-2.5">
          <AuthorByline
            author={article.author}
            size="small"
            subtitle={formatRelativeTime(article.publishedAt ?? article.createdAt)}
          />
        </View>
      )}
      <Touchable className="gap-2" onPress={() => openArticle(article)}>
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-1.5">
            <ArticleOverline article={article} />
            <Text variant="articleTitle" numberOfLines={4} style={HEADLINE_STYLE}>
              {article.title}
            </Text>
          </View>
          {cover && (
            <RemoteImage
              {...cover}
              displayWidth={COVER_DISPLAY_WIDTH}
              className="h-20 w-20 rounded-poster"
            />
          )}
        </View>
        <Text color="foreground-muted" numberOfLines={2}>
          {article.excerpt}
        </Text>
      </Touchable>
      <ContentCounts content={article} type="article" />
    </View>
  );
}
