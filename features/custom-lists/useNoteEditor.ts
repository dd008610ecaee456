import { useState } from 'react';

import { showToast } from '@/components/showToast';
import { saveListItem } from '@/features/lists/actions';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { translate } from '@/lib/i18n/translate';
import { countCharacters } from '@/lib/text/countCharacters';

type ListItem = Schemas['ListItem'];

/** Tracks the item whose sheet is open. A note that is too long to save reappears when it reopens. */
export function useNoteEditor(listId: string) {
  const [openedItem, setOpenedItem] = useState<ListItem | null>(null);
  const [unsavedNotes, setUnsavedNotes] = useState<Partial<Record<string, string>>>({});

  function closeItem(note: string) {
    if (!openedItem) return;

    const isTooLong = countCharacters(note) > LIMITS.listNote.maxLength;
    setOpenedItem(null);
    setUnsavedNotes({ ...unsavedNotes, [openedItem.titleId]: isTooLong ? note : undefined });
    if (isTooLong) {
      showToast({
        message: translate('customLists.item.noteNotSaved'),
        action: { label: translate('common.edit'), onPress: () => setOpenedItem(openedItem) },
      });
    } else if (note !== openedItem.note) {
      saveListItem(listId, openedItem.title, { note });
    }
  }

  const editedItem = openedItem && {
    ...openedItem,
    note: unsavedNotes[openedItem.titleId] ?? openedItem.note,
  };
  return { editedItem, openItem: setOpenedItem, closeItem };
}
