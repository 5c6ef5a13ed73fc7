import { accountRequests } from '@/lib/api/accounts';

import { requireUser } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { completeSignUp } from './completeSignUp';
import { deleteAccount } from './deleteAccount';
import { exportAccountData } from './exportAccountData';
import { previewAccountDeletion } from './previewAccountDeletion';

export const accountCallables: Callables<keyof typeof accountRequests> = {
  completeSignUp: defineCallable({
    schema: accountRequests.completeSignUp,
    // There is no user document yet; the handler checks the Auth user in its transaction.
    authorize: async (_context, caller) => caller,
    handle: completeSignUp,
  }),
  exportAccountData: defineCallable({
    schema: accountRequests.exportAccountData,
    authorize: requireUser,
    handle: exportAccountData,
  }),
  previewAccountDeletion: defineCallable({
    schema: accountRequests.previewAccountDeletion,
    authorize: requireUser,
    handle: previewAccountDeletion,
  }),
  deleteAccount: defineCallable({
    schema: accountRequests.deleteAccount,
    authorize: requireUser,
    handle: deleteAccount,
  }),
};
