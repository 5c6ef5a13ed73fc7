import { documentIdSchema } from '@/lib/api/fields';
import { watchCafe } from '@/services/cafes';
import type { Cafe } from '@/types/cafe';

import { type LiveResult, useLiveQuery } from './useLiveQuery';

/** `data` is null for an unknown `cafeId`, and for a malformed one from a link. */
export function useCafe(cafeId: string): LiveResult<Cafe | null> {
  const isValidId = documentIdSchema.safeParse(cafeId).success;
  const query = useLiveQuery(isValidId ? watchCafe(cafeId) : null);
  return isValidId ? query : { ...query, data: null };
}
