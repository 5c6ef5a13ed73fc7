import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';

import { getCollection } from '../core/collections';

/** Exists, under the user's id, from the start of a deletion until the job has finished it. */
export interface AccountDeletion {
  userId: string;
  cafeId: string | null;
  createdAt: number;
}

export function getAccountDeletions(db: Firestore): CollectionReference<AccountDeletion> {
  return getCollection(db, collectionPaths.accountDeletions);
}
