import { useEffect, useMemo } from 'react';

import { useUser } from '@/contexts/UserContext';
import { MINUTE_MS } from '@/lib/berlinTime';
import type { CardContext } from '@/lib/discover/cafeFilters';
import { watchAppOffers } from '@/services/tiles';
import { useAppOffersStore } from '@/store/tileStore';

import { useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';

export function useCardContext(): CardContext {
  const { favouriteCafeIds } = useUser();
  // Opening hours change on full minutes, so rows need not render more often.
  const now = Math.floor(useNow() / MINUTE_MS) * MINUTE_MS;

  const appOffers = useAppOffersStore((state) => state.offers);
  const { data } = useLiveQuery(watchAppOffers());
  useEffect(() => {
    if (data !== undefined) useAppOffersStore.setState({ offers: data?.offers ?? [] });
  }, [data]);

  return useMemo(() => ({ now, appOffers, favouriteCafeIds }), [now, appOffers, favouriteCafeIds]);
}
