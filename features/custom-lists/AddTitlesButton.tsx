import { useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { saveListItem } from '@/features/lists/actions';
import { TitlePicker } from '@/features/titles/TitlePicker';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { removeItem } from './actions';

interface AddTitlesButtonProps {
  listId: string;
  items: Schemas['ListItem'][];
}

/** A full list shows the limit instead of the button. */
export function AddTitlesButton({ listId, items }: AddTitlesButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { maxCount } = LIMITS.listItems;
  const titleIds = items.map((item) => item.titleId);

  function removeTitle(title: Schemas['TitleSummary']) {
    const index = titleIds.indexOf(title.id);
    const item = items[index];
    if (item) removeItem(listId, item, index);
  }

  return (
    <>
      {items.length < maxCount ? (
        <Button icon="add" label={t('customLists.addTitles')} onPress={() => setIsOpen(true)} />
      ) : (
        <Notice message={t('lists.errors.list_item_limit_reached')} />
      )}
      {isOpen && (
        <TitlePicker
          heading={t('customLists.addTitles')}
          selection={{ titleIds, maxCount, onDeselect: removeTitle }}
          onSelect={(title) => saveListItem(listId, title)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
