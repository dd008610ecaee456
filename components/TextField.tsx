import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import {
  Platform,
  TextInput,
  type BlurEvent,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';

import { applyOpacity } from '@/lib/theme/applyOpacity';
import { COLORS, FONT_FAMILIES, SPACING, TYPE_SCALE } from '@/lib/theme/tokens';

/** iOS makes the highlight translucent by itself; Android draws it as given, behind light text. */
const SELECTION_COLOR =
  Platform.OS === 'android' ? applyOpacity(COLORS.accent, 0.35) : COLORS.accent;

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: SPACING.touch,
  paddingHorizontal: 0,
  paddingVertical: SPACING.gap,
  color: COLORS.foreground,
  fontFamily: FONT_FAMILIES.regular,
  fontSize: TYPE_SCALE.rowTitle.fontSize,
  // The enclosing field draws the focus indicator.
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;

export type TextFieldProps = Omit<TextInputProps, 'className'> & { ref?: Ref<TextInput> };

/** The borderless input inside `FormField` and `SearchField`. Works in screens and sheets alike. */
export function TextField({ style, onFocus, onBlur, ...inputProps }: TextFieldProps) {
  // A sheet rises above the keyboard only while it knows the focused input. These are the handlers
  // that its keyboard guide requires of a custom input; outside a sheet the hook returns null.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event: FocusEvent) {
    sheetKeyboardState?.set((state) => ({ ...state, target: event.nativeEvent.target }));
    onFocus?.(event);
  }

  function handleBlur(event: BlurEvent) {
    sheetKeyboardState?.set((state) =>
      state.target === event.nativeEvent.target ? { ...state, target: undefined } : state,
    );
    onBlur?.(event);
  }

  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={COLORS['foreground-subtle']}
      selectionColor={SELECTION_COLOR}
      selectionHandleColor={COLORS.accent}
      cursorColor={COLORS.accent}
      style={[INPUT_STYLE, style]}
      onFocus={handleFocus}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}
