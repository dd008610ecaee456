import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/tokens';

import { ScreenHeader } from './ScreenHeader';
import { useScrollPadding } from './useScrollPadding';

const OPAQUE_HEADER_SCROLL_OFFSET = 150;
const SCROLL_THROTTLE_MS = 32;

type ArtworkLayoutProps = {
  children: ReactNode;
  /** Drawn behind the top of the content, usually an `ArtworkBackdrop`. */
  backdrop: ReactNode;
  /** Appears in the header once the artwork has scrolled away. */
  title?: string;
  actions?: ReactNode;
};

/** A scrolling screen whose artwork extends under the status bar and the header. */
export function ArtworkLayout({ children, backdrop, title, actions }: ArtworkLayoutProps) {
  const insets = useSafeAreaInsets();
  const scrollPadding = useScrollPadding();
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);

  return (
    <View className="flex-1 bg-background">
      <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
        {isHeaderOpaque && (
          <Animated.View entering={FadeIn} exiting={FadeOut} style={StyleSheet.absoluteFill}>
            <View className="flex-1 border-b border-divider bg-background" />
          </Animated.View>
        )}
        <ScreenHeader isOverArtwork title={isHeaderOpaque ? title : undefined} actions={actions} />
      </View>
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_SCROLL_OFFSET)
        }
      >
        {backdrop}
        <View
          className="grow"
          style={{ ...scrollPadding, paddingTop: insets.top + SPACING.header }}
        >
          {children}
        </View>
      </ScrollView>
    </View>
  );
}
