import type { QueryDocumentSnapshot } from 'firebase/firestore';

import { RequestError } from '@/lib/api/requestError';

import { type FirestoreClient, loadFirestore } from './clients';
import { rethrowFirestoreError } from './firestoreError';
import { type QuerySpec, toDocumentReference, toQuery } from './querySpec';

const WRITE_TIMEOUT_MS = 10_000;

export type PageCursor = QueryDocumentSnapshot<unknown>;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor | null;
}

/** Loads the SDK and runs `operation`. A Firestore error rejects as a `RequestError`. */
export function runOperation<Result>(
  operation: (client: FirestoreClient) => Promise<Result>,
): Promise<Result> {
  return loadFirestore().then(operation).catch(rethrowFirestoreError);
}

/** Offline, a Firestore write never settles. This rejects with `unreachable` after a timeout. */
export function runWrite(write: (client: FirestoreClient) => Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new RequestError('unreachable')), WRITE_TIMEOUT_MS);
    void runOperation(write)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

// Reads require a server answer: offline, the cache would report "no documents".

export async function fetchDocument<Data>(path: string, id: string): Promise<Data | null> {
  const snapshot = await runOperation((client) =>
    client.sdk.getDocFromServer(toDocumentReference<Data>(client, path, id)),
  );
  return snapshot.data() ?? null;
}

export async function fetchDocuments<Data>(spec: QuerySpec): Promise<Data[]> {
  const { docs } = await runOperation((client) =>
    client.sdk.getDocsFromServer(toQuery<Data>(client, spec)),
  );
  return docs.map((document) => document.data());
}

export async function fetchPage<Data>(
  spec: QuerySpec & { limit: number },
  cursor: PageCursor | null,
): Promise<Page<Data>> {
  const { docs } = await runOperation((client) => {
    const { getDocsFromServer, query, startAfter } = client.sdk;
    const firstPage = toQuery<Data>(client, spec);
    return getDocsFromServer(cursor ? query(firstPage, startAfter(cursor)) : firstPage);
  });
  return {
    items: docs.map((document) => document.data()),
    nextCursor: docs[spec.limit - 1] ?? null,
  };
}
