import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import type { LabeledAction } from './LabeledAction';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 6000;

export type ToastContent = {
  message: string;
  action?: LabeledAction;
};

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'message',
    props: content,
    // The library's own keyboard avoidance works only on iOS.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}
