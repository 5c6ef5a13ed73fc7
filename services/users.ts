import { onSnapshot, updateDoc } from 'firebase/firestore';

import { collectionPaths } from '@/lib/collectionPaths';
import type { User, UserPreferences } from '@/types/user';

import { fetchDocument, getDocument, waitForWrite } from './firebase/documents';
import { type LiveQuery, watchDocument } from './firebase/liveQuery';

export function fetchUser(userId: string): Promise<User | null> {
  return fetchDocument(getDocument<User>(collectionPaths.users, userId));
}

export function watchUser(userId: string): LiveQuery<User | null> {
  return watchDocument(getDocument<User>(collectionPaths.users, userId));
}

/** Firestore has no connection event, but it marks snapshots as `fromCache` while disconnected. */
export function subscribeToServerConnection(
  userId: string,
  onChange: (isConnected: boolean) => void,
): () => void {
  return onSnapshot(
    getDocument(collectionPaths.users, userId),
    { includeMetadataChanges: true },
    {
      next: (snapshot) => onChange(!snapshot.metadata.fromCache),
      // A refusal is an answer from the server.
      error: () => onChange(true),
    },
  );
}

export function updatePreferences(
  userId: string,
  changes: Partial<UserPreferences>,
): Promise<void> {
  return waitForWrite(updateDoc(getDocument(collectionPaths.users, userId), changes));
}
