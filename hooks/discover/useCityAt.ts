import { skipToken, useQuery } from '@tanstack/react-query';

import { fetchCityAt } from '@/services/places';
import type { Coordinates } from '@/types/geo';
import type { Place } from '@/types/place';

/** `city` is null abroad, without a `position` and if the request failed. */
export function useCityAt(position: Coordinates | null): {
  city: Place | null;
  isLoading: boolean;
} {
  const { data, isLoading } = useQuery({
    queryKey: ['cityAt', position?.lat, position?.lng],
    queryFn: position ? () => fetchCityAt(position) : skipToken,
    staleTime: Infinity,
  });
  return { city: data ?? null, isLoading };
}
