import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

const PATTERNS = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} as const;

/** Through gloves, a buzz is often the only sign that a tap landed. */
export function buzz(pattern: keyof typeof PATTERNS): void {
  // A phone without a motor is no reason to fail the tap.
  PATTERNS[pattern]().catch(() => undefined);
}
