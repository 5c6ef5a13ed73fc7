import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/lib/api/callables';

import { callables } from './callables';
import type { ServerAdapters, ServerContext } from './core/context';
import type { EndpointSetup } from './core/endpoint';
import { createCallableEndpoint } from './core/callableEndpoint';
import { createPaymentEndpoints } from './payments/endpoints';
import { runScheduledJobs } from './scheduledJobs';
import { createTileEndpoints } from './tiles/endpoints';

/** The default of 256 MiB leaves too little for the 80 requests that an instance serves at once. */
const INSTANCE_MEMORY = '512MiB';

/**
 * Returns every Cloud Function by name. `createAdapters` runs on the first invocation, because
 * secrets are not readable while the CLI loads the module to list its functions.
 */
export function createFunctions(
  createAdapters: () => ServerAdapters,
  secrets: EndpointSetup['options']['secrets'] = [],
): Record<string, unknown> {
  let context: ServerContext | undefined;
  const getContext = (): ServerContext => {
    if (!context) {
      const app = initializeApp();
      context = { ...createAdapters(), db: getFirestore(app), auth: getAuth(app) };
    }
    return context;
  };
  const setup: EndpointSetup = {
    getContext,
    options: { region: FUNCTIONS_REGION, memory: INSTANCE_MEMORY, secrets },
  };

  const callableEndpoints = Object.entries(callables).map(([name, callable]) => [
    name,
    createCallableEndpoint(setup, callable),
  ]);
  return {
    ...Object.fromEntries(callableEndpoints),
    ...createPaymentEndpoints(setup),
    ...createTileEndpoints(setup),
    runScheduledJobs: onSchedule(
      { ...setup.options, schedule: 'every 1 minutes', timeoutSeconds: 300 },
      () => runScheduledJobs(getContext()),
    ),
  };
}
