import type { CallableRequest } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import { parseMenuItem } from '@/lib/menu';
import { MAX_ORDER_TOTAL_CENTS } from '@/lib/orderLimits';
import { resolveOrderLine } from '@/lib/orderLines';
import { calculateTotals, getSubtotalCents, type OrderTotals } from '@/lib/pricing';
import { selectBestDiscount } from '@/lib/promotions';
import type { OrderLine } from '@/types/order';
import type { Promotion } from '@/types/promotion';

import type { ServerContext } from '../core/context';
import { findAutomaticPromotions, getBudgetLimit, resolvePromoCode } from './checkoutPromotions';

type OrderRequest = CallableRequest<'placeOrder'>;

export interface OrderPricing {
  lines: OrderLine[];
  promotion: Promotion | null;
  totals: OrderTotals;
}

async function resolveLines(
  { db, now }: ServerContext,
  request: OrderRequest,
): Promise<OrderLine[]> {
  const menuItems = db.collection(collectionPaths.menuItems(request.cafeId));
  const snapshots = await db.getAll(...request.lines.map(({ itemId }) => menuItems.doc(itemId)));
  return request.lines.map((selection, lineIndex) => {
    const item = parseMenuItem(snapshots[lineIndex]?.data());
    const { line, problem } = resolveOrderLine(item, selection, getBerlinDate(now()));
    if (line) return line;
    const { reason, ...params } = problem;
    throw new RequestError(reason, params);
  });
}

/** Prices the request from the menu, and refuses it unless the customer saw the same total. */
export async function priceOrder(
  context: ServerContext,
  customerId: string,
  request: OrderRequest,
): Promise<OrderPricing> {
  const [lines, codePromotion, automaticPromotions] = await Promise.all([
    resolveLines(context, request),
    resolvePromoCode(context, customerId, request.cafeId, request.promoCode),
    findAutomaticPromotions(context, customerId, request.cafeId),
  ]);
  const subtotalCents = getSubtotalCents(lines);
  if (subtotalCents > MAX_ORDER_TOTAL_CENTS) throw new RequestError('order_total_too_high');

  const candidates = automaticPromotions.map((promotion) => ({
    ...promotion,
    ...getBudgetLimit(promotion),
  }));
  const promotion = codePromotion ?? selectBestDiscount(candidates, subtotalCents);
  const totals = calculateTotals(lines, promotion);
  if (totals.totalCents !== request.expectedTotalCents) {
    throw new RequestError('price_changed', { totalCents: totals.totalCents });
  }
  if (request.creditCents > totals.totalCents) {
    throw new RequestError('invalid_request', { field: 'creditCents' });
  }
  return { lines, promotion, totals };
}
