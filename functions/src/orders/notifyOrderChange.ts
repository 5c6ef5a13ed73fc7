import type { TFunction } from 'i18next';

import type { orderTexts } from '@/locales/en/orders';
import type { Order } from '@/types/order';

import type { ServerContext } from '../core/context';
import { notifyUser } from '../core/notifyUser';
import { buildConfirmationMail } from './confirmationMail';

type OrderEvent = keyof typeof orderTexts.orderPush;

function getOrderEvent(before: Order, after: Order): OrderEvent | null {
  if (!before.refund && after.refund) return after.totalCents > 0 ? 'refunded' : 'cancelled';
  if (after.status !== before.status && after.status !== 'pending_payment') return after.status;
  if (after.notCollectedAt !== before.notCollectedAt) return 'not_collected';
  if (after.refund?.state !== before.refund?.state) return 'refund_completed';
  if (after.refundedCents > before.refundedCents) return 'refunded_in_paypal';
  if (after.paymentState === 'slot_expired' && before.paymentState !== 'slot_expired') {
    return 'slot_expired';
  }
  return null;
}

function getReasonText({ cancelReason, refund }: Order, t: TFunction): string {
  if (refund) return t(`refundReasons.${refund.reason}`);
  return cancelReason ? t(`cancelReasons.${cancelReason}`) : '';
}

/** Sends a push for each change that the customer can see, and a mail when the order is paid. */
export async function notifyOrderChange(
  context: ServerContext,
  before: Order,
  after: Order,
): Promise<void> {
  const event = getOrderEvent(before, after);
  if (!event) return;
  await notifyUser(context, after.customerId, (t, language) => {
    const replace = { ...after, cafeName: after.cafe.name, reason: getReasonText(after, t) };
    return {
      push: {
        title: t(`orderPush.${event}.title`),
        body: t(`orderPush.${event}.body`, { replace }),
        path: `/order/${after.id}`,
      },
      mail: event === 'paid' ? buildConfirmationMail(after, t, language) : undefined,
    };
  });
}
