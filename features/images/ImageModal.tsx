import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenHeader } from '@/components/ScreenHeader';

type ImageModalProps = {
  /** Centered on the screen, under the header and the footer. */
  children: ReactNode;
  title?: string;
  footer?: ReactNode;
  onClose: () => void;
};

export function ImageModal({ children, title, footer, onClose }: ImageModalProps) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView>
        <View className="flex-1 justify-between overflow-hidden bg-background">
          <View className="absolute inset-0 items-center justify-center">{children}</View>
          <View style={{ paddingTop: insets.top }}>
            <ScreenHeader isOverArtwork={!title} title={title} backIcon="close" onBack={onClose} />
          </View>
          {footer ? (
            <View className="bg-scrim">
              <ScreenFooter>{footer}</ScreenFooter>
            </View>
          ) : null}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
