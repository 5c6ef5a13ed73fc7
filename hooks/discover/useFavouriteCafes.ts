import { useQuery } from '@tanstack/react-query';

import { useUser } from '@/contexts/UserContext';
import { MINUTE_MS } from '@/lib/berlinTime';
import { isCafeListed } from '@/lib/cafeStatus';
import { fetchCafe } from '@/services/cafes';
import type { CafeCard } from '@/types/tile';

async function fetchListedCafes(cafeIds: string[]): Promise<CafeCard[]> {
  const cafes = await Promise.all(cafeIds.map(fetchCafe));
  return cafes.flatMap((cafe) => (cafe && isCafeListed(cafe) ? cafe : []));
}

/** Loads all favourites, because those in other cities are in none of the nearby tiles. */
export function useFavouriteCafes(isEnabled: boolean): { cards?: CafeCard[]; isLoading: boolean } {
  const { favouriteCafeIds } = useUser();
  const { data, isLoading } = useQuery({
    queryKey: ['favouriteCafes', favouriteCafeIds],
    queryFn: () => fetchListedCafes(favouriteCafeIds),
    enabled: isEnabled,
    staleTime: 5 * MINUTE_MS,
  });
  return { cards: isEnabled ? data : undefined, isLoading };
}
