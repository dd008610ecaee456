import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { ToastLayer } from './ToastLayer';

/** Draws toasts above every route. */
export function ToastHost() {
  if (Platform.OS !== 'ios') {
    return <ToastLayer />;
  }
  // iOS presents sheet routes in a view controller above the root view.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      <ToastLayer />
    </FullWindowOverlay>
  );
}
