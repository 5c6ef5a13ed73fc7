import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, gradients, toneFills } from '@/theme/colors';
import { layout, radii, shadows, spacing } from '@/theme/layout';

import { Gradient } from './Gradient';
import type { HapticEffect } from './haptics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, text: 'onAccent' },
  secondary: { background: colors.raised, text: 'text' },
  light: { background: colors.paper, text: 'onAccent' },
  shaded: { background: colors.shade, text: 'text' },
  danger: { background: toneFills.danger, text: 'danger' },
  link: { background: 'transparent', text: 'accent' },
} satisfies Record<string, { background: string; text: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is the 56-point main button, `small` a 44-point capsule. */
  size?: 'large' | 'small';
  icon?: IconName;
  /** Right-aligned text, such as a price. */
  detail?: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  disabled?: boolean;
  loading?: boolean;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  detail,
  accessibilityLabel,
  disabled = false,
  loading = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { background, text } = VARIANTS[variant];
  const textColor = disabled ? 'muted' : text;
  const backgroundColor = disabled && variant !== 'link' ? colors.raised : background;
  const textVariant = size === 'large' ? 'rowTitle' : 'strong';
  const isGlowing = variant === 'primary' && size === 'large' && !disabled;

  return (
    <Touchable
      {...props}
      label={accessibilityLabel ?? (detail ? `${label}, ${detail}` : label)}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, styles[size], { backgroundColor }, isGlowing && styles.glow, style]}
    >
      {isGlowing && <Gradient colors={gradients.accent} radius={radii.button} />}
      {loading && <ActivityIndicator color={colors[textColor]} aria-hidden />}
      {icon && !loading && <Icon name={icon} size={18} color={textColor} />}
      <Text
        variant={textVariant}
        color={textColor}
        align={detail ? undefined : 'center'}
        grow={!!detail}
        style={styles.label}
      >
        {label}
      </Text>
      {!!detail && (
        <Text variant={textVariant} color={textColor} numeric>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  large: { minHeight: 56, borderRadius: radii.button, paddingHorizontal: spacing.xl },
  small: {
    minHeight: layout.touchTarget,
    borderRadius: radii.round,
    paddingHorizontal: spacing.lg,
  },
  glow: { boxShadow: shadows.glow },
  label: { flexShrink: 1 },
});
