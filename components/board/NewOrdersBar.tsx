import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/locales/useLocale';
import { colors } from '@/theme/colors';
import { layout, radii, shadows, spacing } from '@/theme/layout';

import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useBottomInset } from '../ui/useBottomInset';

export const NEW_ORDERS_BAR_HEIGHT = 54;

interface NewOrdersBarProps {
  count: number;
  onSeen: () => void;
}

/** Floats above the columns, so that no button moves under a finger when an order arrives. */
export function NewOrdersBar({ count, onSeen }: NewOrdersBarProps): ReactNode {
  const { t } = useLocale();
  const bottom = useBottomInset();
  const message = t('board.newOrders', { count });
  useAnnouncement(message);
  return (
    <View style={[styles.container, { bottom }]}>
      <Row role="status" aria-live="polite" style={styles.bar}>
        <Icon name="notifications" color="onAccent" />
        <Text variant="strong" color="onAccent" style={styles.message}>
          {message}
        </Text>
        <Button label={t('board.markSeen')} variant="secondary" size="small" onPress={onSeen} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: layout.gutter,
    right: layout.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    minHeight: NEW_ORDERS_BAR_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: 5,
    borderRadius: radii.round,
    backgroundColor: colors.paper,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1, marginRight: spacing.sm },
});
