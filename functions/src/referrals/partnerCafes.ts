import type { Firestore } from 'firebase-admin/firestore';

import { getSearchWords, toCafeKey } from '@/lib/referrals/cafeNames';
import { toSearchKey } from '@/lib/text';
import type { CafeIndexEntry } from '@/types/cafeIndex';

import { getCafeIndex } from '../tiles/collections';
import type { CafeIdentity } from './documentIds';

const MAX_CAFES_PER_QUERY = 15;
/** Firestore's limit for `array-contains-any`. */
const MAX_SEARCH_WORDS = 30;

export function hasSameName(entry: CafeIndexEntry, { cafeName, city }: CafeIdentity): boolean {
  return toCafeKey(entry.name, city) === toCafeKey(cafeName, city);
}

/** Returns the city's listed cafés that share a distinctive word with the name, equal names first. */
export async function findSimilarCafes(
  db: Firestore,
  identity: CafeIdentity,
): Promise<CafeIndexEntry[]> {
  const words = getSearchWords(identity.cafeName, identity.city).slice(0, MAX_SEARCH_WORDS);
  const cityCafes = getCafeIndex(db)
    .where('cityId', '==', identity.cityId)
    .limit(MAX_CAFES_PER_QUERY);
  // The first query finds the exact name even if a common word fills the second one's limit.
  const snapshots = await Promise.all([
    cityCafes.where('nameKey', '==', toSearchKey(identity.cafeName)).get(),
    cityCafes.where('nameWords', 'array-contains-any', words).get(),
  ]);
  const entriesById = new Map(
    snapshots.flatMap(({ docs }) => docs).map((document) => [document.id, document.data()]),
  );
  return [...entriesById.values()]
    .filter(({ tileId }) => tileId !== null)
    .sort(
      (left, right) => Number(hasSameName(right, identity)) - Number(hasSameName(left, identity)),
    );
}

export async function findCafeByName(
  db: Firestore,
  identity: CafeIdentity,
): Promise<CafeIndexEntry | undefined> {
  return (await findSimilarCafes(db, identity)).find((entry) => hasSameName(entry, identity));
}
