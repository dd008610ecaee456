import { View } from 'react-native';

import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = TextFieldProps & {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's screen-reader label. */
  placeholder: string;
};

export function SearchField(inputProps: SearchFieldProps) {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = inputProps;

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-input border border-divider bg-surface-raised pl-3.5">
      <Icon name="search-outline" size={20} color="foreground-subtle" />
      <TextField
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchQuery.maxLength}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clearSearch')}
          variant="plain"
          color="foreground-subtle"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
