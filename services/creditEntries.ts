import { limit, orderBy, query } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { CreditEntry } from '@/types/credit';

import { getCollection } from './firebase/documents';
import { type LiveQuery, watchDocuments } from './firebase/liveQuery';

export function watchCreditEntries(userId: string, maxCount: number): LiveQuery<CreditEntry[]> {
  const path = collectionPaths.creditEntries(userId);
  return watchDocuments(
    `${path}:${maxCount}`,
    query(getCollection<CreditEntry>(path), orderBy('createdAt', 'desc'), limit(maxCount)),
  );
}
