import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { getRegionalLanguageTag } from '@/lib/i18n/locales';
import { useLocale } from '@/lib/i18n/localeStore';
import { COLORS } from '@/lib/theme/tokens';

export interface DatePickerProps {
  value: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (date: Date) => void;
  onDismiss: () => void;
}

/**
 * An inline calendar on iOS and a dialog on Android. The dialog opens on mount, so callers unmount
 * the picker in both `onChange` and `onDismiss`.
 */
export function NativeDatePicker({ onChange, ...pickerProps }: DatePickerProps) {
  const locale = useLocale();
  return (
    <DateTimePicker
      {...pickerProps}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={getRegionalLanguageTag(locale)}
      themeVariant="dark"
      accentColor={COLORS.accent}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}
