import { onDocumentWritten } from 'firebase-functions/firestore';

import { collectionPaths } from '@/lib/collectionPaths';

import type { EndpointSetup } from '../core/endpoint';
import { syncCafeTiles } from './syncCafeTiles';

export function createTileEndpoints({
  getContext,
  options,
}: EndpointSetup): Record<string, unknown> {
  return {
    // Events arrive at least once and in any order, so the handler ignores their payload.
    syncCafeTiles: onDocumentWritten(
      { ...options, document: `${collectionPaths.cafes}/{cafeId}`, retry: true },
      ({ params }) => syncCafeTiles(getContext().db, params.cafeId),
    ),
  };
}
