import { useEffect } from 'react';

import { watchAppOffers } from '@/services/tiles';
import { useAppOffersStore } from '@/store/tileStore';
import type { Offer } from '@/types/promotion';

import { useLiveQuery } from '../useLiveQuery';

/** Returns the app-wide offers, including those outside their date range; offline, the saved ones. */
export function useAppOffers(): Offer[] {
  const { data } = useLiveQuery(watchAppOffers());
  useEffect(() => {
    if (data !== undefined) useAppOffersStore.setState({ offers: data?.offers ?? [] });
  }, [data]);
  return useAppOffersStore((state) => state.offers);
}
