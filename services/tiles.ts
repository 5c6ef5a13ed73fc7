import { onSnapshot, orderBy, type Query, query, where } from 'firebase/firestore';

import type { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import { OVERVIEW_TILE_ID, parseTileId } from '@/lib/discover/tileGrid';
import type { AppOffers } from '@/types/promotion';
import type { Tile, TileOverview } from '@/types/tile';

import { getCollection, getDocument } from './firebase/documents';
import { toRequestError } from './firebase/firestoreError';
import { type LiveQuery, watchDocument } from './firebase/liveQuery';

/** One range query. An `in` filter would run as a separate query for each id. */
function createRectangleQuery(tileIds: string[]): Query<Tile> {
  const cells = tileIds.map(parseTileId);
  const ranges = (['row', 'column'] as const).flatMap((field) => {
    const values = cells.map((cell) => cell[field]);
    return [where(field, '>=', Math.min(...values)), where(field, '<=', Math.max(...values))];
  });
  return query(
    getCollection<Tile>(collectionPaths.tiles),
    ...ranges,
    orderBy('row'),
    orderBy('column'),
  );
}

/**
 * `tileIds` must fill a rectangle. Delivers all of them on the server's first answer, then only the
 * changed ones; a tile without a document is empty. Returns a function that stops the listener.
 */
export function subscribeToTiles(
  tileIds: string[],
  onTiles: (tiles: Tile[]) => void,
  onError: (error: RequestError) => void,
): () => void {
  let hasServerAnswer = false;
  return onSnapshot(
    createRectangleQuery(tileIds),
    { includeMetadataChanges: true },
    {
      next: (snapshot) => {
        // Offline, the first snapshot is empty and must not replace the saved tiles.
        if (!hasServerAnswer && snapshot.metadata.fromCache) return;
        const changedIds = hasServerAnswer
          ? snapshot.docChanges().map(({ doc }) => doc.id)
          : tileIds;
        hasServerAnswer = true;
        if (changedIds.length === 0) return;
        const documents = new Map(snapshot.docs.map((document) => [document.id, document]));
        onTiles(changedIds.map((id) => documents.get(id)?.data() ?? { id, cards: {} }));
      },
      error: (error) => onError(toRequestError(error)),
    },
  );
}

export function watchOverview(): LiveQuery<TileOverview | null> {
  return watchDocument(getDocument<TileOverview>(collectionPaths.tiles, OVERVIEW_TILE_ID));
}

export function watchAppOffers(): LiveQuery<AppOffers | null> {
  return watchDocument(getDocument<AppOffers>(collectionPaths.settings, 'offers'));
}
