import { z } from 'zod/v3';

import type { Coordinates } from '@/types/geo';
import type { CafeCard } from '@/types/tile';

import { getDistanceMeters } from '../geo';
import { toSearchKey } from '../text';
import { NEARBY_RADIUS_METERS } from './tileGrid';

export interface ListedCafe {
  card: CafeCard;
  distanceMeters: number;
}

export const sortOrderSchema = z.enum(['distance', 'rating']);
export type SortOrder = z.infer<typeof sortOrderSchema>;

const nameKeysByCard = new WeakMap<CafeCard, string>();

function compareByRating(left: ListedCafe, right: ListedCafe): number {
  return (
    right.card.avgRating - left.card.avgRating || right.card.ratingCount - left.card.ratingCount
  );
}

/** Cafés in one postcode share a position; the better rated one comes first. */
export function listByDistance(cards: readonly CafeCard[], origin: Coordinates): ListedCafe[] {
  return cards
    .map((card) => ({ card, distanceMeters: getDistanceMeters(origin, card) }))
    .sort(
      (left, right) => left.distanceMeters - right.distanceMeters || compareByRating(left, right),
    );
}

export function listNearbyCafes(cards: readonly CafeCard[], origin: Coordinates): ListedCafe[] {
  return listByDistance(cards, origin).filter(
    (cafe) => cafe.distanceMeters <= NEARBY_RADIUS_METERS,
  );
}

export function sortByRating(cafes: readonly ListedCafe[]): ListedCafe[] {
  return [...cafes].sort(
    (left, right) => compareByRating(left, right) || left.distanceMeters - right.distanceMeters,
  );
}

/** Cached, because each keystroke searches up to a few thousand names. */
function getNameKey(card: CafeCard): string {
  const nameKey = nameKeysByCard.get(card) ?? toSearchKey(card.name);
  nameKeysByCard.set(card, nameKey);
  return nameKey;
}

/** Returns the cafés whose name contains every word of `query`. */
export function findCafesByName(cafes: readonly ListedCafe[], query: string): ListedCafe[] {
  const words = toSearchKey(query).split(' ');
  if (words[0] === '') return [];
  return cafes.filter(({ card }) => words.every((word) => getNameKey(card).includes(word)));
}
