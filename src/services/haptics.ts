import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptic } from './services';

const IOS_HAPTICS: Record<Haptic, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  step: () => Haptics.selectionAsync(),
  refusal: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  zero: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
};

// These need no VIBRATE permission and exist at every API level. Confirm and Reject need API 30.
const ANDROID_HAPTICS: Record<Haptic, Haptics.AndroidHaptics> = {
  press: Haptics.AndroidHaptics.Virtual_Key,
  step: Haptics.AndroidHaptics.Clock_Tick,
  refusal: Haptics.AndroidHaptics.Context_Click,
  zero: Haptics.AndroidHaptics.Long_Press,
};

export function playHaptic(haptic: Haptic): Promise<void> {
  return Platform.OS === 'android'
    ? Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[haptic])
    : IOS_HAPTICS[haptic]();
}
