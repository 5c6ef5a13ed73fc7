import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, such as an item's name. */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, onChange }: StepperProps): ReactNode {
  const { t } = useLocale();
  return (
    <Row style={styles.stepper}>
      <IconButton
        plain
        icon="remove"
        label={t('kit.decrease', { label })}
        haptic="tick"
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="rowTitle" align="center" numeric aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        plain
        icon="add"
        color="accent"
        label={t('kit.increase', { label })}
        haptic="tick"
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: 0, backgroundColor: colors.raised, borderRadius: radii.round },
  value: { minWidth: 24, marginHorizontal: -6 },
});
