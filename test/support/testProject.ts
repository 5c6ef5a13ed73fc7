import { callables } from '@/functions/src/callables';
import type { ServerContext } from '@/functions/src/core/context';
import { runScheduledJobs } from '@/functions/src/scheduledJobs';
import type { CallableInput, CallableName } from '@/lib/api/callables';

import { createSeeder } from './seeder';

export interface TestCaller {
  id: string;
  isAdmin?: boolean;
  authenticatedAt?: number;
}

/** Seeds and reads one emulated project, and runs the server's handlers on it in this process. */
export function createTestProject(context: ServerContext) {
  const { db, auth } = context;

  function call<Name extends CallableName>(
    user: TestCaller | null,
    name: Name,
    data: CallableInput<Name> | unknown = {},
  ) {
    const caller = user && {
      uid: user.id,
      isAdmin: user.isAdmin ?? false,
      authenticatedAt: user.authenticatedAt ?? context.now(),
    };
    return callables[name](context, caller, data);
  }

  return {
    ...createSeeder(context),
    context,
    db,
    auth,
    call,
    runJobs: () => runScheduledJobs(context),
    readDocument: async <Data = any>(path: string) => (await db.doc(path).get()).data() as Data,
    readCollection: async <Data = any>(path: string) =>
      (await db.collection(path).get()).docs.map((document) => document.data() as Data),
  };
}
