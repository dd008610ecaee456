import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { useRefreshControl } from './useRefreshControl';
import { useScrollPadding } from './useScrollPadding';

type ScreenLayoutProps = {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the content. */
  footer?: ReactNode;
  /** Leave unset when `children` contains a virtualized list. */
  isScrollable?: boolean;
  /** Enables pull to refresh; requires `isScrollable`. */
  onRefresh?: () => unknown;
};

/** Applies the background, the safe areas and the gutter. */
export function ScreenLayout({
  children,
  header,
  footer,
  isScrollable = false,
  onRefresh,
}: ScreenLayoutProps) {
  const insets = useSafeAreaInsets();
  const scrollPadding = useScrollPadding();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          // A hardware keyboard must be able to scroll content that has no control.
          tabIndex={0}
          contentContainerStyle={{ flexGrow: 1, ...scrollPadding }}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        >
          {children}
        </ScrollView>
      ) : (
        <View className="flex-1 overflow-hidden px-gutter">{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}
