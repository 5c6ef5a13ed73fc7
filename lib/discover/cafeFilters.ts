import type { Offer } from '@/types/promotion';
import type { CafeCard } from '@/types/tile';

import { getBerlinDate, getBerlinMinutes } from '../berlinTime';
import { getOpenRanges } from '../openingHours';
import { isInDateRange, selectBestDiscount } from '../promotions';

export const CAFE_FILTERS = ['openNow', 'offers', 'favourites'] as const;
export type CafeFilter = (typeof CAFE_FILTERS)[number];

/** What a card's badges and filters depend on, besides the card. */
export interface CardContext {
  now: number;
  appOffers: readonly Offer[];
  favouriteCafeIds: readonly string[];
}

/** Fixed and percentage discounts are compared on a coffee and a pastry. */
const TYPICAL_SUBTOTAL_CENTS = 650;

/** Prefers an offer that applies by itself. An app-wide code says nothing about one café. */
export function selectBadgeOffer(card: CafeCard, { now, appOffers }: CardContext): Offer | null {
  const currentOffers = [
    ...card.offers,
    ...appOffers.filter((offer) => !offer.requiresCode),
  ].filter((offer) => isInDateRange(offer, now));
  const automaticOffers = currentOffers.filter((offer) => !offer.requiresCode);
  return selectBestDiscount(
    automaticOffers.length > 0 ? automaticOffers : currentOffers,
    TYPICAL_SUBTOTAL_CENTS,
  );
}

function isOpenForOrders(card: CafeCard, { now }: CardContext): boolean {
  const minutes = getBerlinMinutes(now);
  return (
    card.acceptingOrders &&
    getOpenRanges(card, getBerlinDate(now)).some(
      ({ start, end }) => start <= minutes && minutes < end,
    )
  );
}

const FILTER_PREDICATES: Record<CafeFilter, (card: CafeCard, context: CardContext) => boolean> = {
  openNow: isOpenForOrders,
  offers: (card, context) => selectBadgeOffer(card, context) !== null,
  favourites: (card, { favouriteCafeIds }) => favouriteCafeIds.includes(card.id),
};

export function matchesFilters(
  card: CafeCard,
  filters: readonly CafeFilter[],
  context: CardContext,
): boolean {
  return filters.every((filter) => FILTER_PREDICATES[filter](card, context));
}
