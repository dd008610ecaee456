import * as Haptics from 'expo-haptics';

/** Haptics reject on hardware without a vibration motor, which must not fail the action. */
function ignoreHapticError(): void {}

export function playToggleHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreHapticError);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreHapticError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreHapticError);
}
