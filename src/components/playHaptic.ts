import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms an add, a check or a save. */
export function playHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
