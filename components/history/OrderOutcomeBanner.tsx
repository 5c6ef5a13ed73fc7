import type { ReactNode } from 'react';

import { getOutstandingRefundCents } from '@/lib/history/orderPayment';
import { useLocale } from '@/locales/useLocale';
import type { Order } from '@/types/order';

import { Banner } from '../ui/Banner';

/** Explains a refund or a cancellation. Renders nothing for other orders. */
export function OrderOutcomeBanner({ order }: { order: Order }): ReactNode {
  const { t } = useLocale();
  const { refund, refundedCents, cancelReason } = order;

  if (refund || refundedCents > 0) {
    const isOwed = refund?.state === 'owed';
    // A refund issued inside PayPal can raise `refundedCents` without setting `refund`.
    const reasonText = t(`refundReasons.${refund?.reason ?? 'paypal'}`);
    return (
      <Banner
        icon="arrow-undo"
        tone={isOwed ? 'pending' : 'success'}
        message={
          isOwed
            ? t('orderDetail.refundOwed', { amountCents: getOutstandingRefundCents(order) })
            : t('orderDetail.refundDone', { amountCents: refundedCents })
        }
        detail={refund?.message ? `${reasonText}: ${refund.message}` : reasonText}
      />
    );
  }
  if (!cancelReason) return null;
  const isCapturePending = order.paymentState === 'capture_pending';
  return (
    <Banner
      tone="muted"
      message={t(`cancelReasons.${cancelReason}`)}
      detail={t(isCapturePending ? 'orderDetail.capturePending' : 'orderDetail.nothingCharged')}
    />
  );
}
