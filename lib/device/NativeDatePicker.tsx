import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { getRegionalLanguageTag } from '@/lib/i18n/locales';
import { useLocale } from '@/lib/i18n/localeStore';
import { COLORS } from '@/lib/theme/tokens';

export interface DatePickerProps {
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  /** An inline picker stays open and calls this on each change of day, month or year. */
  onChange: (date: Date) => void;
  /** A dialog calls this once it has closed, with or without a date. Unmount the picker then. */
  onDismiss: () => void;
}

function InlineCalendar({ value, maximumDate, accessibilityLabel, onChange }: DatePickerProps) {
  const locale = useLocale();
  return (
    <DateTimePicker
      value={value}
      maximumDate={maximumDate}
      accessibilityLabel={accessibilityLabel}
      mode="date"
      display="inline"
      locale={getRegionalLanguageTag(locale)}
      themeVariant="dark"
      accentColor={COLORS.accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The library's component would reset the open dialog to `value` on each render. */
function CalendarDialog({ value, maximumDate, onChange, onDismiss }: DatePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value,
      maximumDate,
      onDismiss,
      onValueChange(_event, date) {
        onChange(date);
        onDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const NativeDatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;
