import type { TFunction } from 'i18next';

import { getMoneyOutcomes } from '@/lib/ordering/moneyOutcome';
import type { Order } from '@/types/order';

/** Empty for an order that was neither cancelled nor refunded. */
export function formatMoneyOutcomes(order: Order, t: TFunction): string {
  return getMoneyOutcomes(order)
    .map(({ kind, cents }) => t(`payment.money.${kind}`, { cents }))
    .join(' ');
}
