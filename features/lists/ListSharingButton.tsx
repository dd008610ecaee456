import { useState } from 'react';

import { Button } from '@/components/Button';
import { useIsNarrowWindow } from '@/components/useIsNarrowWindow';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { ListSharingSheet } from './ListSharingSheet';
import { useOwnList } from './useOwnLists';

/** Shows whether one of the user's lists is public, and opens the sheet that shares it. */
export function ListSharingButton({ listId }: { listId: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const list = useOwnList(listId);
  if (!list) return null;

  const visibilityLabel = t(list.isPublic ? 'lists.public' : 'lists.private');
  const visibilityIcon = list.isPublic ? 'globe-outline' : 'lock-closed-outline';
  return (
    <>
      <Button
        size="small"
        variant="outline"
        icon={isNarrow ? undefined : visibilityIcon}
        label={visibilityLabel}
        aria-label={t('lists.sharing.current', { visibility: visibilityLabel })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ListSharingSheet list={list} onClose={() => setIsOpen(false)} />}
    </>
  );
}
