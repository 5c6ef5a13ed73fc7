import { MINUTE_MS } from '@/lib/berlinTime';

import type { ServerContext } from '../core/context';
import { type AccountDeletion, getAccountDeletions } from './collections';
import { eraseAccountData } from './eraseAccountData';

/** A callable's timeout. After it, no request that was authorized before the deletion can write. */
const IN_FLIGHT_WINDOW_MS = MINUTE_MS;

async function finishDeletion(context: ServerContext, deletion: AccountDeletion): Promise<void> {
  // The app has usually deleted the Auth user already.
  await context.auth.deleteUser(deletion.userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  await eraseAccountData(context, deletion);
  await getAccountDeletions(context.db).doc(deletion.userId).delete();
}

/** Repeats each deletion, which completes an interrupted one and removes late writes. */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const { docs } = await getAccountDeletions(context.db)
    .where('createdAt', '<=', context.now() - IN_FLIGHT_WINDOW_MS)
    .get();
  const errors: unknown[] = [];
  for (const document of docs) {
    await finishDeletion(context, document.data()).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${docs.length} account deletions failed`);
  }
}
