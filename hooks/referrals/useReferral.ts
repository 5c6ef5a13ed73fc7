import { documentIdSchema } from '@/lib/api/fields';
import { hasReason } from '@/lib/api/requestError';
import { watchReferral } from '@/services/referrals';
import type { Referral } from '@/types/referral';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** `data` is null for a malformed id, and for one that the rules deny: unknown or someone else's. */
export function useReferral(referralId: string): LiveResult<Referral | null> {
  const isValidId = documentIdSchema.safeParse(referralId).success;
  const result = useLiveQuery(isValidId ? watchReferral(referralId) : null);
  return isValidId && !hasReason(result.error, 'forbidden') ? result : { ...result, data: null };
}
