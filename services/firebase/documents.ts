import {
  collection,
  type CollectionReference,
  doc,
  type DocumentReference,
  getDocFromServer,
  getDocsFromServer,
  limit,
  type Query,
  query,
  type QueryDocumentSnapshot,
  startAfter,
} from 'firebase/firestore';

import { RequestError } from '@/lib/api/requestError';

import { getFirebase } from './clients';
import { rethrowFirestoreError } from './firestoreError';

const WRITE_TIMEOUT_MS = 10_000;

export type PageCursor = QueryDocumentSnapshot<unknown>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

export function getCollection<Data>(path: string): CollectionReference<Data> {
  return collection(getFirebase().firestore, path) as CollectionReference<Data>;
}

export function getDocument<Data>(collectionPath: string, id: string): DocumentReference<Data> {
  return doc(getCollection<Data>(collectionPath), id);
}

// Reads require a server answer: offline, the cache would report "no documents".

export async function fetchDocument<Data>(
  reference: DocumentReference<Data>,
): Promise<Data | null> {
  const snapshot = await getDocFromServer(reference).catch(rethrowFirestoreError);
  return snapshot.data() ?? null;
}

export async function fetchDocuments<Data>(source: Query<Data>): Promise<Data[]> {
  const snapshot = await getDocsFromServer(source).catch(rethrowFirestoreError);
  return snapshot.docs.map((document) => document.data());
}

export async function fetchPage<Data>(
  source: Query<Data>,
  pageSize: number,
  cursor: PageCursor | null,
): Promise<Page<Data>> {
  const constraints = cursor ? [startAfter(cursor), limit(pageSize)] : [limit(pageSize)];
  const { docs } = await getDocsFromServer(query(source, ...constraints)).catch(
    rethrowFirestoreError,
  );
  return { items: docs.map((document) => document.data()), nextCursor: docs[pageSize - 1] ?? null };
}

/** Offline, a Firestore write never settles. This rejects with `unreachable` after a timeout. */
export function waitForWrite(write: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestError('unreachable')), WRITE_TIMEOUT_MS);
    void write
      .catch(rethrowFirestoreError)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
