import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Filters use the accent; menu categories use white. */
  selectedColor?: 'accent' | 'paper';
  /** `radio` for one of several, `checkbox` for a toggle, `button` if it opens something. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  selected = false,
  selectedColor = 'accent',
  role = 'radio',
  icon,
  trailingIcon,
}: ChipProps): ReactNode {
  const textColor = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      haptic="tick"
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, selected && { backgroundColor: colors[selectedColor] }]}>
        {icon && <Icon name={icon} size={15} color={textColor} />}
        <Text variant="strong" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={textColor} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, justifyContent: 'center', borderRadius: radii.round },
  chip: {
    minHeight: 38,
    borderRadius: radii.round,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.raised,
  },
  label: { fontSize: 14 },
});
