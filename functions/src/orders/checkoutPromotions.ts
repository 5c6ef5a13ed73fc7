import { Filter, type Query } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { MAX_ORDER_TOTAL_CENTS } from '@/lib/orderLimits';
import { type BudgetLimit, isInDateRange, normalizePromoCode } from '@/lib/promotions';
import type { AppliedPromotion, Promotion } from '@/types/promotion';

import { getPromotions } from '../core/collections';
import type { ServerContext } from '../core/context';
import { hasCustomerUsesLeft } from './promotionUses';
import { lookUpWithRateLimit } from './rateLimits';

export function toAppliedPromotion({ id, code, kind, value, cafeId }: Promotion): AppliedPromotion {
  return { id, code, kind, value, fundedBy: cafeId === null ? 'platform' : 'cafe' };
}

/** Capped at the largest order, so that a quote does not disclose the remaining budget. */
export function getBudgetLimit({ budgetCents, discountedCents }: Promotion): BudgetLimit {
  if (budgetCents === null) return {};
  return { maxDiscountCents: Math.min(budgetCents - discountedCents, MAX_ORDER_TOTAL_CENTS) };
}

/** Returns the café's own matches, then the app-wide ones. */
async function findInScope(query: Query<Promotion>, cafeId: string): Promise<Promotion[]> {
  const scopes = [cafeId, null];
  const filters = scopes.map((scope) => Filter.where('cafeId', '==', scope));
  const { docs } = await query.where(Filter.or(...filters)).get();
  const promotions = docs.map((document) => document.data());
  return scopes.flatMap((scope) => promotions.filter((promotion) => promotion.cafeId === scope));
}

async function isUsable(
  { db }: ServerContext,
  customerId: string,
  promotion: Promotion,
): Promise<boolean> {
  const hasBudgetLeft = promotion.discountedCents < (promotion.budgetCents ?? Infinity);
  return hasBudgetLeft && hasCustomerUsesLeft(db, customerId, promotion);
}

export async function findAutomaticPromotions(
  context: ServerContext,
  customerId: string,
  cafeId: string,
): Promise<Promotion[]> {
  const now = context.now();
  const query = getPromotions(context.db)
    .where('code', '==', null)
    .where('active', '==', true)
    .where('endsAt', '>=', getBerlinDate(now));
  const promotions = (await findInScope(query, cafeId)).filter((promotion) =>
    isInDateRange(promotion, now),
  );
  const usableFlags = await Promise.all(
    promotions.map((promotion) => isUsable(context, customerId, promotion)),
  );
  return promotions.filter((_, index) => usableFlags[index]);
}

/** Returns null if `typedCode` is null or blank, and refuses a code that cannot be used. */
export async function resolvePromoCode(
  context: ServerContext,
  customerId: string,
  cafeId: string,
  typedCode: string | null,
): Promise<Promotion | null> {
  if (!typedCode?.trim()) return null;
  const isCurrent = (promotion: Promotion): boolean =>
    promotion.active && isInDateRange(promotion, context.now());

  const promotion = await lookUpWithRateLimit(context, customerId, 'promoCode', async () => {
    const query = getPromotions(context.db).where('code', '==', normalizePromoCode(typedCode));
    const matches = await findInScope(query, cafeId);
    return matches.find(isCurrent) ?? matches[0];
  });
  if (!promotion) throw new RequestError('promo_code_unknown');
  if (!isCurrent(promotion)) throw new RequestError('promo_code_expired');
  if (!(await isUsable(context, customerId, promotion))) {
    throw new RequestError('promo_code_exhausted');
  }
  return promotion;
}
