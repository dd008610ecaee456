import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams, type ToastShowParams } from 'react-native-toast-message';

import { SHADOWS, SPACING } from '@/lib/theme/tokens';

import type { ToastContent } from './showToast';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Clears the tab bar or a pinned footer button. */
const BOTTOM_OFFSET = 84;

function ToastMessage({ message, action }: ToastContent) {
  function handleActionPress() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View className="w-full px-gutter">
      <View
        role="status"
        className="flex-row items-center gap-gap rounded-panel border border-outline bg-surface-raised px-4"
        style={{ boxShadow: SHADOWS.raised }}
      >
        <Text variant="label" weight="medium" className="flex-1 py-4">
          {message}
        </Text>
        {action && <TextButton label={action.label} onPress={handleActionPress} />}
      </View>
    </View>
  );
}

const TOAST_CONFIG = {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  message: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastMessage {...props} />,
};

/** The layer mounted last draws the toasts. On unmount, it passes a visible one to the next layer. */
export function ToastLayer() {
  const insets = useSafeAreaInsets();
  const visibleToastRef = useRef<ToastShowParams>(undefined);

  function setVisibleToast(toast?: ToastShowParams) {
    visibleToastRef.current = toast;
  }

  useEffect(() => {
    return () => {
      if (visibleToastRef.current) Toast.show(visibleToastRef.current);
    };
  }, []);

  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      topOffset={insets.top + SPACING.header}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      onShow={setVisibleToast}
      onHide={() => setVisibleToast(undefined)}
    />
  );
}
