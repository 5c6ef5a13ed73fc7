import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GradientColors } from '@/theme/colors';

interface GradientProps {
  colors: GradientColors;
  radius?: number;
  direction?: 'diagonal' | 'vertical';
}

/** Fills its parent. Render it before the parent's other children. */
export function Gradient({ colors, radius, direction = 'diagonal' }: GradientProps): ReactNode {
  return (
    <LinearGradient
      colors={colors}
      start={[0, 0]}
      end={direction === 'diagonal' ? [1, 1] : [0, 1]}
      style={[StyleSheet.absoluteFill, styles.gradient, { borderRadius: radius }]}
    />
  );
}

const styles = StyleSheet.create({ gradient: { pointerEvents: 'none' } });
