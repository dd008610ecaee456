import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ChangeEvent } from 'react';

import type { DatePickerProps } from '@/lib/device/NativeDatePicker';

/** Makes a partly typed year, such as 0002, invalid. */
const MIN_CALENDAR_DATE = '1900-01-01';
const INPUT_STYLE = { height: 50, padding: '0 16px', borderRadius: 14, fontSize: 16 };

function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function BrowserDatePicker({
  value,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DatePickerProps) {
  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.validity.valid) {
      onChange(parseISO(target.value));
    }
  }

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      defaultValue={toCalendarDate(value)}
      min={MIN_CALENDAR_DATE}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}
