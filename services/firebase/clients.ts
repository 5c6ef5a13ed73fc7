import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let createClients: (() => FirebaseClients) | undefined;
let clients: FirebaseClients | undefined;

/** The factory runs on first use, which keeps the SDK's start-up cost out of the first render. */
export function setFirebaseFactory(factory: () => FirebaseClients): void {
  createClients = factory;
  clients = undefined;
}

export function getFirebase(): FirebaseClients {
  if (!createClients) throw new Error('getFirebase() was called before setFirebaseFactory()');
  clients ??= createClients();
  return clients;
}
