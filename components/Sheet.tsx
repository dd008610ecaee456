import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ModalLayer } from './ModalLayer';
import { navigateBack } from './navigateBack';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useKeyboardDismissal } from './useKeyboardDismissal';

type SheetProps = Omit<SheetPanelProps, 'onClose'> & {
  /** Names a sheet without a `title` for screen readers. */
  label?: string;
  /**
   * Omit in a route under app/sheets/, where closing navigates back. A screen that mounts the
   * sheet from its own state passes the callback that unmounts it.
   */
  onClose?: () => void;
};

function RouteSheet(panelProps: Omit<SheetPanelProps, 'onClose'>) {
  useKeyboardDismissal();
  return <SheetPanel onClose={navigateBack} {...panelProps} />;
}

export function Sheet({ label, onClose, ...panelProps }: SheetProps) {
  const name = label ?? panelProps.title;

  // A screen reader starts on the backdrop, which does not say what has opened.
  useEffect(() => {
    if (name) AccessibilityInfo.announceForAccessibility(name);
  }, [name]);

  if (!onClose) {
    return <RouteSheet {...panelProps} />;
  }
  return (
    <ModalLayer label={name} onClose={onClose}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </ModalLayer>
  );
}
