import { onCall, onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { createFunctions } from '@/functions/src/createFunctions';
import { FUNCTIONS_REGION } from '@/lib/api/callables';

import { createDevAdapters } from './adapters';

const options = { region: FUNCTIONS_REGION };
const { runScheduledJobs, ...functions } = createFunctions(createDevAdapters);

module.exports = {
  ...functions,
  // The emulator never fires a schedule, so the ticker and the tests request it.
  runScheduledJobs: onRequest(options, async (_request, response) => {
    await (runScheduledJobs as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
    response.status(204).end();
  }),
  // The baseline of the latency benchmarks.
  emptyCallable: onCall(options, () => null),
};
