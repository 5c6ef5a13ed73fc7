import type { Coordinates } from '@/types/geo';
import type { Place } from '@/types/place';

import { type City, createPlaceIn, getPlaceTable, type Postcode } from './placeTable';

/** Up to this size, a municipality's districts are villages, each smaller than a postcode's area. */
const MAX_RURAL_POPULATION = 40_000;

export function isRural(city: City): boolean {
  return city.population <= MAX_RURAL_POPULATION;
}

/** Returns the centre of the smallest area that is known to contain the address. */
function selectPosition(postcode: Postcode, city: City, namedPlaces: Place[]): Coordinates {
  if (!isRural(city)) return postcode;
  const namedPlace = namedPlaces.find(({ cityId }) => cityId === city.place.cityId);
  if (namedPlace?.kind === 'district') return namedPlace;
  return city.postcodes.length === 1 ? city.place : postcode;
}

/** Returns one place for each city that uses `code`. `namedPlaces` refines the positions. */
export function findPostcodePlaces(code: string, namedPlaces: Place[]): Place[] {
  const postcode = getPlaceTable().postcodes.get(code);
  if (!postcode) return [];
  return postcode.cities.map((city) =>
    createPlaceIn(
      city.place,
      'postcode',
      `${code} ${city.place.name}`,
      selectPosition(postcode, city, namedPlaces),
    ),
  );
}
