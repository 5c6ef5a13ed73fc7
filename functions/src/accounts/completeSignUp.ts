import type { UserRecord } from 'firebase-admin/auth';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import type { User } from '@/types/user';

import type { Caller } from '../core/authorization';
import { getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';

/** A deleted user's token must not be able to create the user document again. */
export async function requireAuthUser(context: ServerContext, caller: Caller): Promise<UserRecord> {
  const {
    users: [authUser],
  } = await context.auth.getUsers([{ uid: caller.uid }]);
  if (!authUser || authUser.disabled) throw new RequestError('unauthenticated');
  return authUser;
}

/** Creates the user document. A repeated call returns it unchanged, so the role is set once. */
export function completeSignUp(
  context: ServerContext,
  authUser: UserRecord,
  request: CallableRequest<'completeSignUp'>,
): Promise<CallableResponse<'completeSignUp'>> {
  const reference = getUsers(context.db).doc(authUser.uid);
  return context.db.runTransaction(async (transaction) => {
    const existingUser = (await transaction.get(reference)).data();
    if (existingUser) return { user: existingUser };
    const user: User = {
      ...request,
      id: authUser.uid,
      email: authUser.email ?? '',
      favouriteCafeIds: [],
      mapConsent: false,
      cafeId: null,
      createdAt: context.now(),
    };
    transaction.create(reference, user);
    return { user };
  });
}
