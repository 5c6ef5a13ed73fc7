import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import { OVERVIEW_TILE_ID } from '@/lib/discover/tileGrid';
import type { CafeIndexEntry } from '@/types/cafeIndex';
import type { TileDocument, TileOverview } from '@/types/tile';

import { getCollection } from '../core/collections';

export function getCafeIndex(db: Firestore): CollectionReference<CafeIndexEntry> {
  return getCollection(db, collectionPaths.cafeIndex);
}

export function getTiles(db: Firestore): CollectionReference<TileDocument> {
  return getCollection(db, collectionPaths.tiles);
}

export function getOverview(db: Firestore): DocumentReference<TileOverview> {
  return getCollection<TileOverview>(db, collectionPaths.tiles).doc(OVERVIEW_TILE_ID);
}
