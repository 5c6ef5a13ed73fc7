import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, toneFills } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ChoiceTileProps {
  title: string;
  caption: string;
  role?: 'radio' | 'checkbox';
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A size or a pickup time. */
export function ChoiceTile({
  title,
  caption,
  role = 'radio',
  selected,
  disabled,
  onPress,
  style,
}: ChoiceTileProps): ReactNode {
  return (
    <Touchable
      label={`${title}, ${caption}`}
      role={role}
      aria-checked={selected}
      disabled={disabled}
      haptic="tick"
      onPress={onPress}
      style={[styles.tile, selected && styles.selected, disabled && styles.disabled, style]}
    >
      <Text
        variant="rowTitle"
        color={disabled ? 'muted' : 'text'}
        align="center"
        style={disabled && styles.struckTitle}
      >
        {title}
      </Text>
      <Text variant="caption" color={selected ? 'secondary' : 'muted'} align="center">
        {caption}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 62,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: toneFills.accent },
  disabled: { borderColor: colors.divider, backgroundColor: colors.page },
  struckTitle: { textDecorationLine: 'line-through' },
});
