import * as logger from 'firebase-functions/logger';

import type { CallableRequest } from '@/lib/api/callables';
import { documentIdSchema } from '@/lib/api/fields';

import type { ServerContext } from '../core/context';
import { findOrderByReference } from '../orders/lookups';
import { tryReconcileOrder } from './reconcileOrder';

export function getReturnPageUrl(
  { functionsUrl }: ServerContext,
  platform: CallableRequest<'createPayPalOrder'>['platform'],
): string {
  return `${functionsUrl}/paypalReturn?platform=${platform}`;
}

/** `token` is PayPal's order id. It proves nothing: PayPal is asked for the state. */
async function reconcileByToken(context: ServerContext, token: unknown): Promise<void> {
  const paypalOrderId = documentIdSchema.safeParse(token).data;
  if (!paypalOrderId) return;
  const order = await findOrderByReference(context.db, 'paypalOrderId', paypalOrderId);
  if (order?.status === 'pending_payment') await tryReconcileOrder(context, order);
}

/** Returns the redirect target, which is one of two fixed addresses. It never rejects. */
export async function handlePayPalReturn(
  context: ServerContext,
  query: { token?: unknown; platform?: unknown },
): Promise<string> {
  await reconcileByToken(context, query.token).catch((error: unknown) =>
    logger.error('Reconciliation failed on the return page', error),
  );
  return query.platform === 'web'
    ? `${context.webAppUrl}/payment-return`
    : 'vorbohne://payment-return';
}
