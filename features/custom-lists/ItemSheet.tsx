import { useState } from 'react';

import { FormField } from '@/components/FormField';
import { MenuRow } from '@/components/MenuRow';
import { SectionTitle } from '@/components/SectionTitle';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { LIMITS } from '@/lib/api/generated/limits';
import type { Schemas } from '@/lib/api/types';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { validateLength } from './listFormValues';

interface ItemActions {
  onMoveToTop: () => void;
  onMoveToBottom: () => void;
  onRemove: (note: string) => void;
}

interface ItemSheetProps extends ItemActions {
  item: Schemas['ListItem'];
  /** Receives the typed note however the sheet is closed, so that a swipe discards nothing. */
  onClose: (note: string) => void;
}

interface ItemFormProps extends ItemActions {
  name: string;
  note: string;
  onChangeNote: (note: string) => void;
}

function ItemForm({
  name,
  note,
  onChangeNote,
  onMoveToTop,
  onMoveToBottom,
  onRemove,
}: ItemFormProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const error = validateLength(note, LIMITS.listNote, t);
  const rowProps = { accessory: null, disabled: error !== null };

  return (
    <>
      <SectionTitle
        title={name}
        action={error ? undefined : { label: t('common.done'), onPress: () => closeSheet() }}
      />
      <FormField
        multiline
        label={t('customLists.item.note')}
        placeholder={t('customLists.item.notePlaceholder')}
        value={note}
        error={error}
        maxCharacterCount={LIMITS.listNote.maxLength}
        onChangeText={onChangeNote}
      />
      <MenuRow
        {...rowProps}
        icon="arrow-up"
        label={t('customLists.item.moveToTop')}
        onPress={() => closeSheet(onMoveToTop)}
      />
      <MenuRow
        {...rowProps}
        icon="arrow-down"
        label={t('customLists.item.moveToBottom')}
        onPress={() => closeSheet(onMoveToBottom)}
      />
      <MenuRow
        {...rowProps}
        isDestructive
        icon="trash-outline"
        label={t('customLists.item.remove')}
        onPress={() => closeSheet(() => onRemove(note))}
      />
    </>
  );
}

export function ItemSheet({ item, onClose, ...actions }: ItemSheetProps) {
  const [note, setNote] = useState(item.note);

  return (
    <Sheet label={item.title.name} onClose={() => onClose(note.trim())}>
      <ItemForm name={item.title.name} note={note} onChangeNote={setNote} {...actions} />
    </Sheet>
  );
}
