import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tick: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export type HapticEffect = keyof typeof EFFECTS;

export function playHaptic(effect: HapticEffect): void {
  void EFFECTS[effect]();
}
