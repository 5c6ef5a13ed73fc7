import { RequestError } from '@/lib/api/requestError';
import type { Address } from '@/types/geo';
import type { Place } from '@/types/place';

import { parsePlaceQuery } from './parsePlaceQuery';
import { getPlaceTable } from './placeTable';
import { findPostcodePlaces, isRural } from './postcodePlaces';

const MAX_NAMED_CITIES = 3;

/** The table lacks many villages, so a rural postcode is trusted if the typed name is unknown. */
function findRuralCities(postcode: string): Place[] {
  const cities = getPlaceTable().postcodes.get(postcode)?.cities ?? [];
  return cities.filter(isRural).map(({ place }) => place);
}

/**
 * Returns an address's position, its state and the official name of its city.
 * Throws `postcode_unknown` or `postcode_city_mismatch`.
 */
export function geocodeAddress({
  postcode,
  city,
}: Pick<Address, 'postcode' | 'city'>): Pick<Place, 'lat' | 'lng' | 'state' | 'city'> {
  const namedPlaces = parsePlaceQuery(city).places;
  const candidates = findPostcodePlaces(postcode, namedPlaces);
  if (candidates.length === 0) throw new RequestError('postcode_unknown', { field: 'postcode' });

  const [match] = (namedPlaces.length > 0 ? namedPlaces : findRuralCities(postcode)).flatMap(
    ({ cityId }) => candidates.filter((candidate) => candidate.cityId === cityId),
  );
  if (!match) {
    const cityNames = candidates.slice(0, MAX_NAMED_CITIES).map((candidate) => candidate.city);
    throw new RequestError('postcode_city_mismatch', {
      field: 'city',
      postcode,
      city: cityNames.join(', '),
    });
  }
  return { lat: match.lat, lng: match.lng, state: match.state, city: match.city };
}
