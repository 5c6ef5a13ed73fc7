import { useMemo } from 'react';

import { useUser } from '@/contexts/UserContext';
import { MINUTE_MS } from '@/lib/berlinTime';
import type { CardContext } from '@/lib/discover/cafeFilters';

import { useNow } from '../useNow';
import { useAppOffers } from './useAppOffers';

export function useCardContext(): CardContext {
  const { favouriteCafeIds } = useUser();
  const appOffers = useAppOffers();
  // Opening hours change on full minutes, so rows need not render more often.
  const now = Math.floor(useNow() / MINUTE_MS) * MINUTE_MS;
  return useMemo(() => ({ now, appOffers, favouriteCafeIds }), [now, appOffers, favouriteCafeIds]);
}
