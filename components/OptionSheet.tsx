import { Fragment } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';

type OptionValue = string | number | null;

type OptionListProps<Value> = {
  title: string;
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
};

type OptionSheetProps<Value> = OptionListProps<Value> & {
  /** See `Sheet`. */
  onClose?: () => void;
};

function OptionList<Value extends OptionValue>({
  title,
  options,
  value,
  onSelect,
}: OptionListProps<Value>) {
  const { closeSheet } = useSheet();

  function selectOption(selectedValue: Value) {
    onSelect(selectedValue);
    closeSheet();
  }

  return (
    <View role="radiogroup" aria-label={title}>
      {options.map((option, index) => (
        <Fragment key={String(option.value)}>
          {index > 0 && <Divider />}
          <RadioRow
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => selectOption(option.value)}
          />
        </Fragment>
      ))}
    </View>
  );
}

/** A single-choice sheet that closes on selection. */
export function OptionSheet<Value extends OptionValue>({
  onClose,
  ...listProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet title={listProps.title} onClose={onClose}>
      <OptionList {...listProps} />
    </Sheet>
  );
}
