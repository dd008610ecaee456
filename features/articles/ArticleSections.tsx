import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { SectionTitle } from '@/components/SectionTitle';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ArticleCard } from './ArticleCard';
import { getArticleListQueryOptions, type ArticleFilters } from './queries';

const SECTION_ARTICLE_COUNT = 3;

type ArticleSectionProps = {
  heading: string;
  articles: Schemas['ArticleSummary'][] | undefined;
  onSeeAll?: () => void;
};

function getSectionQueryOptions(filters: ArticleFilters) {
  return getArticleListQueryOptions({ ...filters, limit: SECTION_ARTICLE_COUNT });
}

function ArticleSection({ heading, articles = [], onSeeAll }: ArticleSectionProps) {
  const { t } = useTranslation();

  if (articles.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionTitle
        title={heading}
        action={onSeeAll && { label: t('common.seeAll'), onPress: onSeeAll }}
      />
      {articles.map((article, index) => (
        <View key={article.id}>
          {index > 0 && <Divider />}
          <ArticleCard article={article} />
        </View>
      ))}
    </View>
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
