import type { Firestore } from 'firebase-admin/firestore';

import type { CallableRequest } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import { parseMenuItem } from '@/lib/menu';
import { MAX_ORDER_TOTAL_CENTS } from '@/lib/orderLimits';
import { resolveOrderLine } from '@/lib/orderLines';
import { calculateTotals, getSubtotalCents, type OrderTotals } from '@/lib/pricing';
import { selectBestDiscount } from '@/lib/promotions';
import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';
import type { LineSelection, OrderLine } from '@/types/order';
import type { Promotion } from '@/types/promotion';

import { getCafes } from '../core/collections';
import type { ServerContext } from '../core/context';
import { findAutomaticPromotions, getBudgetLimit, resolvePromoCode } from './checkoutPromotions';
import { requireValidSlot } from './slotHolds';

type OrderRequest = CallableRequest<'placeOrder'>;

export interface ValidCheckout {
  cafe: Cafe;
  lines: OrderLine[];
  promotion: Promotion | null;
  totals: OrderTotals;
}

/** Reads the café and the menu item of each line in one round trip. */
async function readCafeAndItems(
  db: Firestore,
  { cafeId, lines }: OrderRequest,
): Promise<{ cafe: Cafe; items: (MenuItem | null)[] }> {
  const menuItems = db.collection(collectionPaths.menuItems(cafeId));
  const [cafeSnapshot, ...itemSnapshots] = await db.getAll(
    getCafes(db).doc(cafeId),
    ...lines.map(({ itemId }) => menuItems.doc(itemId)),
  );
  if (!cafeSnapshot?.exists) throw new RequestError('cafe_not_found');
  return {
    cafe: cafeSnapshot.data() as Cafe,
    items: itemSnapshots.map((snapshot) => parseMenuItem(snapshot.data())),
  };
}

function resolveLines(
  selections: LineSelection[],
  items: (MenuItem | null)[],
  date: string,
): OrderLine[] {
  return selections.map((selection, lineIndex) => {
    const { line, problem } = resolveOrderLine(items[lineIndex], selection, date);
    if (line) return line;
    const { reason, ...params } = problem;
    throw new RequestError(reason, params);
  });
}

/** Prices the request from the menu, and refuses it unless the customer saw the same total. */
export async function validateCheckout(
  context: ServerContext,
  customerId: string,
  request: OrderRequest,
): Promise<ValidCheckout> {
  const now = context.now();
  const [{ cafe, items }, codePromotion, automaticPromotions] = await Promise.all([
    readCafeAndItems(context.db, request),
    resolvePromoCode(context, customerId, request.cafeId, request.promoCode),
    // A typed code replaces every automatic promotion.
    request.promoCode?.trim() ? [] : findAutomaticPromotions(context, customerId, request.cafeId),
  ]);
  requireValidSlot(cafe, request.pickupAt, now);
  const lines = resolveLines(request.lines, items, getBerlinDate(now));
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
  return { cafe, lines, promotion, totals };
}
