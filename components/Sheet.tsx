import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { navigateBack } from './navigateBack';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

type SheetProps = Omit<SheetPanelProps, 'onClose'> & {
  /**
   * Omit in a route under app/sheets/, where closing navigates back. A screen that mounts the
   * sheet from its own state passes the callback that unmounts it.
   */
  onClose?: () => void;
};

export function Sheet({ onClose, ...panelProps }: SheetProps) {
  if (!onClose) {
    return <SheetPanel onClose={navigateBack} {...panelProps} />;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <SheetPanel onClose={onClose} {...panelProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}
