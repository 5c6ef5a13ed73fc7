import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { isCafeListed } from '@/lib/cafeStatus';
import { collectionPaths } from '@/lib/collectionPaths';
import { createOverview } from '@/lib/discover/cafeCounts';
import { createTiles } from '@/lib/discover/createTiles';
import { OVERVIEW_TILE_ID } from '@/lib/discover/tileGrid';

import { getCafes } from '../core/collections';
import { createIndexEntry } from './createIndexEntry';
import { syncCafeTiles } from './syncCafeTiles';

/** Makes `documents` the whole content of the collection at `path`. */
async function replaceCollection(
  db: Firestore,
  path: string,
  documents: Map<string, DocumentData>,
): Promise<void> {
  const collection = db.collection(path);
  const { docs: existingDocuments } = await collection.select().get();
  const writer = db.bulkWriter();
  const writes = [
    ...[...documents].map(([id, data]) => writer.set(collection.doc(id), data)),
    ...existingDocuments
      .filter(({ id }) => !documents.has(id))
      .map(({ ref }) => writer.delete(ref)),
  ];
  await Promise.all([...writes, writer.close()]);
}

/** Recomputes all tiles, the overview and the café index from the cafés. */
export async function rebuildTiles(
  db: Firestore,
): Promise<{ cafeCount: number; tileCount: number }> {
  const { docs, readTime } = await getCafes(db).get();
  const cafes = docs.map((document) => document.data());
  const tiles = createTiles(cafes.filter(isCafeListed));

  const indexEntries = new Map(cafes.map((cafe) => [cafe.id, createIndexEntry(cafe)]));
  await replaceCollection(db, collectionPaths.cafeIndex, indexEntries);
  const tileDocuments = new Map<string, DocumentData>(tiles.map((tile) => [tile.id, tile]));
  tileDocuments.set(OVERVIEW_TILE_ID, createOverview(tiles));
  await replaceCollection(db, collectionPaths.tiles, tileDocuments);

  // The writes above may have overwritten the trigger's result for a café that changed meanwhile.
  for (const { id, updateTime } of (await getCafes(db).select().get()).docs) {
    if (updateTime > readTime) await syncCafeTiles(db, id);
  }
  return { cafeCount: cafes.length, tileCount: tiles.length };
}
