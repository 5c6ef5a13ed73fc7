import { isCafeListed } from '@/lib/cafeStatus';
import { getTileId } from '@/lib/discover/tileGrid';
import { toSearchKey } from '@/lib/text';
import type { Cafe } from '@/types/cafe';
import type { CafeIndexEntry } from '@/types/cafeIndex';

import { findNearestCity } from '../places/findNearestCity';
import { findPostcodePlaces } from '../places/postcodePlaces';
import { toStreetKey } from '../places/streets';

/** The position decides if the place table no longer has the café's postcode or city name. */
function findCityId(cafe: Cafe): string {
  const place =
    findPostcodePlaces(cafe.postcode, []).find(({ city }) => city === cafe.city) ??
    findNearestCity(cafe);
  return place?.cityId ?? '';
}

export function createIndexEntry(cafe: Cafe): CafeIndexEntry {
  const nameKey = toSearchKey(cafe.name);
  return {
    id: cafe.id,
    name: cafe.name,
    nameKey,
    nameWords: [...new Set(nameKey.split(' '))],
    street: cafe.street,
    streetKey: toStreetKey(cafe.street),
    postcode: cafe.postcode,
    city: cafe.city,
    cityId: findCityId(cafe),
    lat: cafe.lat,
    lng: cafe.lng,
    tileId: isCafeListed(cafe) ? getTileId(cafe) : null,
    createdAt: cafe.createdAt,
  };
}
