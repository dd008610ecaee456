import { useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastLayer } from './ToastLayer';
import { useKeyboardDismissal } from './useKeyboardDismissal';

type ModalLayerProps = {
  children: ReactNode;
  /** Read by screen readers when the layer opens. */
  label: string;
  /** Must unmount the layer. Called on Android's Back, and when another route covers the screen. */
  onClose: () => void;
};

/**
 * Replaces `Modal` on iOS, which never appears when it mounts while another modal or the photo
 * picker is closing. The overlay also covers system sheets, so close it before opening one.
 */
function WindowOverlay({ children, onClose }: ModalLayerProps) {
  useKeyboardDismissal();

  return (
    <FullWindowOverlay>
      <View
        // The overlay ignores the order of its native children, so it gets exactly one.
        collapsable={false}
        style={StyleSheet.absoluteFill}
        // Touches would otherwise bubble to a pressable that contains the layer.
        onStartShouldSetResponder={() => true}
        onAccessibilityEscape={onClose}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function DialogWindow({ children, label, onClose }: ModalLayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const PlatformContainer = Platform.OS === 'ios' ? WindowOverlay : DialogWindow;

/** Covers the window while mounted. It lies outside the app's gesture root and above its toasts. */
export function ModalLayer({ children, label, onClose }: ModalLayerProps) {
  const navigation = useNavigation();

  // The layer would hide a route that a link, a notification or an expired session opens.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <PlatformContainer label={label} onClose={onClose}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>
      <ToastLayer />
    </PlatformContainer>
  );
}
