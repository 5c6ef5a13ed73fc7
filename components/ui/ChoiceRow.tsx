import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  radio: { on: 'radio-button-on', off: 'radio-button-off' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} satisfies Record<string, Record<'on' | 'off', IconName>>;

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  /** Right-aligned text, such as a surcharge. */
  value?: string;
  role?: keyof typeof ICONS;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  title,
  subtitle,
  value,
  role = 'radio',
  selected,
  disabled,
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable
      label={[title, subtitle, value].filter(Boolean).join(', ')}
      role={role}
      aria-checked={selected}
      disabled={disabled}
      haptic="tick"
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={ICONS[role][selected ? 'on' : 'off']}
        size={24}
        color={selected ? 'accent' : 'muted'}
      />
      <Column grow>
        <Text variant="strong" color={disabled ? 'muted' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="support" color="muted">
            {subtitle}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text color="secondary" numeric>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
});
