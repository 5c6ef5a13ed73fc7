import { useUser } from '@/contexts/UserContext';
import { watchCafe } from '@/services/cafes';
import type { Cafe } from '@/types/cafe';

import { type LiveResult, useLiveQuery } from './useLiveQuery';

/** The signed-in operator's café. `data` is null until one is created. */
export function useOwnCafe(): LiveResult<Cafe | null> {
  const { cafeId } = useUser();
  const result = useLiveQuery(cafeId === null ? null : watchCafe(cafeId));
  return cafeId === null ? { ...result, data: null } : result;
}
