import { useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

/** Closes the keyboard of the screen below on mount, before an `autoFocus` input reports focus. */
export function useKeyboardDismissal(): void {
  useLayoutEffect(() => Keyboard.dismiss(), []);
}
