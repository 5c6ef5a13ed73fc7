import type { Cafe } from '@/types/cafe';

import { sumBy } from './arrays';
import { collapseWhitespace } from './text';

export const MAX_STARS = 5;
export const STAR_VALUES = [1, 2, 3, 4, 5];
export const MAX_REVIEW_LENGTH = 500;

export type CafeRating = Pick<Cafe, 'avgRating' | 'ratingCount' | 'starCounts'>;

/** `starCounts` holds the review counts for 1 to 5 stars. The average has two decimals. */
export function calculateRating(starCounts: number[]): CafeRating {
  const ratingCount = sumBy(starCounts, (count) => count);
  const starSum = sumBy(STAR_VALUES, (stars) => stars * (starCounts[stars - 1] ?? 0));
  const avgRating = ratingCount === 0 ? 0 : Math.round((starSum * 100) / ratingCount) / 100;
  return { avgRating, ratingCount, starCounts };
}

/** Collapses whitespace within each line and removes empty lines. */
export function normalizeReviewText(text: string): string {
  return text.split('\n').map(collapseWhitespace).filter(Boolean).join('\n');
}

/** Counts the code points that would be stored; `String.length` counts an emoji twice. */
export function getReviewLength(text: string): number {
  return [...normalizeReviewText(text)].length;
}
