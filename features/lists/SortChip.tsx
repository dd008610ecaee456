import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { FilterChip } from '@/components/FilterChip';
import { RadioRow } from '@/components/RadioRow';
import { Sheet } from '@/components/Sheet';
import { useSheet } from '@/components/SheetContext';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/lib/i18n/useTranslation';

import type { ListSort, SortField } from './sortListItems';

interface SortChipProps {
  fields: readonly SortField[];
  sort: ListSort;
  onChange: (sort: ListSort) => void;
}

function SortOptions({ fields, sort, onChange }: SortChipProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  function selectField(field: SortField) {
    onChange({ ...sort, field });
    closeSheet();
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('lists.sort.heading')}>
        {fields.map((field) => (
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
        onChange={(isReversed) => onChange({ ...sort, isReversed })}
      />
    </>
  );
}

export function SortChip(props: SortChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const fieldLabel = t(`lists.sort.fields.${props.sort.field}`);

  return (
    <>
      <FilterChip
        icon={props.sort.isReversed ? 'arrow-up' : 'swap-vertical'}
        label={fieldLabel}
        aria-label={t('lists.sort.current', { field: fieldLabel })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('lists.sort.heading')} onClose={() => setIsOpen(false)}>
          <SortOptions {...props} />
        </Sheet>
      )}
    </>
  );
}
