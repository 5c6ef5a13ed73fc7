import { watchAuditTrail } from '@/services/audit';
import type { AuditEntry } from '@/types/audit';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** `recordPath` is the Firestore path of the record, such as `orders/<id>`. */
export function useAuditTrail(recordPath: string): LiveResult<AuditEntry[]> {
  return useLiveQuery(watchAuditTrail(recordPath));
}
