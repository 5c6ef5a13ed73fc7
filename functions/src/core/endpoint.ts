import type { MemoryOption } from 'firebase-functions/options';
import type { SecretParam } from 'firebase-functions/params';

import type { ServerContext } from './context';

/** What an area needs to declare an HTTP function or a Firestore trigger. */
export interface EndpointSetup {
  /** Call it per invocation: secrets are not readable while the module loads. */
  getContext: () => ServerContext;
  options: { region: string; memory: MemoryOption; secrets: SecretParam[] };
}
