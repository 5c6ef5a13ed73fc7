import type { ServerContext } from '../core/context';
import { findOrderByReference } from '../orders/lookups';
import { PayPalError, type WebhookDelivery, type WebhookSubject } from '../paypal/gateway';
import { reconcilePayout } from '../referrals/payouts/reconcilePayout';
import { reconcileOrder } from './reconcileOrder';

/** Several times the largest event, a full order. */
const MAX_BODY_LENGTH = 128 * 1024;

async function reconcileSubject(context: ServerContext, subject: WebhookSubject): Promise<void> {
  if (subject.kind === 'other') return;
  if (subject.kind === 'payout') {
    await reconcilePayout(context, subject.payoutId);
    return;
  }
  const order =
    subject.kind === 'order'
      ? await findOrderByReference(context.db, 'paypalOrderId', subject.paypalOrderId)
      : await findOrderByReference(context.db, 'paymentRef', subject.captureId);
  if (order) await reconcileOrder(context, order);
}

/** Returns the HTTP status. PayPal delivers the event again unless it is 2xx. */
export async function handlePayPalWebhook(
  context: ServerContext,
  delivery: WebhookDelivery,
): Promise<number> {
  if (delivery.body.length > MAX_BODY_LENGTH) return 413;
  try {
    const subject = await context.paypal.verifyWebhook(delivery);
    if (!subject) return 400;
    await reconcileSubject(context, subject);
    return 200;
  } catch (error) {
    if (error instanceof PayPalError) return 503;
    throw error;
  }
}
