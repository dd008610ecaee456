import { createContext, useContext } from 'react';

type SheetControls = {
  /** Slides the sheet out, removes it, and then calls `onClosed`. */
  closeSheet: (onClosed?: () => void) => void;
};

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = useContext(SheetContext);
  if (!controls) {
    throw new Error('useSheet must be called in a descendant of Sheet');
  }
  return controls;
}
