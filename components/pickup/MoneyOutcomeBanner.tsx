import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { formatMoneyOutcomes } from '../payment/moneyOutcomeText';
import { Banner } from '../ui/Banner';

/** Says where the money is after a cancellation or refund. Renders nothing otherwise. */
export function MoneyOutcomeBanner({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const message = formatMoneyOutcomes(order, t);
  if (!message) return null;
  const isSettled = order.refund?.state !== 'owed' && order.paymentState !== 'capture_pending';
  return (
    <Banner
      tone={isSettled ? 'success' : 'pending'}
      message={message}
      detail={order.refund?.message && t('pickup.refundMessage', { message: order.refund.message })}
    />
  );
}
