import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { isMotionReduced, PULSE_MIN_OPACITY, PULSE_MS } from './motion';

/** A CSS animation, because react-native-web's `Animated` re-renders on every frame. */
export function Pulse({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[style, !isMotionReduced() && styles.pulse]} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: { to: { opacity: PULSE_MIN_OPACITY } },
    animationDuration: `${PULSE_MS}ms`,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
