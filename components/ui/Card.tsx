import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, gradients, type Tone } from '@/theme/colors';
import { radii, type Spacing, spacing } from '@/theme/layout';

import { Gradient } from './Gradient';

interface CardProps extends ViewProps {
  gradient?: 'hero' | 'highlight';
  /** Draws the border in a tone's full color. */
  outline?: Tone;
  gap?: Spacing;
}

export function Card({
  gradient,
  outline,
  gap = 'md',
  style,
  children,
  ...props
}: CardProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        styles.card,
        { gap: spacing[gap] },
        gradient && styles.gradientCard,
        outline && { borderColor: colors[outline] },
        style,
      ]}
    >
      {gradient && <Gradient colors={gradients[gradient]} radius={radii.card - 1} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: spacing.lg,
  },
  gradientCard: { borderColor: colors.borderStrong },
});
