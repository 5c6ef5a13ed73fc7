import type { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import { OVERVIEW_TILE_ID, parseTileId } from '@/lib/discover/tileGrid';
import type { AppOffers } from '@/types/promotion';
import type { Tile, TileOverview } from '@/types/tile';

import { type LiveQuery, watchDocument, watchQuerySnapshots } from './firebase/liveQuery';
import type { Filter, QuerySpec } from './firebase/querySpec';

/** One range query. An `in` filter would run as a separate query for each id. */
function createRectangleQuery(tileIds: string[]): QuerySpec {
  const cells = tileIds.map(parseTileId);
  const where = (['row', 'column'] as const).flatMap((field): Filter[] => {
    const values = cells.map((cell) => cell[field]);
    return [
      [field, '>=', Math.min(...values)],
      [field, '<=', Math.max(...values)],
    ];
  });
  return { path: collectionPaths.tiles, where, orderBy: { row: 'asc', column: 'asc' } };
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
  const snapshots = watchQuerySnapshots<Tile>(createRectangleQuery(tileIds));
  let isFirstAnswer = true;
  return snapshots.subscribe((snapshot) => {
    const changedIds = isFirstAnswer ? tileIds : snapshot.docChanges().map(({ doc }) => doc.id);
    isFirstAnswer = false;
    if (changedIds.length === 0) return;
    const documents = new Map(snapshot.docs.map((document) => [document.id, document]));
    onTiles(changedIds.map((id) => documents.get(id)?.data() ?? { id, cards: {} }));
  }, onError);
}

export function watchOverview(): LiveQuery<TileOverview | null> {
  return watchDocument<TileOverview>(collectionPaths.tiles, OVERVIEW_TILE_ID);
}

export function watchAppOffers(): LiveQuery<AppOffers | null> {
  return watchDocument<AppOffers>(collectionPaths.settings, 'offers');
}
