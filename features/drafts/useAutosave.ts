import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useStableCallback } from './useStableCallback';

/** Counted from the first unsaved change, so continuous typing cannot postpone a save. */
export const AUTOSAVE_DELAY_MS = 600;

/** `failed` means that the device could not store the changes. The next save includes them. */
export type AutosaveStatus = 'stored' | 'unsaved' | 'failed';

/**
 * Collects changed fields and passes them to `saveChanges` within `AUTOSAVE_DELAY_MS`, when the app
 * leaves the foreground and on unmount. `saveChanges` resolves once they are stored on the device.
 */
export function useAutosave<Fields extends object>(
  saveChanges: (changes: Partial<Fields>) => Promise<void>,
) {
  const [status, setStatus] = useState<AutosaveStatus>('stored');
  const unsavedChangesRef = useRef<Partial<Fields>>(undefined);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const storeChanges = useStableCallback(saveChanges);

  const takeUnsavedChanges = useCallback(() => {
    const changes = unsavedChangesRef.current;
    clearTimeout(timeoutRef.current);
    timeoutRef.current = undefined;
    unsavedChangesRef.current = undefined;
    return changes;
  }, []);

  /** Saves at once. Resolves to false when the device could not store the changes. */
  const flushChanges = useCallback(async (): Promise<boolean> => {
    const changes = takeUnsavedChanges();
    if (!changes) return true;

    try {
      await storeChanges(changes);
      setStatus(unsavedChangesRef.current ? 'unsaved' : 'stored');
      return true;
    } catch (error) {
      console.warn(`failed to autosave fields=${Object.keys(changes).join()}`, error);
      unsavedChangesRef.current = { ...changes, ...unsavedChangesRef.current };
      setStatus('failed');
      return false;
    }
  }, [storeChanges, takeUnsavedChanges]);

  const queueChanges = useCallback(
    (changes: Partial<Fields>): void => {
      unsavedChangesRef.current = { ...unsavedChangesRef.current, ...changes };
      setStatus('unsaved');
      // Timers do not fire in the background.
      if (AppState.currentState === 'background') void flushChanges();
      else timeoutRef.current ??= setTimeout(flushChanges, AUTOSAVE_DELAY_MS);
    },
    [flushChanges],
  );

  /** Drops the unsaved changes, after the draft has been published or deleted. */
  const discardChanges = useCallback((): void => {
    takeUnsavedChanges();
    setStatus('stored');
  }, [takeUnsavedChanges]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void flushChanges();
    });
    return () => {
      subscription.remove();
      void flushChanges();
    };
  }, [flushChanges]);

  return { status, queueChanges, flushChanges, discardChanges };
}
