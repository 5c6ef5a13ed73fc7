import type { ReactNode } from 'react';

import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Banner } from '../ui/Banner';
import { formatMoneyOutcomes } from './moneyOutcomeText';

/** Tells Checkout's customer why the last attempt ended. Renders nothing for any other order. */
export function CancelledPaymentBanner({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  if (!order.cancelReason) return null;
  return (
    <Banner
      tone={order.cancelReason === 'customer_cancelled' ? 'muted' : 'danger'}
      message={t(`cancelReasons.${order.cancelReason}`)}
      detail={`${formatMoneyOutcomes(order, t)} ${t('payment.cartKept')}`}
    />
  );
}
