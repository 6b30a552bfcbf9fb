import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** Haptics reject on hardware without a vibration motor, which is no error for the user. */
function ignoreUnsupportedHardware(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreUnsupportedHardware);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreUnsupportedHardware);
}
