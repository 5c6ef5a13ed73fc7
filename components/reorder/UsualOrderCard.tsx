import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getMainLine } from '@/lib/history/mainLine';
import { formatOrderLines } from '@/lib/history/orderText';
import { pickupSlots } from '@/lib/pickupSlots';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';

import { Illustration } from '../illustrations/Illustration';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useIsNarrow } from '../ui/useIsNarrow';
import { ReorderDialog, type ReorderDialogProps } from './ReorderDialog';

interface UsualOrderCardProps {
  order: Order;
  /** Undefined until it has loaded. */
  cafe: Cafe | undefined;
  now: number;
  /** Omits the illustration. */
  compact?: boolean;
  reorder: {
    startReorder: (order: Order) => void;
    pendingOrderId: string | null;
    dialog: ReorderDialogProps;
  };
}

function getAvailability(
  cafe: Cafe,
  now: number,
  t: TFunction,
): { canOrder: boolean; label: string } {
  if (!cafe.acceptingOrders) return { canOrder: false, label: t('usualOrder.paused') };
  const [pickupAt] = pickupSlots(cafe, now);
  if (pickupAt === undefined) return { canOrder: false, label: t('usualOrder.closed') };
  return { canOrder: true, label: t('usualOrder.ready', { pickupAt }) };
}

export function UsualOrderCard({
  order,
  cafe,
  now,
  compact,
  reorder,
}: UsualOrderCardProps): ReactNode {
  const { t } = useLocale();
  const isNarrow = useIsNarrow();
  const availability = cafe && getAvailability(cafe, now, t);

  return (
    <Card gradient="highlight" style={styles.card}>
      <Row gap="md">
        {!isNarrow && !compact && <Illustration name={getMainLine(order).illustration} size={48} />}
        <Column grow>
          <Text variant="label" color="accent">
            {t('usualOrder.title')}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {formatOrderLines(order.lines)}
          </Text>
          <Text variant="support" color="muted">
            {(cafe ?? order.cafe).name}
            {availability && ` · ${availability.label}`}
          </Text>
        </Column>
        <Button
          size="small"
          label={t('usualOrder.order')}
          accessibilityLabel={t('usualOrder.orderLabel')}
          haptic="tap"
          disabled={availability?.canOrder === false}
          loading={reorder.pendingOrderId !== null}
          onPress={() => reorder.startReorder(order)}
        />
      </Row>
      <ReorderDialog {...reorder.dialog} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', padding: spacing.md },
});
