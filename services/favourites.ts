import { collectionPaths } from '@/lib/collectionPaths';

import { runWrite } from './firebase/documents';

/** Array operations keep a change that another device makes at the same time. */
export function setFavourite(userId: string, cafeId: string, isFavourite: boolean): Promise<void> {
  return runWrite(({ sdk, db }) => {
    const favouriteCafeIds = isFavourite ? sdk.arrayUnion(cafeId) : sdk.arrayRemove(cafeId);
    return sdk.updateDoc(sdk.doc(db, collectionPaths.users, userId), { favouriteCafeIds });
  });
}
