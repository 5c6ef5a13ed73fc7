import type { Discount, Promotion } from '@/types/promotion';

import { getBerlinDate } from './berlinTime';
import { discountCents } from './pricing';
import { normalizeText } from './text';

export const MAX_PROMO_CODE_LENGTH = 24;

/** " frühling 10" and "FRUEHLING-10" both give "FRUEHLING10". */
export function normalizePromoCode(text: string): string {
  return normalizeText(text).replaceAll(' ', '').toUpperCase();
}

/** Both ends are inclusive Berlin dates. */
export function isInDateRange(range: Pick<Promotion, 'startsAt' | 'endsAt'>, now: number): boolean {
  const today = getBerlinDate(now);
  return range.startsAt <= today && today <= range.endsAt;
}

export interface BudgetLimit {
  /** Set if the promotion has a budget: it does not apply to an order that would save more. */
  maxDiscountCents?: number;
}

/** Returns the discount that saves the most on `subtotalCents`; the first one wins a tie. */
export function selectBestDiscount<Candidate extends Discount & BudgetLimit>(
  candidates: readonly Candidate[],
  subtotalCents: number,
): Candidate | null {
  let best: Candidate | null = null;
  let bestCents = 0;
  for (const candidate of candidates) {
    const candidateCents = discountCents(subtotalCents, candidate);
    if (candidateCents > bestCents && candidateCents <= (candidate.maxDiscountCents ?? Infinity)) {
      best = candidate;
      bestCents = candidateCents;
    }
  }
  return best;
}
