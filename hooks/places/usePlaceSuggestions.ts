import { type FetchQueryOptions, keepPreviousData, useQuery } from '@tanstack/react-query';

import { MIN_PLACE_QUERY_LENGTH } from '@/lib/api/places';
import { MINUTE_MS } from '@/lib/berlinTime';
import { collapseWhitespace } from '@/lib/text';
import { searchPlaces } from '@/services/places';
import type { Coordinates } from '@/types/geo';
import type { Place } from '@/types/place';

import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 200;

interface SuggestionOptions {
  citiesOnly?: boolean;
  near?: Coordinates | null;
}

export interface PlaceSuggestions {
  /** While `isSearching`, these are the results for the previous text. */
  places: Place[];
  isSearching: boolean;
  error: Error | null;
  refetch: () => void;
}

export function getPlaceQueryOptions(
  query: string,
  options: SuggestionOptions,
): FetchQueryOptions<Place[]> {
  const { citiesOnly = false, near = null } = options;
  return {
    queryKey: ['places', query, citiesOnly, near?.lat, near?.lng],
    queryFn: () => searchPlaces({ query, citiesOnly, near }),
    staleTime: 5 * MINUTE_MS,
  };
}

export function usePlaceSuggestions(
  text: string,
  options: SuggestionOptions = {},
): PlaceSuggestions {
  const typedQuery = collapseWhitespace(text);
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const { data, isFetching, error, refetch } = useQuery({
    ...getPlaceQueryOptions(query, options),
    enabled: query.length >= MIN_PLACE_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });

  const isActive = typedQuery.length >= MIN_PLACE_QUERY_LENGTH;
  const isSearching = isActive && (typedQuery !== query || isFetching);
  return {
    places: isActive ? (data ?? []) : [],
    isSearching,
    error: isActive && !isSearching ? error : null,
    refetch: () => void refetch(),
  };
}
