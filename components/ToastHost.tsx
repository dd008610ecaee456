import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { SHADOWS } from '@/lib/theme/tokens';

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

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );

  if (Platform.OS !== 'ios') {
    return toast;
  }
  // iOS presents sheets in a view controller above the root view, where they would cover the toast.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}
