import * as Haptics from 'expo-haptics';

const BUZZES = {
  count: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  change: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  finish: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};
export type Buzz = keyof typeof BUZZES;

/** Does nothing on a device that can't vibrate. */
export function buzz(kind: Buzz): void {
  BUZZES[kind]().catch(() => undefined);
}
