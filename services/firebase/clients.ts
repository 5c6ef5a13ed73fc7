import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/lib/api/callables';

import { authPersistence } from './authPersistence';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

let createClients: (() => FirebaseClients) | undefined;
let clients: FirebaseClients | undefined;

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // The default memory cache is the only one on React Native; store/ saves the offline data.
    firestore: initializeFirestore(app, {}),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** The factory runs on first use, which keeps the SDK's start-up cost out of the first render. */
export function setFirebaseFactory(factory: () => FirebaseClients): void {
  createClients = factory;
}

export function getFirebase(): FirebaseClients {
  if (!createClients) throw new Error('getFirebase() was called before setFirebaseFactory()');
  clients ??= createClients();
  return clients;
}
