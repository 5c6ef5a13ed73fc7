import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { encodeCafeCard } from '@/lib/discover/cafeCards';
import { encodeCafeCounts } from '@/lib/discover/cafeCounts';
import { parseTileId } from '@/lib/discover/tileGrid';
import type { CafeIndexEntry } from '@/types/cafeIndex';
import type { Tile } from '@/types/tile';

import { getCafes } from '../core/collections';
import { getCafeIndex, getOverview, getTiles } from './collections';
import { createIndexEntry } from './createIndexEntry';

function hasSamePlacement(left?: CafeIndexEntry, right?: CafeIndexEntry): boolean {
  return (['tileId', 'city', 'lat', 'lng'] as const).every((key) => left?.[key] === right?.[key]);
}

function writeTileAndCounts(db: Firestore, transaction: Transaction, tile: Tile): void {
  const isEmpty = Object.keys(tile.cards).length === 0;
  if (isEmpty) transaction.delete(getTiles(db).doc(tile.id));
  else transaction.set(getTiles(db).doc(tile.id), { ...tile, ...parseTileId(tile.id) });

  const counts = { [tile.id]: isEmpty ? FieldValue.delete() : encodeCafeCounts(tile) };
  transaction.set(getOverview(db), { counts }, { merge: true });
}

/** Removes the café from the tile `previousTileId` and merges `addition` into its own tile. */
async function moveCard(
  db: Firestore,
  transaction: Transaction,
  move: { cafeId: string; previousTileId?: string | null; addition: Tile | null },
): Promise<void> {
  const { cafeId, previousTileId, addition } = move;
  const tileIds = [...new Set([previousTileId, addition?.id])].flatMap((id) => id ?? []);
  const snapshots = await Promise.all(tileIds.map((id) => transaction.get(getTiles(db).doc(id))));
  for (const snapshot of snapshots) {
    const cards = { ...snapshot.data()?.cards };
    delete cards[cafeId];
    if (snapshot.id === addition?.id) Object.assign(cards, addition.cards);
    writeTileAndCounts(db, transaction, { id: snapshot.id, cards });
  }
}

/** Recomputes a café's card, counts and index entry from its current document. Idempotent. */
export function syncCafeTiles(db: Firestore, cafeId: string): Promise<void> {
  const indexReference = getCafeIndex(db).doc(cafeId);
  return db.runTransaction(async (transaction) => {
    const cafe = (await transaction.get(getCafes(db).doc(cafeId))).data();
    const previousEntry = (await transaction.get(indexReference)).data();
    const entry = cafe && createIndexEntry(cafe);
    const addition =
      cafe && entry?.tileId
        ? { id: entry.tileId, cards: { [cafeId]: encodeCafeCard(cafe) } }
        : null;

    if (!hasSamePlacement(previousEntry, entry)) {
      await moveCard(db, transaction, { cafeId, previousTileId: previousEntry?.tileId, addition });
    } else if (addition) {
      // Frequent changes, such as a rating, do not read the tile, so neighbours never contend.
      transaction.set(getTiles(db).doc(addition.id), addition, { merge: true });
    }

    if (entry) transaction.set(indexReference, entry);
    else transaction.delete(indexReference);
  });
}
