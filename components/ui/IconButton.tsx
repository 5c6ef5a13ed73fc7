import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors } from '@/theme/colors';
import { layout, radii } from '@/theme/layout';

import type { HapticEffect } from './haptics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Without the circle behind the icon. */
  plain?: boolean;
  disabled?: boolean;
  loading?: boolean;
  haptic?: HapticEffect;
}

export function IconButton({
  icon,
  color = 'text',
  plain,
  disabled,
  loading,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      {...props}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[styles.button, !plain && styles.circle, disabled && styles.disabled]}
    >
      {loading ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        <Icon name={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
  disabled: { opacity: 0.35 },
});
