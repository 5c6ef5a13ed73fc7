import { keepPreviousData, useQuery } from '@tanstack/react-query';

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

export function usePlaceSuggestions(
  text: string,
  { citiesOnly = false, near = null }: SuggestionOptions = {},
): PlaceSuggestions {
  const typedQuery = collapseWhitespace(text);
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS);
  const { data, isFetching, error, refetch } = useQuery({
    queryKey: ['places', query, citiesOnly, near],
    queryFn: () => searchPlaces({ query, citiesOnly, near }),
    enabled: query.length >= MIN_PLACE_QUERY_LENGTH,
    placeholderData: keepPreviousData,
    staleTime: 5 * MINUTE_MS,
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
