import type { ReactNode } from 'react';

import { formatInstant } from '@/lib/referrals/dateText';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Card } from '../ui/Card';
import { LabeledValue } from './LabeledValue';

/** The facts by which an admin identifies an order, selectable for copying. */
export function OrderReferences({ order }: { order: Order }): ReactNode {
  const { t, language } = useLocale();
  return (
    <Card>
      <LabeledValue
        label={t('adminRefunds.pickup')}
        value={formatInstant(order.pickupAt, language)}
      />
      <LabeledValue label={t('adminRefunds.orderNumber')} value={order.id} />
      {order.paymentRef !== null && (
        <LabeledValue label={t('adminRefunds.transaction')} value={order.paymentRef} />
      )}
      {order.refund !== null && (
        <LabeledValue
          label={t('adminRefunds.reason')}
          value={t(`refundReasons.${order.refund.reason}`)}
        />
      )}
    </Card>
  );
}
