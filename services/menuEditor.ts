import { writeBatch } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { ItemChange } from '@/lib/menuEditor/itemChanges';

import { getFirebase } from './firebase/clients';
import { getDocument, waitForWrite } from './firebase/documents';

/** Applies all changes atomically. Fields that a change omits keep their stored values. */
export function writeMenuChanges(cafeId: string, changes: readonly ItemChange[]): Promise<void> {
  const batch = writeBatch(getFirebase().firestore);
  for (const change of changes) {
    batch.set(getDocument(collectionPaths.menuItems(cafeId), change.id), change, { merge: true });
  }
  return waitForWrite(batch.commit());
}
