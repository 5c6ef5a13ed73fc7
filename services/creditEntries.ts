import { collectionPaths } from '@/lib/collectionPaths';
import type { CreditEntry } from '@/types/credit';

import { type LiveQuery, watchDocuments } from './firebase/liveQuery';

export function watchCreditEntries(userId: string, maxCount: number): LiveQuery<CreditEntry[]> {
  return watchDocuments({
    path: collectionPaths.creditEntries(userId),
    orderBy: { createdAt: 'desc' },
    limit: maxCount,
  });
}
