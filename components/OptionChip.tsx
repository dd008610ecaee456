import { useState } from 'react';

import { FilterChip } from './FilterChip';
import { OptionSheet } from './OptionSheet';

interface OptionChipProps<Value> {
  label: string;
  /** The label of the option that clears the filter. */
  clearLabel: string;
  options: { value: Value; label: string; detail?: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A filter chip that opens its options in a sheet and shows the selected one. */
export function OptionChip<Value extends string | number>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: OptionChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <FilterChip
        role="button"
        aria-checked={undefined}
        label={selectedOption?.label ?? label}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: clearLabel }, ...options]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
