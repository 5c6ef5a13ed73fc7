import type { ReactNode } from 'react';

import { getDisplayStatus } from '@/lib/displayStatus';
import { formatEuros } from '@/lib/money';
import { formatInstant } from '@/lib/referrals/dateText';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { getCustomerName } from '../board/ticketText';
import { Monogram } from '../illustrations/Monogram';
import { OrderStatusBadge } from '../orders/OrderStatusBadge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ValueRow } from '../ui/ValueRow';
import { RefundProgress } from './RefundProgress';

interface AdminOrderCardProps {
  order: Order;
  onPress: () => void;
}

export function AdminOrderCard({ order, onPress }: AdminOrderCardProps): ReactNode {
  const { t, language } = useLocale();
  const title = `${getCustomerName(order, t)} · ${order.cafe.name}`;
  const pickupText = formatInstant(order.pickupAt, language);
  const totalText = formatEuros(order.totalCents, language);
  const statusText = t(`orderStatus.${getDisplayStatus(order)}`);
  return (
    <Touchable label={[title, pickupText, totalText, statusText].join(', ')} onPress={onPress}>
      <Card>
        <Row gap="md">
          <Monogram name={order.cafe.name} size={44} />
          <Column grow gap="xs">
            <ValueRow variant="strong" label={title} value={totalText} />
            <Row wrap gap="xs" justify="space-between">
              <Text variant="support" color="muted">
                {pickupText}
              </Text>
              <OrderStatusBadge order={order} />
            </Row>
          </Column>
        </Row>
        <RefundProgress refund={order.refund} />
      </Card>
    </Touchable>
  );
}
