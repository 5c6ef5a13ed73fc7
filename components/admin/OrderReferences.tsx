import type { ReactNode } from 'react';

import { formatInstant } from '@/lib/referrals/dateText';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The facts by which an admin identifies an order, selectable for copying. */
export function OrderReferences({ order }: { order: Order }): ReactNode {
  const { t, language } = useLocale();
  const references = [
    { label: t('adminRefunds.pickup'), value: formatInstant(order.pickupAt, language) },
    { label: t('adminRefunds.orderNumber'), value: order.id },
    { label: t('adminRefunds.transaction'), value: order.paymentRef },
    {
      label: t('adminRefunds.reason'),
      value: order.refund && t(`refundReasons.${order.refund.reason}`),
    },
  ].filter(({ value }) => value !== null);

  return (
    <Card>
      {references.map(({ label, value }) => (
        <Column key={label}>
          <Text variant="support" color="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Column>
      ))}
    </Card>
  );
}
