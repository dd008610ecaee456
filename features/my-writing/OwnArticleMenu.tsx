import { useState } from 'react';

import { ActionMenu, type MenuAction } from '@/components/ActionMenu';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { openEditor } from '@/features/article-editor/editorNavigation';
import { getListStatus } from '@/features/article-editor/queries';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { deleteArticle, useUnpublishArticle } from './actions';
import type { OwnArticle } from './useOwnArticles';

export function OwnArticleMenu({ article }: { article: OwnArticle }) {
  const { t } = useTranslation();
  const unpublication = useUnpublishArticle();
  const [confirmationName, setConfirmationName] = useState<'unpublish' | 'delete' | null>(null);
  const closeConfirmation = () => setConfirmationName(null);
  const title = article.title || t('articles.untitled');

  const editAction: MenuAction = {
    icon: 'create-outline',
    label: t(article.status === 'draft' ? 'myWriting.continueWriting' : 'common.edit'),
    onPress: () => openEditor(article.id),
  };
  const unpublishAction: MenuAction = {
    icon: 'eye-off-outline',
    label: t('myWriting.unpublish'),
    onPress: () => setConfirmationName('unpublish'),
  };
  const deleteAction: MenuAction = {
    icon: 'trash-outline',
    label: t('common.delete'),
    isDestructive: true,
    onPress: () => setConfirmationName('delete'),
  };

  return (
    <>
      <ActionMenu
        variant="plain"
        title={title}
        label={t('myWriting.options', { title })}
        actions={
          article.status === 'published'
            ? [editAction, unpublishAction, deleteAction]
            : [editAction, deleteAction]
        }
      />
      {confirmationName === 'unpublish' && (
        <ConfirmSheet
          title={t('myWriting.unpublishTitle')}
          message={t('myWriting.unpublishMessage')}
          confirmLabel={t('myWriting.unpublish')}
          onConfirm={() => unpublication.mutate(article.id)}
          onClose={closeConfirmation}
        />
      )}
      {confirmationName === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t(`myWriting.deleteTitles.${getListStatus(article)}`)}
          message={t('myWriting.deleteMessage', { title })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteArticle(article)}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
