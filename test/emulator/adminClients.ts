import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { getStack } from './environment';
import { retryClosedTransactions } from './retryClosedTransactions';

/** Connects the Admin SDK to a project in the selected stack's emulators. */
export function connectAdminClients(projectId: string) {
  // Throws unless a stack is selected; without one, the SDK would address Google's servers.
  getStack();
  const app = initializeApp({ projectId }, randomUUID());
  const db = getFirestore(app);
  retryClosedTransactions(db);
  const disconnect = async () => {
    await db.terminate();
    await deleteApp(app);
  };
  return { db, auth: getAuth(app), disconnect };
}
