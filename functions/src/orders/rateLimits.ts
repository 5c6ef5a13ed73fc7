import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { HOUR_MS, MINUTE_MS } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import {
  MAX_WRONG_PICKUP_CODES_PER_MINUTE,
  MAX_WRONG_PROMO_CODES_PER_MINUTE,
} from '@/lib/orderLimits';

import type { ServerContext } from '../core/context';

const MAX_MISSES_PER_MINUTE = {
  promoCode: MAX_WRONG_PROMO_CODES_PER_MINUTE,
  pickupCode: MAX_WRONG_PICKUP_CODES_PER_MINUTE,
};

/**
 * Runs `lookUp` unless too many of the user's lookups found nothing this minute. A lookup counts
 * as a miss until it succeeds, so concurrent guesses cannot exceed the limit.
 */
export async function lookUpWithRateLimit<Result>(
  { db, now }: ServerContext,
  userId: string,
  codeKind: keyof typeof MAX_MISSES_PER_MINUTE,
  lookUp: () => Promise<Result | undefined>,
): Promise<Result | undefined> {
  const minuteIndex = Math.floor(now() / MINUTE_MS);
  const counter = db
    .collection(collectionPaths.rateLimits(userId))
    .doc(`${codeKind}_${minuteIndex}`);
  const expiresAt = Timestamp.fromMillis(now() + HOUR_MS);
  await counter.set({ missCount: FieldValue.increment(1), expiresAt }, { merge: true });
  if ((await counter.get()).get('missCount') > MAX_MISSES_PER_MINUTE[codeKind]) {
    throw new RequestError('rate_limited');
  }
  const result = await lookUp();
  if (result !== undefined) await counter.update({ missCount: FieldValue.increment(-1) });
  return result;
}
