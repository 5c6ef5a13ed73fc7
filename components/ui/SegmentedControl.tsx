import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="xs" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            haptic="tick"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="strong"
              color={isSelected ? 'onAccent' : 'secondary'}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.raised, borderRadius: radii.button, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: layout.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.input,
    paddingHorizontal: spacing.sm,
  },
  selected: { backgroundColor: colors.accent },
  label: { fontSize: 14 },
});
