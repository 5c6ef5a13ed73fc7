import { AccessibilityInfo, Platform } from 'react-native';

/** react-native-web has no native animation driver. */
export const USE_NATIVE_DRIVER = Platform.OS !== 'web';

export const PULSE_MS = 700;
export const PULSE_MIN_OPACITY = 0.45;

let isReduced = false;

function setReduced(value: boolean): void {
  isReduced = value;
}

/** Tracks the system's "reduce motion" setting. Returns a function that stops tracking. */
export function trackReducedMotion(): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
  return () => subscription.remove();
}

export function isMotionReduced(): boolean {
  return isReduced;
}
