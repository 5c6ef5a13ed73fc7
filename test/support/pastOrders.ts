import { createRange } from '@/lib/arrays';
import { DAY_MS } from '@/lib/berlinTime';
import { createOwedRefund } from '@/lib/orderStates';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';
import type { AppliedPromotion } from '@/types/promotion';

import { buildOrder, DEFAULT_NOW } from './builders';

/** Takes €0.64 off the default order of €6.40. */
export const TEN_PERCENT_OFF: AppliedPromotion = {
  id: 'promotion-1',
  code: 'MORGEN10',
  kind: 'percent',
  value: 10,
  fundedBy: 'cafe',
};

export function buildCollectedOrder(overrides: Partial<Order> = {}, cafe?: Cafe): Order {
  return buildOrder({ status: 'collected', pickupAt: DEFAULT_NOW - DAY_MS, ...overrides }, cafe);
}

/** Collected orders, newest first; the first one is `intervalMs` old. */
export function buildOrderSeries(
  count: number,
  intervalMs: number,
  overrides: Partial<Order> = {},
) {
  return createRange(count).map((index) =>
    buildCollectedOrder({
      id: `${overrides.customerId ?? 'series'}-${index}`,
      pickupAt: DEFAULT_NOW - (index + 1) * intervalMs,
      ...overrides,
    }),
  );
}

/** A cancelled order whose capture completed afterwards; its refund is still owed. */
export function buildLateCaptureOrder(overrides: Partial<Order> = {}): Order {
  const refund = createOwedRefund({ reason: 'late_capture', message: '' }, DEFAULT_NOW);
  return buildOrder({ status: 'cancelled', paymentState: 'captured', refund, ...overrides });
}
