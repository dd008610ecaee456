import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/lib/theme/tokens';

import { ScreenFooter } from './ScreenFooter';
import { ScreenLayout } from './ScreenLayout';

const CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.gutter,
  paddingHorizontal: SPACING.gutter,
  paddingVertical: SPACING.gap,
};

type FormLayoutProps = {
  children: ReactNode;
  header?: ReactNode;
  /** The submit button, pinned above the keyboard. */
  footer: ReactNode;
};

/** Scrolls the focused field clear of both the keyboard and `footer`. */
export function FormLayout({ children, header, footer }: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenLayout header={header}>
      <View className="-mx-gutter flex-1">
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.section}
          contentContainerStyle={CONTENT_STYLE}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            className="bg-background"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <ScreenFooter>{footer}</ScreenFooter>
          </View>
        </KeyboardStickyView>
      </View>
    </ScreenLayout>
  );
}
