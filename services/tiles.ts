import { documentId, onSnapshot, query, where } from 'firebase/firestore';

import type { RequestError } from '@/lib/api/requestError';
import { collectionPaths } from '@/lib/collectionPaths';
import { OVERVIEW_TILE_ID } from '@/lib/discover/tileGrid';
import type { AppOffers } from '@/types/promotion';
import type { Tile, TileOverview } from '@/types/tile';

import { getCollection, getDocument } from './firebase/documents';
import { toRequestError } from './firebase/firestoreError';
import { type LiveQuery, watchDocument } from './firebase/liveQuery';

/**
 * Delivers all of `tileIds` (at most 30) on the server's first answer, then only changed tiles.
 * A tile without a document is delivered empty. Returns a function that stops the listener.
 */
export function subscribeToTiles(
  tileIds: string[],
  onTiles: (tiles: Tile[]) => void,
  onError: (error: RequestError) => void,
): () => void {
  const source = query(
    getCollection<Tile>(collectionPaths.tiles),
    where(documentId(), 'in', tileIds),
  );
  let hasServerAnswer = false;
  return onSnapshot(
    source,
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
