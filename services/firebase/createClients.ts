import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/lib/api/callables';

import { authPersistence } from './authPersistence';
import type { FirebaseClients } from './clients';

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // The default memory cache is the only one on React Native; store/ saves the offline data.
    firestore: initializeFirestore(app, {}),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
