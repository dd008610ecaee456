import { ConfirmSheet } from '@/components/ConfirmSheet';
import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { openEditor } from '@/features/article-editor/editorNavigation';
import { getListStatus } from '@/features/article-editor/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteArticle, useUnpublishArticle } from './actions';
import type { OwnArticle } from './useOwnArticles';

export interface ArticleSheet {
  name: 'menu' | 'unpublish' | 'delete';
  article: OwnArticle;
}

interface ArticleOptionsProps {
  sheet: ArticleSheet | undefined;
  onChangeSheet: (sheet: ArticleSheet | undefined) => void;
}

function ArticleMenu({
  article,
  onChangeSheet,
}: { article: OwnArticle } & Pick<ArticleOptionsProps, 'onChangeSheet'>) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  return (
    <>
      <MenuRow
        icon="create-outline"
        label={t(article.status === 'draft' ? 'myWriting.continueWriting' : 'common.edit')}
        onPress={() => closeSheet(() => openEditor(article.id))}
      />
      {article.status === 'published' && (
        <MenuRow
          icon="eye-off-outline"
          label={t('myWriting.unpublish')}
          onPress={() => closeSheet(() => onChangeSheet({ name: 'unpublish', article }))}
        />
      )}
      <MenuRow
        isDestructive
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => closeSheet(() => onChangeSheet({ name: 'delete', article }))}
      />
    </>
  );
}

/** An article's menu and the confirmations that follow it. */
export function ArticleOptions({ sheet, onChangeSheet }: ArticleOptionsProps) {
  const { t } = useTranslation();
  const unpublication = useUnpublishArticle();
  if (!sheet) return null;

  const { article } = sheet;
  const title = article.title || t('articleEditor.untitled');
  const closeSheet = () => onChangeSheet(undefined);

  switch (sheet.name) {
    case 'menu':
      return (
        <Sheet title={title} onClose={closeSheet}>
          <ArticleMenu article={article} onChangeSheet={onChangeSheet} />
        </Sheet>
      );
    case 'unpublish':
      return (
        <ConfirmSheet
          title={t('myWriting.unpublishTitle')}
          message={t('myWriting.unpublishMessage')}
          confirmLabel={t('myWriting.unpublish')}
          onConfirm={() => unpublication.mutate(article.id)}
          onClose={closeSheet}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          isDestructive
          title={t(`myWriting.deleteTitles.${getListStatus(article)}`)}
          message={t('myWriting.deleteMessage', { title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteArticle(article)}
          onClose={closeSheet}
        />
      );
  }
}
