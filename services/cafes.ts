import { limit, type Query, query, where } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import { MAX_MENU_ITEMS, parseMenuItem } from '@/lib/menu';
import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';

import { fetchDocument, fetchDocuments, getCollection, getDocument } from './firebase/documents';
import { type LiveQuery, mapLiveQuery, watchDocument, watchDocuments } from './firebase/liveQuery';

function getMenuQuery(cafeId: string): Query<unknown> {
  return query(
    getCollection(collectionPaths.menuItems(cafeId)),
    where('deleted', '==', false),
    limit(MAX_MENU_ITEMS),
  );
}

function parseMenu(documents: unknown[]): MenuItem[] {
  return documents.flatMap((document) => parseMenuItem(document) ?? []);
}

export function watchCafe(cafeId: string): LiveQuery<Cafe | null> {
  return watchDocument(getDocument<Cafe>(collectionPaths.cafes, cafeId));
}

export function fetchCafe(cafeId: string): Promise<Cafe | null> {
  return fetchDocument(getDocument<Cafe>(collectionPaths.cafes, cafeId));
}

export function watchMenu(cafeId: string): LiveQuery<MenuItem[]> {
  return mapLiveQuery(
    watchDocuments(collectionPaths.menuItems(cafeId), getMenuQuery(cafeId)),
    parseMenu,
  );
}

export async function fetchMenu(cafeId: string): Promise<MenuItem[]> {
  return parseMenu(await fetchDocuments(getMenuQuery(cafeId)));
}
