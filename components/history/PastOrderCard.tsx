import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays } from '@/lib/berlinTime';
import { formatDate, formatTime } from '@/lib/dateFormat';
import { getMainLine } from '@/lib/history/mainLine';
import { formatOrderLines } from '@/lib/history/orderText';
import { formatEuros } from '@/lib/money';
import { useLocale } from '@/locales/useLocale';
import { spacing } from '@/theme/layout';
import type { Order } from '@/types/order';

import { ItemTile } from '../illustrations/ItemTile';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PastOrderCardProps {
  order: Order;
  /** The current Berlin date. */
  today: string;
  isReordering: boolean;
  onOpen: () => void;
  onRate: () => void;
  onReorder: () => void;
}

function OrderBadges({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const { reviewStars, refundedCents } = order;
  return (
    <>
      <OrderStatusBadge order={order} />
      {reviewStars !== null && (
        <View accessible role="img" aria-label={t('rating.stars', { count: reviewStars })}>
          <Badge icon="star" tone="pending" label={String(reviewStars)} />
        </View>
      )}
      {refundedCents > 0 && order.status !== 'refunded' && (
        <Badge label={t('history.refundedAmount', { refundedCents })} />
      )}
    </>
  );
}

export function PastOrderCard({
  order,
  today,
  isReordering,
  onOpen,
  onRate,
  onReorder,
}: PastOrderCardProps): ReactNode {
  const { t, language } = useLocale();
  const cafeName = order.cafe.name;
  const formatDay = (date: string): string => {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return formatDate(date, 'weekdayDayMonth', language);
  };
  const timeText = `${formatDay(order.pickupDate)}, ${formatTime(order.pickupAt)}`;
  const totalText = formatEuros(order.totalCents, language);
  const linesText = formatOrderLines(order.lines);
  const isVoid = order.status === 'refunded' || order.status === 'cancelled';

  return (
    <Card gap="sm">
      <Touchable
        label={[cafeName, timeText, totalText, linesText].join(', ')}
        onPress={onOpen}
        style={styles.summary}
      >
        <Row gap="md">
          <ItemTile illustration={getMainLine(order).illustration} size={52} />
          <Column grow>
            <Row align="flex-start">
              <Text variant="rowTitle" numberOfLines={2} grow>
                {cafeName}
              </Text>
              <Text
                variant="rowTitle"
                color={isVoid ? 'muted' : 'text'}
                numeric
                style={isVoid && styles.voidTotal}
              >
                {totalText}
              </Text>
            </Row>
            <Text variant="support" color="muted">
              {timeText}
            </Text>
          </Column>
        </Row>
        <Text variant="support" color="secondary" numberOfLines={2}>
          {linesText}
        </Text>
      </Touchable>
      <Row wrap gap="xs" style={styles.footer}>
        <OrderBadges order={order} />
        <Row wrap justify="flex-end" style={styles.actions}>
          {order.status === 'collected' && order.reviewStars === null && (
            <Button
              variant="secondary"
              size="small"
              label={t('rating.action')}
              accessibilityLabel={t('rating.actionLabel', { cafeName })}
              onPress={onRate}
            />
          )}
          <Button
            size="small"
            label={t('reorder.action')}
            accessibilityLabel={t('reorder.actionLabel', { cafeName })}
            haptic="tap"
            loading={isReordering}
            onPress={onReorder}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  voidTotal: { textDecorationLine: 'line-through' },
  footer: { rowGap: spacing.sm },
  actions: { flexGrow: 1, flexShrink: 1 },
});
