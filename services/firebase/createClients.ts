import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/lib/api/callables';

import { authPersistence } from './authPersistence';
import type { FirebaseClients } from './clients';

export function createFirebaseClients(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    createFirestore: async () => {
      const sdk = await import('firebase/firestore');
      // The default memory cache is the only one on React Native; store/ saves the offline data.
      return { sdk, db: sdk.getFirestore(app) };
    },
  };
}
