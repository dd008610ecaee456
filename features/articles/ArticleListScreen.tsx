import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ChipRow } from '@/components/ChipRow';
import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { FilterChip } from '@/components/FilterChip';
import { OptionChip } from '@/components/OptionChip';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { PageHeading } from '@/components/PageHeading';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { openNewArticle } from '@/features/article-editor/editorNavigation';
import { LANGUAGE_OPTIONS } from '@/features/settings/languageOptions';
import { useTitleSummary } from '@/features/titles/useTitleSummary';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ArticleCard } from './ArticleCard';
import { ArticleCardsSkeleton } from './ArticleSkeletons';
import { getArticleListQueryOptions, type ArticleFilters } from './queries';

const TAG_FILTERS = [undefined, 'news', 'opinion'] as const;
const SKELETON_CARD_COUNT = 4;

type FilterProps = {
  filters: ArticleFilters;
  onChange: (filters: ArticleFilters) => void;
};

function TitleHeading({ titleId }: { titleId: string }) {
  const { t } = useTranslation();
  const { data: title } = useTitleSummary(titleId);

  return <PageHeading title={t('articles.heading')} subtitle={title?.name} />;
}

function FilterChips({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {TAG_FILTERS.map((tag) => (
        <FilterChip
          key={tag ?? 'all'}
          label={t(`articles.filters.${tag ?? 'all'}`)}
          isSelected={filters.tag === tag}
          onPress={() => onChange({ ...filters, tag })}
        />
      ))}
      <OptionChip
        label={t('articles.filters.language')}
        clearLabel={t('articles.filters.anyLanguage')}
        options={[...LANGUAGE_OPTIONS]}
        value={filters.language ?? null}
        onChange={(language) => onChange({ ...filters, language: language ?? undefined })}
      />
    </ChipRow>
  );
}

function NoArticlesView({ filters, onChange }: FilterProps) {
  const { t } = useTranslation();

  if (filters.tag ?? filters.language) {
    return (
      <EmptyView
        icon="funnel-outline"
        title={t('articles.noMatchTitle')}
        message={t('articles.noMatchMessage')}
        action={{ label: t('lists.filters.clear'), onPress: () => onChange({}) }}
      />
    );
  }
  return (
    <EmptyView
      icon="newspaper-outline"
      title={t('articles.emptyTitle')}
      message={t('articles.emptyMessage')}
      action={{ label: t('articles.write'), onPress: openNewArticle }}
    />
  );
}

/** Lists all articles, or those linked to `titleId`. */
export function ArticleListScreen({ titleId }: { titleId?: string }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState<ArticleFilters>({});
  const query = useInfiniteQuery(getArticleListQueryOptions({ ...filters, titleId }));

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          actions={
            <IconButton
              icon="create-outline"
              label={t('articles.write')}
              onPress={openNewArticle}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        keyExtractor={(article) => article.id}
        renderItem={({ item }) => <ArticleCard article={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            {titleId ? (
              <TitleHeading titleId={titleId} />
            ) : (
              <PageHeading title={t('articles.heading')} subtitle={t('articles.subtitle')} />
            )}
            <FilterChips filters={filters} onChange={setFilters} />
          </>
        }
        skeleton={<ArticleCardsSkeleton cardCount={SKELETON_CARD_COUNT} />}
        emptyView={<NoArticlesView filters={filters} onChange={setFilters} />}
      />
    </ScreenLayout>
  );
}
