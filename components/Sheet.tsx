import { ModalLayer } from './ModalLayer';
import { navigateBack } from './navigateBack';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useKeyboardDismissal } from './useKeyboardDismissal';

type SheetProps = Omit<SheetPanelProps, 'onClose'> & {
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

export function Sheet({ onClose, ...panelProps }: SheetProps) {
  if (!onClose) {
    return <RouteSheet {...panelProps} />;
  }
  return (
    <ModalLayer label={panelProps.title} onClose={onClose}>
      <SheetPanel onClose={onClose} {...panelProps} />
    </ModalLayer>
  );
}
