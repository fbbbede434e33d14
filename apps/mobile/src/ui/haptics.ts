import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// These constants exist on every Android API level and need no VIBRATE permission.
const ANDROID_HAPTICS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Context_Click,
  warning: Haptics.AndroidHaptics.Long_Press,
};

const IOS_HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof IOS_HAPTICS): void {
  if (Platform.OS === 'android') {
    void Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[kind]);
  } else if (Platform.OS === 'ios') {
    void IOS_HAPTICS[kind]();
  }
}
