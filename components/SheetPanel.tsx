import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/lib/i18n/useTranslation';
import { SPACING } from '@/lib/theme/tokens';

import { SheetContext } from './SheetContext';
import { Text } from './Text';

const BACKDROP_OPACITY = 0.65;
const TALL_SNAP_POINTS = ['100%'];

export type SheetPanelProps = {
  children: ReactNode;
  title?: string;
  /** Pinned above the scrolling content; requires `isTall`. */
  header?: ReactNode;
  /** Buttons that follow the content. */
  footer?: ReactNode;
  /** Fills the screen instead of fitting the content, for content whose height varies. */
  isTall?: boolean;
  onClose: () => void;
};

function SheetBackdrop(backdropProps: BottomSheetBackdropProps) {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.closeSheetHint')}
    />
  );
}

// The library's default background and handle announce untranslated labels.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View className="pointer-events-none rounded-t-sheet bg-surface" style={style} />;
}

function SheetHandle() {
  return (
    <View className="items-center pb-4 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}

/** The sliding part of `Sheet`. Content that exceeds the screen scrolls. */
export function SheetPanel({
  children,
  title,
  header,
  footer,
  isTall = false,
  onClose,
}: SheetPanelProps) {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const onClosedRef = useRef<() => void>(undefined);

  function closeSheet(onClosed?: () => void) {
    onClosedRef.current = onClosed;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }

  function handleClose() {
    onClose();
    onClosedRef.current?.();
  }

  return (
    <View className="flex-1" accessibilityViewIsModal onAccessibilityEscape={() => closeSheet()}>
      <BottomSheet
        ref={sheetRef}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        enableDynamicSizing={!isTall}
        snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.touch}
        keyboardBlurBehavior="restore"
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={handleClose}
      >
        <SheetContext value={{ closeSheet }}>
          {header ? <View className="px-gutter">{header}</View> : null}
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              testID="sheet"
              className="px-gutter"
              style={{ paddingBottom: insets.bottom + SPACING.gutter }}
            >
              {title ? (
                <Text role="heading" variant="section" className="pb-2">
                  {title}
                </Text>
              ) : null}
              {children}
              {footer ? <View className="gap-1 pt-gutter">{footer}</View> : null}
            </View>
          </BottomSheetScrollView>
        </SheetContext>
      </BottomSheet>
    </View>
  );
}
