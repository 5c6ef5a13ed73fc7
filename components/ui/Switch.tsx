import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme/colors';
import { layout, radii } from '@/theme/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Unlike the platform switches, it has a 44-point target and a check mark while on. */
export function Switch({ label, value, onChange, disabled }: SwitchProps): ReactNode {
  return (
    <Touchable
      label={label}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      haptic="tick"
      onPress={() => onChange(!value)}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="checkmark" size={16} color="accent" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: 'center', borderRadius: radii.round },
  disabled: { opacity: 0.5 },
  track: { width: 52, padding: 3, borderRadius: radii.round, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.muted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbOn: { backgroundColor: colors.onAccent },
});
