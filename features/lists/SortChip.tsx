import { Fragment, memo, useCallback, useState } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { FilterChip } from '@/components/FilterChip';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { updateListPreferences, useListPreferencesStore } from './listPreferences';
import type { ListSort, SortField } from './sortListItems';
import { SYSTEM_LISTS, type SystemTemplate } from './systemLists';

interface SortChipProps {
  template: SystemTemplate;
}

function useListSort(template: SystemTemplate): ListSort {
  return useListPreferencesStore((state) => state[template].sort);
}

function SortOptions({ template }: SortChipProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();
  const sort = useListSort(template);

  function changeSort(changes: Partial<ListSort>) {
    updateListPreferences(template, { sort: { ...sort, ...changes } });
  }

  function selectField(field: SortField) {
    changeSort({ field });
    closeSheet();
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('lists.sort.heading')}>
        {SYSTEM_LISTS[template].sortFields.map((field) => (
          <Fragment key={field}>
            <RadioRow
              label={t(`lists.sort.fields.${field}`)}
              isSelected={field === sort.field}
              onPress={() => selectField(field)}
            />
            <Divider />
          </Fragment>
        ))}
      </View>
      <SwitchRow
        label={t('lists.sort.reverse')}
        value={sort.isReversed}
        onChange={(isReversed) => changeSort({ isReversed })}
      />
    </>
  );
}

/** A selection renders the options again, but not the sheet around them. */
const SortSheet = memo(function SortSheet({
  template,
  onClose,
}: SortChipProps & { onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <Sheet title={t('lists.sort.heading')} onClose={onClose}>
      <SortOptions template={template} />
    </Sheet>
  );
});

export const SortChip = memo(function SortChip({ template }: SortChipProps) {
  const { t } = useTranslation();
  const sort = useListSort(template);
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
