import { collectionPaths } from '@/lib/collectionPaths';
import type { ItemChange } from '@/lib/menuEditor/itemChanges';

import { runWrite } from './firebase/documents';

/** Applies all changes atomically. Fields that a change omits keep their stored values. */
export function writeMenuChanges(cafeId: string, changes: readonly ItemChange[]): Promise<void> {
  return runWrite(({ sdk, db }) => {
    const batch = sdk.writeBatch(db);
    for (const change of changes) {
      batch.set(sdk.doc(db, collectionPaths.menuItems(cafeId), change.id), change, { merge: true });
    }
    return batch.commit();
  });
}
