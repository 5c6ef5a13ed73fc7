import type { OrderLine } from '@/types/order';
import type { AppliedPromotion } from '@/types/promotion';

import type { CheckoutQuote } from '../api/orders';
import { calculateTotals, getSubtotalCents, type OrderTotals } from '../pricing';
import { selectBestDiscount } from '../promotions';

export interface CheckoutPrice extends OrderTotals {
  promotion: AppliedPromotion | null;
  creditCents: number;
  /** How much more the automatic promotion would save than the typed code. */
  forgoneCents: number;
}

/** Mirrors the server's pricing, which refuses an order whose total differs. */
export function calculateCheckoutPrice(
  lines: readonly OrderLine[],
  quote: Pick<CheckoutQuote, 'automaticPromotions' | 'codePromotion'> | undefined,
  usableCreditCents: number,
): CheckoutPrice {
  const automaticPromotion = selectBestDiscount(
    quote?.automaticPromotions ?? [],
    getSubtotalCents(lines),
  );
  const promotion = quote?.codePromotion ?? automaticPromotion;
  const totals = calculateTotals(lines, promotion);
  const automaticTotals = calculateTotals(lines, automaticPromotion);
  return {
    ...totals,
    promotion,
    creditCents: Math.min(usableCreditCents, totals.totalCents),
    forgoneCents: Math.max(0, totals.totalCents - automaticTotals.totalCents),
  };
}
