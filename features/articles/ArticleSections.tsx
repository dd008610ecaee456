import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton } from '@/components/Skeleton';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ArticleCard } from './ArticleCard';
import { ArticleCardsSkeleton } from './ArticleSkeletons';
import { FeaturedArticleCard } from './FeaturedArticleCard';
import { getArticleListQueryOptions, type ArticleFilters } from './queries';

const SECTION_ARTICLE_COUNT = 3;

type ArticleSectionProps = {
  heading: string;
  articles: Schemas['ArticleSummary'][] | undefined;
  featuredArticle?: Schemas['ArticleSummary'];
  onSeeAll?: () => void;
};

function getSectionQueryOptions(filters: ArticleFilters) {
  return getArticleListQueryOptions({ ...filters, limit: SECTION_ARTICLE_COUNT });
}

function ArticleSection({
  heading,
  articles = [],
  featuredArticle,
  onSeeAll,
}: ArticleSectionProps) {
  const { t } = useTranslation();

  if (!featuredArticle && articles.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={heading}
        action={onSeeAll && { label: t('common.seeAll'), onPress: onSeeAll }}
      />
      {featuredArticle && (
        <View className="pb-2">
          <FeaturedArticleCard article={featuredArticle} />
        </View>
      )}
      {articles.map((article, index) => (
        <View key={article.id}>
          {index > 0 && <Divider />}
          <ArticleCard article={article} />
        </View>
      ))}
    </View>
  );
}

/** The latest articles in the reader's language, or in any language while that one has none. */
export function HomeArticlesSection() {
  const { t, locale } = useTranslation();
  const localeQuery = useInfiniteQuery(getSectionQueryOptions({ language: locale }));
  const isLocaleEmpty = localeQuery.data?.length === 0;
  const fallbackQuery = useInfiniteQuery({ ...getSectionQueryOptions({}), enabled: isLocaleEmpty });
  const { data = [], isLoading } = isLocaleEmpty ? fallbackQuery : localeQuery;
  const [featuredArticle, ...otherArticles] = data;

  if (isLoading) {
    return (
      <View>
        <SectionTitle title={t('articles.latest')} />
        <Skeleton className="h-56 rounded-card" />
        <ArticleCardsSkeleton cardCount={SECTION_ARTICLE_COUNT - 1} />
      </View>
    );
  }
  return (
    <ArticleSection
      heading={t('articles.latest')}
      featuredArticle={featuredArticle}
      articles={otherArticles}
      onSeeAll={() => router.push('/articles')}
    />
  );
}

export function TitleArticlesSection({ title }: { title: Schemas['TitleSummary'] }) {
  const { t } = useTranslation();
  const { data, hasNextPage } = useInfiniteQuery(getSectionQueryOptions({ titleId: title.id }));

  return (
    <ArticleSection
      heading={t('articles.heading')}
      articles={data}
      onSeeAll={hasNextPage ? () => router.push(`/articles?titleId=${title.id}`) : undefined}
    />
  );
}

export function RelatedArticlesSection({ articleId }: { articleId: string }) {
  const { t } = useTranslation();
  const { data } = useInfiniteQuery(getSectionQueryOptions({ relatedToId: articleId }));

  return <ArticleSection heading={t('articles.related')} articles={data} />;
}
