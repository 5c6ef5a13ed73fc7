import type { Firestore } from 'firebase-admin/firestore';

import { groupBy } from '@/lib/arrays';
import { findNearest, getCentroid } from '@/lib/places/positions';
import type { CafeIndexEntry } from '@/types/cafeIndex';
import type { Place } from '@/types/place';

import { getCafeIndex } from '../tiles/collections';
import { createPlaceIn, getPlaceTable } from './placeTable';
import { removeHouseNumber, toStreetKey } from './streets';

const MIN_STREET_KEY_LENGTH = 4;
const MAX_CAFES_READ = 12;

/** A city, one postcode of a city, or (if empty) the whole country. */
export type StreetScope = Partial<Pick<CafeIndexEntry, 'cityId' | 'postcode'>>;

function toStreetPlace(cafes: CafeIndexEntry[]): Place | null {
  const cafe = findNearest(cafes, getCentroid(cafes));
  const city = cafe && getPlaceTable().cities.get(cafe.cityId)?.place;
  if (!cafe || !city) return null;
  return createPlaceIn(city, 'street', `${removeHouseNumber(cafe.street)}, ${city.name}`, cafe);
}

/** The place table has no streets, so they are located through the partner cafés on them. */
export async function findStreets(
  db: Firestore,
  street: string,
  { cityId, postcode }: StreetScope,
): Promise<Place[]> {
  const key = toStreetKey(street);
  if (key.length < MIN_STREET_KEY_LENGTH) return [];

  const scopedIndex = cityId ? getCafeIndex(db).where('cityId', '==', cityId) : getCafeIndex(db);
  const { docs } = await scopedIndex
    .where('streetKey', '>=', key)
    .where('streetKey', '<', `${key}\uf8ff`)
    .limit(MAX_CAFES_READ)
    .get();
  const cafes = docs
    .map((document) => document.data())
    .filter((cafe) => cafe.tileId !== null && (!postcode || cafe.postcode === postcode));
  const cafesByStreet = groupBy(cafes, (cafe) => `${cafe.cityId} ${cafe.streetKey}`);
  return [...cafesByStreet.values()].flatMap((group) => toStreetPlace(group) ?? []);
}
