import type { Transaction } from 'firebase-admin/firestore';

import { MAX_ACTIVE_PROMOTIONS } from '@/lib/api/promotions';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import type { Promotion } from '@/types/promotion';

import { getPromotions } from '../core/collections';
import type { ServerContext } from '../core/context';
import { findOwnClaims, requireFreeCode, writeClaim } from './codeClaims';
import { getOffersDocument, readOtherOffers, toOffer } from './offers';

/** Stores a promotion, claims its code and rewrites the public offers of its scope. */
export async function writePromotion(
  { db, now }: ServerContext,
  transaction: Transaction,
  promotion: Promotion,
): Promise<void> {
  const today = getBerlinDate(now());
  const hasEnded = promotion.endsAt < today;

  const offers = await readOtherOffers(db, transaction, promotion, today);
  if (promotion.active && !hasEnded) offers.push(toOffer(promotion));
  if (offers.length > MAX_ACTIVE_PROMOTIONS) {
    throw new RequestError('promotion_limit_reached', { maxCount: MAX_ACTIVE_PROMOTIONS });
  }
  if (!hasEnded) await requireFreeCode(db, transaction, promotion, today);
  const previousClaims = await findOwnClaims(db, transaction, promotion.id);

  for (const claim of previousClaims) transaction.delete(claim);
  if (!hasEnded) writeClaim(db, transaction, promotion);
  // Merging keeps the budget reservations of checkouts in progress.
  transaction.set(getPromotions(db).doc(promotion.id), promotion, { merge: true });
  transaction.set(getOffersDocument(db, promotion.cafeId), { offers }, { merge: true });
}

/** Deletes a promotion, its code claim and its public offer. */
export async function removePromotion(
  { db, now }: ServerContext,
  transaction: Transaction,
  promotion: Promotion,
): Promise<void> {
  const offers = await readOtherOffers(db, transaction, promotion, getBerlinDate(now()));
  const claims = await findOwnClaims(db, transaction, promotion.id);

  for (const claim of claims) transaction.delete(claim);
  transaction.delete(getPromotions(db).doc(promotion.id));
  transaction.set(getOffersDocument(db, promotion.cafeId), { offers }, { merge: true });
}
