import { router } from 'expo-router';
import { useState } from 'react';

import type { MenuAction } from '@/components/ActionMenu';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { navigateBack } from '@/components/navigateBack';
import { ContentMenu } from '@/features/contents/ContentMenu';
import { getShareMessage } from '@/features/lists/getShareMessage';
import { ListSharingSheet } from '@/features/lists/ListSharingSheet';
import { deleteListMutation } from '@/features/lists/mutations';
import { saveEdit } from '@/features/mutations/saveEdit';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ListImageSheet } from './ListImageSheet';

interface ListMenuProps {
  list: Schemas['List'];
  items: Schemas['ListItem'][];
  isEditable?: boolean;
}

export function ListMenu({ list, items, isEditable = false }: ListMenuProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'sharing' | 'image' | 'deletion' | null>(null);

  function unmountSheet() {
    setOpenSheet(null);
  }

  function deleteList() {
    navigateBack();
    saveEdit(deleteListMutation, { listId: list.id });
  }

  const actions: MenuAction[] = [];
  if (!list.isPublic && !list.isHidden) {
    actions.push({
      icon: 'share-outline',
      label: t('common.share'),
      onPress: () => setOpenSheet('sharing'),
    });
  }
  if (items.length > 0) {
    actions.push({
      icon: 'image-outline',
      label: t('imageSharing.heading'),
      onPress: () => setOpenSheet('image'),
    });
  }
  if (isEditable) {
    actions.push(
      {
        icon: 'create-outline',
        label: t('customLists.form.editHeading'),
        onPress: () => router.push(`/lists/${list.id}/edit`),
      },
      {
        icon: 'trash-outline',
        label: t('lists.edits.delete'),
        isDestructive: true,
        onPress: () => setOpenSheet('deletion'),
      },
    );
  }

  return (
    <>
      <ContentMenu
        content={list}
        type="list"
        shareMessage={list.isPublic ? getShareMessage(list, t) : undefined}
        actions={actions}
      />
      {openSheet === 'sharing' && <ListSharingSheet list={list} onClose={unmountSheet} />}
      {openSheet === 'image' && <ListImageSheet list={list} items={items} onClose={unmountSheet} />}
      {openSheet === 'deletion' && (
        <ConfirmSheet
          isDestructive
          title={t('customLists.deletion.title')}
          message={t('customLists.deletion.message', { list: list.name })}
          confirmLabel={t('common.delete')}
          onConfirm={deleteList}
          onClose={unmountSheet}
        />
      )}
    </>
  );
}
