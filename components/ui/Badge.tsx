import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Tone, toneFills } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: toneFills[tone] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.round,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
