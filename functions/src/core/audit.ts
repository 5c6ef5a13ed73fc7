import type { Transaction } from 'firebase-admin/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { AuditEntry } from '@/types/audit';

import type { Actor } from './authorization';
import { getCollection } from './collections';
import type { ServerContext } from './context';

/** Records an admin's action in the transaction that performs it. */
export function writeAuditEntry(
  context: ServerContext,
  transaction: Transaction,
  admin: Actor,
  entry: Pick<AuditEntry, 'recordPath' | 'action' | 'detail'>,
): void {
  const reference = getCollection<AuditEntry>(context.db, collectionPaths.auditEntries).doc();
  transaction.create(reference, {
    ...entry,
    id: reference.id,
    adminId: admin.id,
    adminName: admin.displayName,
    createdAt: context.now(),
  });
}
