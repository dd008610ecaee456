import { Fragment, memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { FilterChip } from '@/components/FilterChip';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { updateListSort, useListPreferencesStore } from './listPreferences';
import type { SortField } from './sortListItems';
import { SYSTEM_LISTS, type SystemTemplate } from './systemLists';

interface SortChipProps {
  template: SystemTemplate;
}

function SortFieldRow({ template, field }: SortChipProps & { field: SortField }) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const isSelected = useListPreferencesStore((state) => state[template].sort.field === field);

  function selectField() {
    updateListSort(template, { field });
    closeSheet();
  }

  return (
    <RadioRow
      label={t(`lists.sort.fields.${field}`)}
      isSelected={isSelected}
      onPress={selectField}
    />
  );
}

function ReverseOrderRow({ template }: SortChipProps) {
  const { t } = useTranslation();
  const isReversed = useListPreferencesStore((state) => state[template].sort.isReversed);

  return (
    <SwitchRow
      label={t('lists.sort.reverse')}
      value={isReversed}
      onChange={(value) => updateListSort(template, { isReversed: value })}
    />
  );
}

/** Each row reads its own state, so that a selection does not render the whole sheet. */
const SortSheet = memo(function SortSheet({
  template,
  onClose,
}: SortChipProps & { onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('lists.sort.heading')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('lists.sort.heading')}>
        {SYSTEM_LISTS[template].sortFields.map((field) => (
          <Fragment key={field}>
            <SortFieldRow template={template} field={field} />
            <Divider />
          </Fragment>
        ))}
      </View>
      <ReverseOrderRow template={template} />
    </Sheet>
  );
});

export const SortChip = memo(function SortChip({ template }: SortChipProps) {
  const { t } = useTranslation();
  const sort = useListPreferencesStore((state) => state[template].sort);
  const [isOpen, setIsOpen] = useState(false);
  const handleClose = useCallback(() => setIsOpen(false), []);
  const fieldLabel = t(`lists.sort.fields.${sort.field}`);

  return (
    <>
      <FilterChip
        icon={sort.isReversed ? 'arrow-up' : 'swap-vertical'}
        label={fieldLabel}
        aria-label={t('lists.sort.current', { field: fieldLabel })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SortSheet template={template} onClose={handleClose} />}
    </>
  );
});
