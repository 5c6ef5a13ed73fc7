import type { CallableInput } from '@/lib/api/callables';
import type { Coordinates } from '@/types/geo';
import type { Place } from '@/types/place';

import { callFunction } from './firebase/callFunction';

/** The server needs only the city, so a position leaves the device rounded to about 1 km. */
function coarsenPosition({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

export async function searchPlaces(input: CallableInput<'searchPlaces'>): Promise<Place[]> {
  const near = input.near ? coarsenPosition(input.near) : null;
  return (await callFunction('searchPlaces', { ...input, near })).places;
}

export async function fetchCityAt(position: Coordinates): Promise<Place | null> {
  return (await callFunction('findCityAt', coarsenPosition(position))).city;
}
