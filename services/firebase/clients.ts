import type { Auth } from 'firebase/auth';
import type * as FirestoreSdk from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

import { RequestError } from '@/lib/api/requestError';

export interface FirestoreClient {
  sdk: typeof FirestoreSdk;
  db: FirestoreSdk.Firestore;
}

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  /** Asynchronous, because Firestore's SDK is too large for the first load. */
  createFirestore: () => Promise<FirestoreClient>;
}

let createClients: (() => FirebaseClients) | undefined;
let clients: FirebaseClients | undefined;
let firestore: Promise<FirestoreClient> | undefined;

/** The factory runs on first use, which keeps the SDK's start-up cost out of the first render. */
export function setFirebaseFactory(factory: () => FirebaseClients): void {
  createClients = factory;
  clients = undefined;
  firestore = undefined;
}

export function getFirebase(): FirebaseClients {
  if (!createClients) throw new Error('getFirebase() was called before setFirebaseFactory()');
  clients ??= createClients();
  return clients;
}

/** If the SDK fails to download, this rejects with `unreachable` and the next call tries again. */
export function loadFirestore(): Promise<FirestoreClient> {
  firestore ??= getFirebase()
    .createFirestore()
    .catch((error: unknown) => {
      firestore = undefined;
      throw new RequestError('unreachable', { cause: String(error) });
    });
  return firestore;
}
