import { collectionPaths } from '@/lib/collectionPaths';
import type { User, UserPreferences } from '@/types/user';

import { fetchDocument, runWrite } from './firebase/documents';
import { type LiveQuery, watchDocument, watchDocumentSnapshots } from './firebase/liveQuery';

export function fetchUser(userId: string): Promise<User | null> {
  return fetchDocument<User>(collectionPaths.users, userId);
}

export function watchUser(userId: string): LiveQuery<User | null> {
  return watchDocument<User>(collectionPaths.users, userId);
}

/** Firestore has no connection event, but it marks snapshots as `fromCache` while disconnected. */
export function subscribeToServerConnection(
  userId: string,
  onChange: (isConnected: boolean) => void,
): () => void {
  return watchDocumentSnapshots(collectionPaths.users, userId).subscribe(
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    // A refusal is an answer from the server.
    (error) => onChange(error.reason !== 'unreachable'),
  );
}

export function updatePreferences(
  userId: string,
  changes: Partial<UserPreferences>,
): Promise<void> {
  return runWrite(({ sdk, db }) =>
    sdk.updateDoc(sdk.doc(db, collectionPaths.users, userId), changes),
  );
}
