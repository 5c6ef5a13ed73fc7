import type { Firestore } from 'firebase-admin/firestore';

import type { CallableRequest } from '@/lib/api/callables';
import type { Coordinates } from '@/types/geo';
import type { Place } from '@/types/place';

import { findNearestCity } from './findNearestCity';
import { MAX_PLACE_RESULTS, toCities } from './findPlaces';
import { findStreets, type StreetScope } from './findStreets';
import { parsePlaceQuery } from './parsePlaceQuery';

function getStreetScopes(namedPlace: Place | undefined, near?: Coordinates | null): StreetScope[] {
  if (namedPlace) {
    return [{ cityId: namedPlace.cityId, postcode: /^\d{5}/.exec(namedPlace.name)?.[0] }];
  }
  const nearbyCity = near && findNearestCity(near);
  return nearbyCity ? [{ cityId: nearbyCity.cityId }, {}] : [{}];
}

/** Returns matching streets that have a partner café, then the matches in the place table. */
export async function searchPlaces(
  db: Firestore,
  { query, citiesOnly, near }: CallableRequest<'searchPlaces'>,
): Promise<Place[]> {
  const { places, street } = parsePlaceQuery(query);
  if (citiesOnly) return toCities(places).slice(0, MAX_PLACE_RESULTS);

  const streets = await Promise.all(
    getStreetScopes(places[0], near).map((scope) => findStreets(db, street, scope)),
  );
  const placesByLabel = new Map(
    [...streets.flat(), ...places].map((place) => [place.label, place]),
  );
  return [...placesByLabel.values()].slice(0, MAX_PLACE_RESULTS);
}
