import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { ArtworkLayout } from '@/components/ArtworkLayout';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { SectionTitle } from '@/components/SectionTitle';
import { openEditor } from '@/features/article-editor/editorNavigation';
import { ReaderBar } from '@/features/comments/ReaderBar';
import { ContentMenu } from '@/features/contents/ContentMenu';
import { HiddenNotice } from '@/features/contents/HiddenNotice';
import { LinkedTitles } from '@/features/contents/LinkedTitles';
import { isUnavailableError } from '@/lib/api/ApiError';
import type { Schemas } from '@/lib/api/types';
import { useCurrentUser } from '@/lib/auth/useCurrentUser';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ArticleBackdrop } from './ArticleBackdrop';
import { ArticleContent } from './ArticleContent';
import { ArticleHeader } from './ArticleHeader';
import { getOpenedSummary } from './articleNavigation';
import { RelatedArticlesSection } from './ArticleSections';
import { ArticleSkeleton } from './ArticleSkeletons';
import { getArticleQueryOptions } from './queries';

type ArticleProps = { article: Schemas['Article'] };

function ArticleMenu({ article }: ArticleProps) {
  const { t } = useTranslation();
  const isAuthor = useCurrentUser()?.id === article.userId;
  const editAction = {
    label: t('common.edit'),
    icon: 'create-outline',
    onPress: () => openEditor(article.id),
  } as const;

  return (
    <ContentMenu
      content={article}
      type="article"
      variant="overlay"
      shareMessage={article.status === 'published' ? article.title : undefined}
      actions={isAuthor ? [editAction] : []}
    />
  );
}

function StatusNotice({ article }: ArticleProps) {
  const { t } = useTranslation();

  if (article.status === 'draft' && !article.isHidden) {
    return <Notice icon="lock-closed-outline" message={t('articles.draftNotice')} />;
  }
  return <HiddenNotice content={article} />;
}

function LinkedTitlesSection({ article }: ArticleProps) {
  const { t } = useTranslation();

  return (
    <View className="gap-4 border-t border-divider pt-gap">
      <View>
        <SectionTitle title={t('articles.linkedTitles')} />
        <LinkedTitles titles={article.titles} />
      </View>
      <RelatedArticlesSection articleId={article.id} />
    </View>
  );
}

export function ArticleScreen({ articleId }: { articleId: string }) {
  const query = useQuery(getArticleQueryOptions(articleId));
  const isAvailable = !isUnavailableError(query.error);
  const loadedArticle = isAvailable ? query.data : undefined;
  const summary = isAvailable ? (query.data ?? getOpenedSummary(articleId)) : undefined;

  return (
    <View className="flex-1">
      <ArtworkLayout
        title={summary?.title}
        backdrop={summary && <ArticleBackdrop article={summary} />}
        actions={loadedArticle && <ArticleMenu article={loadedArticle} />}
      >
        {summary && !loadedArticle && (
          <View className="pb-4">
            <ArticleHeader article={summary} readingMinutes={summary.readingMinutes} />
          </View>
        )}
        <QueryView query={query} skeleton={<ArticleSkeleton hasHeader={!summary} />}>
          {(article) => (
            <View className="gap-section">
              <ArticleContent article={article} notice={<StatusNotice article={article} />} />
              {article.titles.length > 0 && <LinkedTitlesSection article={article} />}
            </View>
          )}
        </QueryView>
      </ArtworkLayout>
      {loadedArticle && loadedArticle.status !== 'draft' && (
        <ReaderBar content={loadedArticle} type="article" shareMessage={loadedArticle.title} />
      )}
    </View>
  );
}
