import { router } from 'expo-router';

import { IconAction } from '@/components/IconAction';
import { MenuRow } from '@/components/MenuRow';
import { useSheet } from '@/components/SheetContext';
import type { Schemas } from '@/lib/api/types';
import { requireSignIn } from '@/lib/auth/requireSignIn';
import { useTranslation } from '@/lib/i18n/useTranslation';
import { saveOpenedTitle } from '@/lib/titles/openedTitles';

import { useListMemberships } from './useListMemberships';

interface TitleProps {
  title: Schemas['TitleSummary'];
}

function openAddToListSheet(title: Schemas['TitleSummary']): void {
  saveOpenedTitle(title);
  requireSignIn(() => router.push(`/sheets/add-to-list/${title.id}`));
}

export function AddToListAction({ title }: TitleProps) {
  const { t } = useTranslation();

  return (
    <IconAction
      icon="albums-outline"
      label={t('customLists.membership.shortAction')}
      onPress={() => openAddToListSheet(title)}
    />
  );
}

/** Must be inside a `Sheet`, which it closes before it opens its own. */
export function AddToListRow({ title }: TitleProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const count = useListMemberships(title.id).data?.filter(({ item }) => item).length ?? 0;

  return (
    <MenuRow
      icon="albums-outline"
      label={t('customLists.membership.action')}
      value={count > 0 ? t('customLists.membership.listCount', { count }) : undefined}
      onPress={() => closeSheet(() => openAddToListSheet(title))}
    />
  );
}
