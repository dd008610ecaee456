import { Divider } from '@/components/Divider';
import { EmptyView } from '@/components/EmptyView';
import { PagedList } from '@/components/PagedList';
import { openNewArticle } from '@/features/article-editor/editorNavigation';
import type { ListStatus } from '@/features/article-editor/queries';
import { ReviewDraftRow } from '@/features/reviews/ReviewDraftRow';
import { useReviewDrafts } from '@/features/reviews/useReviewDrafts';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { OwnArticleRow } from './OwnArticleRow';
import { useOwnArticles } from './useOwnArticles';
import { WritingListSkeleton } from './WritingListSkeleton';

function getUpdateTime({ updatedAt }: { updatedAt: string | null }): number {
  return updatedAt ? Date.parse(updatedAt) : 0;
}

/** Lists the user's articles of `status`, last edited first. The drafts include review drafts. */
export function WritingList({ status }: { status: ListStatus }) {
  const { t } = useTranslation();
  const { query, articles } = useOwnArticles(status);
  const reviewDrafts = useReviewDrafts().data ?? [];
  const items = [...articles, ...(status === 'draft' ? reviewDrafts : [])].sort(
    (first, second) => getUpdateTime(second) - getUpdateTime(first),
  );

  return (
    <PagedList
      query={query}
      items={items}
      keyExtractor={(item) => ('titleId' in item ? item.titleId : item.id)}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) =>
        'titleId' in item ? (
          <ReviewDraftRow key={item.titleId} draft={item} />
        ) : (
          <OwnArticleRow article={item} />
        )
      }
      skeleton={<WritingListSkeleton />}
      emptyView={
        <EmptyView
          icon="create-outline"
          title={t(`myWriting.emptyTitles.${status}`)}
          message={t(`myWriting.emptyMessages.${status}`)}
          action={{ label: t('articles.write'), onPress: openNewArticle }}
        />
      }
    />
  );
}
