import { collectionPaths } from '@/lib/collectionPaths';
import type { AuditEntry } from '@/types/audit';

import { type LiveQuery, watchDocuments } from './firebase/liveQuery';

const MAX_AUDIT_ENTRIES = 50;

export function watchAuditTrail(recordPath: string): LiveQuery<AuditEntry[]> {
  return watchDocuments({
    path: collectionPaths.auditEntries,
    where: [['recordPath', '==', recordPath]],
    orderBy: { createdAt: 'desc' },
    limit: MAX_AUDIT_ENTRIES,
  });
}
