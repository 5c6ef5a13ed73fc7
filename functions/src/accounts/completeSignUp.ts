import type { Auth, UserRecord } from 'firebase-admin/auth';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import type { User } from '@/types/user';

import type { Caller } from '../core/authorization';
import { getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import { getAccountDeletions } from './collections';

async function findAuthUser(auth: Auth, uid: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ uid }]);
  return users.find((authUser) => !authUser.disabled);
}

/** Creates the user document. A repeated call returns it unchanged, so the role is set once. */
export function completeSignUp(
  { db, auth, now }: ServerContext,
  { uid }: Caller,
  request: CallableRequest<'completeSignUp'>,
): Promise<CallableResponse<'completeSignUp'>> {
  const reference = getUsers(db).doc(uid);
  return db.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(reference)).data();
    if (existingUser) return { user: existingUser };

    // A deleted user's token must not create the document again. A deletion removes the Auth user
    // before its own record, so reading them in the opposite order cannot miss it.
    const deletion = await transaction.get(getAccountDeletions(db).doc(uid));
    const authUser = await findAuthUser(auth, uid);
    if (deletion.exists || !authUser) throw new RequestError('unauthenticated');

    const user: User = {
      ...request,
      id: uid,
      email: authUser.email ?? '',
      favouriteCafeIds: [],
      mapConsent: false,
      cafeId: null,
      createdAt: now(),
    };
    transaction.create(reference, user);
    return { user };
  });
}
