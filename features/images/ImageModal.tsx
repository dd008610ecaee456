import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from '@/components/ModalLayer';
import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenHeader } from '@/components/ScreenHeader';

type ImageModalProps = {
  /** Centered on the screen, under the header and the footer. */
  children: ReactNode;
  /** Names the dialog for screen readers. */
  label: string;
  title?: string;
  footer?: ReactNode;
  onClose: () => void;
};

export function ImageModal({ children, label, title, footer, onClose }: ImageModalProps) {
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withTiming(1)), [opacity]);

  return (
    <ModalLayer label={label} onClose={onClose}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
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
      </Animated.View>
    </ModalLayer>
  );
}
