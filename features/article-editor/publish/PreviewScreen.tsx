import { ArtworkLayout } from '@/components/ArtworkLayout';
import { Notice } from '@/components/Notice';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ArticleBackdrop } from '@/features/articles/ArticleBackdrop';
import { ArticleContent } from '@/features/articles/ArticleContent';
import { ArticleSkeleton } from '@/features/articles/ArticleSkeletons';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { DraftView } from '../DraftView';

/** Renders the draft with the reader's own components. It needs no connection. */
export function PreviewScreen({ articleId }: { articleId: string }) {
  const { t } = useTranslation();

  return (
    <DraftView
      articleId={articleId}
      fallbackHeader={<ScreenHeader />}
      skeleton={<ArticleSkeleton hasHeader />}
    >
      {(draft, author) => (
        <ArtworkLayout
          title={t('articleEditor.publish.preview')}
          backdrop={<ArticleBackdrop article={draft} />}
        >
          <ArticleContent
            article={{ ...draft, author }}
            notice={
              <Notice icon="eye-outline" message={t('articleEditor.publish.previewNotice')} />
            }
          />
        </ArtworkLayout>
      )}
    </DraftView>
  );
}
