import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic() {
  // Rejects on a device without a vibration motor, which needs no handling.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
