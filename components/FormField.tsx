import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { countCharacters } from '@/lib/text/countCharacters';

import { CharacterCounter } from './CharacterCounter';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { useErrorAnnouncement } from './useErrorAnnouncement';

const MULTILINE_STYLE = { minHeight: 128, lineHeight: 23, textAlignVertical: 'top' } as const;

type FormFieldProps = TextFieldProps & {
  label: string;
  value: string;
  /** Replaces `hint` while set. */
  error?: string | null;
  hint?: string;
  /** Shows a counter. Longer text is flagged rather than truncated, so a paste loses nothing. */
  maxCharacterCount?: number;
  prefix?: string;
  accessory?: ReactNode;
};

export function FormField({
  label,
  error,
  hint,
  maxCharacterCount,
  prefix,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-accent' : 'border-divider';
  const message = error ?? hint;
  const hasCounter = maxCharacterCount !== undefined;
  useErrorAnnouncement(error);

  return (
    <View className="gap-2">
      <FieldLabel>{label}</FieldLabel>
      <View
        className={`min-h-button flex-row items-center gap-1.5 rounded-input border bg-surface-raised px-3.5 ${error ? 'border-danger' : validBorderClassName}`}
      >
        {prefix ? <Text color="foreground-subtle">{prefix}</Text> : null}
        <TextField
          aria-label={label}
          style={[inputProps.multiline && MULTILINE_STYLE, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {accessory}
      </View>
      {(Boolean(message) || hasCounter) && (
        <View className="flex-row gap-gap">
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="metadata"
            color={error ? 'danger' : 'foreground-subtle'}
            className="flex-1"
          >
            {message}
          </Text>
          {hasCounter && (
            <CharacterCounter
              count={countCharacters(inputProps.value)}
              maxCount={maxCharacterCount}
            />
          )}
        </View>
      )}
    </View>
  );
}
