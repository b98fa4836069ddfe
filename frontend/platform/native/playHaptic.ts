import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Does nothing on a device without a vibration motor. */
export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
