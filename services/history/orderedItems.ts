import { collectionPaths } from '@/lib/collectionPaths';
import { parseMenuItem } from '@/lib/menu';
import type { MenuItem } from '@/types/menu';
import type { Order } from '@/types/order';

import { fetchDocument } from '../firebase/documents';

/** Returns the current menu items of an order's lines, without reading the rest of the menu. */
export async function fetchOrderedItems({ cafeId, lines }: Order): Promise<MenuItem[]> {
  const itemIds = [...new Set(lines.map((line) => line.itemId))];
  const documents = await Promise.all(
    itemIds.map((itemId) => fetchDocument(collectionPaths.menuItems(cafeId), itemId)),
  );
  return documents.flatMap((document) => parseMenuItem(document) ?? []);
}
