import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { toneFills } from '@/theme/colors';
import { layout, radii, spacing } from '@/theme/layout';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface AcceptingOrdersPillProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The accepting-orders switch in the compact form of the board's header. */
export function AcceptingOrdersPill({ value, onChange }: AcceptingOrdersPillProps): ReactNode {
  const { t } = useLocale();
  const tone = value ? 'success' : 'danger';
  return (
    <Touchable
      role="switch"
      label={t('board.accepting')}
      aria-checked={value}
      haptic="tick"
      onPress={() => onChange(!value)}
      style={[styles.pill, { backgroundColor: toneFills[tone] }]}
    >
      <Icon name="power" size={16} color={tone} />
      <Text variant="strong" color={tone} style={styles.label}>
        {t(value ? 'board.accepting' : 'board.notAccepting')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
  },
  label: { fontSize: 14 },
});
