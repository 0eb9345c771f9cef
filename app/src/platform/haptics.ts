import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A tick under the finger. Android's own kind needs no permission to vibrate. */
export function tapFeedback(): void {
  const felt = Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key) : selectionAsync();
  // A tap counts whether or not it can be felt.
  felt.catch(() => {});
}
