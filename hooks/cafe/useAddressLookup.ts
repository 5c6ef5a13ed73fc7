import { skipToken, useQuery } from '@tanstack/react-query';

import { type CafeLocation, cafeRequests } from '@/lib/api/cafes';
import { toSearchKey } from '@/lib/text';
import { geocodeCafeAddress } from '@/services/cafeEditor';

import { usePlaceSuggestions } from '../places/usePlaceSuggestions';
import { useDebouncedValue } from '../useDebouncedValue';

const DEBOUNCE_MS = 400;

interface AddressLookup {
  location: CafeLocation | undefined;
  error: Error | null;
  refetch: () => void;
  /** The cities of the postcode, until the typed city is one of them. */
  suggestedCities: string[];
}

/** Geocodes an address while it is typed. */
export function useAddressLookup(postcode: string, city: string): AddressLookup {
  const addressSchema = cafeRequests.geocodeCafeAddress;
  const debouncedCity = useDebouncedValue(city, DEBOUNCE_MS);
  const address = addressSchema.safeParse({ postcode, city: debouncedCity }).data;
  const {
    data: location,
    error,
    refetch,
  } = useQuery({
    queryKey: ['cafeAddress', address],
    queryFn: address ? () => geocodeCafeAddress(address) : skipToken,
    staleTime: Infinity,
  });

  const validPostcode = addressSchema.shape.postcode.safeParse(postcode).data ?? '';
  const suggestions = usePlaceSuggestions(location ? '' : validPostcode);
  const cities = [...new Set(suggestions.places.map((place) => place.city))];
  const isCityListed = cities.some((name) => toSearchKey(name) === toSearchKey(city));

  return {
    location,
    error,
    refetch: () => void refetch(),
    suggestedCities: isCityListed ? [] : cities,
  };
}
