import { arrayRemove, arrayUnion, updateDoc } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';

import { getDocument, waitForWrite } from './firebase/documents';

/** Array operations keep a change that another device makes at the same time. */
export function setFavourite(userId: string, cafeId: string, isFavourite: boolean): Promise<void> {
  const favouriteCafeIds = isFavourite ? arrayUnion(cafeId) : arrayRemove(cafeId);
  return waitForWrite(updateDoc(getDocument(collectionPaths.users, userId), { favouriteCafeIds }));
}
