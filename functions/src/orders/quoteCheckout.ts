import type { CallableRequest } from '@/lib/api/callables';
import type { CheckoutQuote } from '@/lib/api/orders';

import type { Actor } from '../core/authorization';
import type { ServerContext } from '../core/context';
import {
  findAutomaticPromotions,
  getBudgetLimit,
  resolvePromoCode,
  toAppliedPromotion,
} from './checkoutPromotions';
import { requireCafe } from './lookups';
import { findFullSlots } from './slotHolds';

export async function quoteCheckout(
  context: ServerContext,
  customer: Actor,
  { cafeId, promoCode }: CallableRequest<'quoteCheckout'>,
): Promise<CheckoutQuote> {
  const [fullSlots, automaticPromotions, codePromotion] = await Promise.all([
    requireCafe(context.db, cafeId).then((cafe) => findFullSlots(context.db, cafe, context.now())),
    findAutomaticPromotions(context, customer.id, cafeId),
    resolvePromoCode(context, customer.id, cafeId, promoCode),
  ]);
  return {
    automaticPromotions: automaticPromotions.map((promotion) => ({
      ...toAppliedPromotion(promotion),
      ...getBudgetLimit(promotion),
    })),
    codePromotion: codePromotion && toAppliedPromotion(codePromotion),
    fullSlots,
    serverTime: context.now(),
  };
}
