import { collectionPaths } from '@/lib/collectionPaths';
import { MAX_MENU_ITEMS, parseMenuItem } from '@/lib/menu';
import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';

import { fetchDocument } from './firebase/documents';
import { type LiveQuery, mapLiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';
import type { QuerySpec } from './firebase/querySpec';

function getMenuQuery(cafeId: string): QuerySpec {
  return {
    path: collectionPaths.menuItems(cafeId),
    where: [['deleted', '==', false]],
    limit: MAX_MENU_ITEMS,
  };
}

function parseMenu(documents: unknown[]): MenuItem[] {
  return documents.flatMap((document) => parseMenuItem(document) ?? []);
}

export function watchCafe(cafeId: string): LiveQuery<Cafe | null> {
  return watchDocument<Cafe>(collectionPaths.cafes, cafeId);
}

export function fetchCafe(cafeId: string): Promise<Cafe | null> {
  return fetchDocument<Cafe>(collectionPaths.cafes, cafeId);
}

export function watchMenu(cafeId: string): LiveQuery<MenuItem[]> {
  return mapLiveQuery(watchDocuments(getMenuQuery(cafeId)), parseMenu);
}
