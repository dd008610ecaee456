import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/Text';
import { LIMITS } from '@/lib/api/generated/limits';
import { useTranslation } from '@/lib/i18n/useTranslation';

/** iOS sends no touches, and so shows no Paste menu, below an opacity of 0.01. */
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: 'transparent' };

interface CodeFieldProps {
  code: string;
  isInvalid: boolean;
  onChange: (code: string) => void;
}

/** One invisible input covers the six cells, so that paste and autofill enter the whole code. */
export function CodeField({ code, isInvalid, onChange }: CodeFieldProps) {
  const { t } = useTranslation();

  function getBorderClassName(cellIndex: number): string {
    if (isInvalid) {
      return 'border-danger';
    }
    return cellIndex === code.length ? 'border-accent' : 'border-divider';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: LIMITS.signInCode.length }, (_, cellIndex) => (
          <View
            key={cellIndex}
            className={`min-h-16 flex-1 items-center justify-center rounded-input border bg-surface-raised ${getBorderClassName(cellIndex)}`}
          >
            <Text variant="subheading" weight="bold" hasTabularDigits>
              {code[cellIndex]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        // `maxLength` would truncate a pasted "123 456" before its space is removed.
        onChangeText={(text) =>
          onChange(text.replace(/\D/g, '').slice(0, LIMITS.signInCode.length))
        }
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance="dark"
        caretHidden
        style={[StyleSheet.absoluteFill, INVISIBLE_INPUT_STYLE]}
      />
    </View>
  );
}
