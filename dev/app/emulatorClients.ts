import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients } from '@/services/firebase/clients';
import { API_KEY, PROJECT_ID, type Stack } from '@/test/emulator/stack';

export const EMULATOR_OPTIONS = { apiKey: API_KEY, projectId: PROJECT_ID };

export function connectToEmulators(clients: FirebaseClients, stack: Stack): FirebaseClients {
  // The SDK's warning is a banner that would cover the tab bar.
  connectAuthEmulator(clients.auth, stack.authUrl, { disableWarnings: true });
  connectFunctionsEmulator(clients.functions, stack.host, stack.ports.functions);
  return {
    ...clients,
    createFirestore: async () => {
      const client = await clients.createFirestore();
      client.sdk.connectFirestoreEmulator(client.db, stack.host, stack.ports.firestore);
      return client;
    },
  };
}
