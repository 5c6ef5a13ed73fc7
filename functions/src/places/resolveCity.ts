import { RequestError } from '@/lib/api/requestError';
import type { Place } from '@/types/place';

import { toCities } from './findPlaces';
import { matchExactName } from './matchName';
import { parsePlaceQuery } from './parsePlaceQuery';
import { getPlaceTable } from './placeTable';

/** "Münster" means the city in Westphalia, whereas "Frankfurt" is ambiguous. */
const DOMINANT_POPULATION_RATIO = 15;
const MIN_DOMINANT_POPULATION = 20_000;

function findCandidates(text: string): Place[] {
  const exactPlaces = matchExactName(text);
  const places = exactPlaces.length > 0 ? exactPlaces : parsePlaceQuery(text).places;
  // A district competes with the cities of its name only if it ranks above them.
  const isCityFirst = places[0]?.kind === 'city';
  return toCities(isCityFirst ? places.filter(({ kind }) => kind === 'city') : places);
}

function getPopulation({ cityId }: Place): number {
  return getPlaceTable().cities.get(cityId)?.population ?? 0;
}

function isDominant(city: Place, namesake: Place): boolean {
  const minPopulation = getPopulation(namesake) * DOMINANT_POPULATION_RATIO;
  return getPopulation(city) >= Math.max(minPopulation, MIN_DOMINANT_POPULATION);
}

/**
 * Returns the one city that `cityId` (from a chosen suggestion) or else the typed `city` names.
 * Throws `city_unknown` or `city_ambiguous`.
 */
export function resolveCity({ city, cityId }: { city: string; cityId?: string | null }): Place {
  const chosenCity = getPlaceTable().cities.get(cityId ?? '');
  if (chosenCity) return chosenCity.place;

  const [best, ...namesakes] = findCandidates(city);
  if (!best) throw new RequestError('city_unknown', { field: 'city' });
  if (!namesakes.every((namesake) => isDominant(best, namesake))) {
    throw new RequestError('city_ambiguous', { field: 'city' });
  }
  return best;
}
