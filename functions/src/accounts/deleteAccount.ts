import * as logger from 'firebase-functions/logger';

import { RequestError } from '@/lib/api/requestError';
import { MINUTE_MS } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';

import type { Actor } from '../core/authorization';
import { getCafes, getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import { hasOpenPayout } from '../referrals/accountData';
import { type AccountDeletion, getAccountDeletions } from './collections';
import { eraseAccountData } from './eraseAccountData';

const MAX_AUTHENTICATION_AGE_MS = 5 * MINUTE_MS;

/** One transaction revokes all access and records the deletion, so that the job can finish it. */
function startDeletion({ db, now }: ServerContext, userId: string): Promise<AccountDeletion> {
  const userReference = getUsers(db).doc(userId);
  const walletReference = db.collection(collectionPaths.wallets).doc(userId);

  return db.runTransaction(async (transaction) => {
    const user = (await transaction.get(userReference)).data();
    if (!user) throw new RequestError('unauthenticated');
    // A payout request writes the wallet, so this lock keeps one from following the check.
    await transaction.get(walletReference);
    if (await hasOpenPayout(db, userId)) throw new RequestError('deletion_awaits_payout');

    const deletion = { userId, cafeId: user.cafeId, createdAt: now() };
    transaction.create(getAccountDeletions(db).doc(userId), deletion);
    transaction.delete(userReference).delete(walletReference);
    if (user.cafeId !== null) {
      const cafeReference = getCafes(db).doc(user.cafeId);
      transaction.update(cafeReference, { ownerId: null, acceptingOrders: false, offers: [] });
    }
    return deletion;
  });
}

export async function deleteAccount(context: ServerContext, actor: Actor): Promise<null> {
  if (context.now() - actor.authenticatedAt > MAX_AUTHENTICATION_AGE_MS) {
    throw new RequestError('password_missing');
  }
  const deletion = await startDeletion(context, actor.id);
  await eraseAccountData(context, deletion).catch((error: unknown) =>
    logger.error('Erasing account data failed; the job will repeat it', error),
  );
  return null;
}
