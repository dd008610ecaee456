import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ModalLayer } from './ModalLayer';
import { navigateBack } from './navigateBack';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useKeyboardDismissal } from './useKeyboardDismissal';

/** `label` names a sheet without a `title` for screen readers. */
type SheetName = { title: string; label?: undefined } | { title?: undefined; label: string };

type SheetProps = Omit<SheetPanelProps, 'title' | 'onClose'> &
  SheetName & {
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

export function Sheet({ title, label, onClose, ...panelProps }: SheetProps) {
  const name = title === undefined ? label : title;

  // A screen reader starts on the backdrop, which does not say what has opened.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(name);
  }, [name]);

  if (!onClose) {
    return <RouteSheet title={title} {...panelProps} />;
  }
  return (
    <ModalLayer label={name} onClose={onClose}>
      <SheetPanel title={title} onClose={onClose} {...panelProps} />
    </ModalLayer>
  );
}
