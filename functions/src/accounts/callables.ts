import { accountRequests } from '@/lib/api/accounts';

import { type Callables, defineCallable } from '../core/callable';
import { completeSignUp, requireAuthUser } from './completeSignUp';

export const accountCallables: Callables<keyof typeof accountRequests> = {
  completeSignUp: defineCallable({
    schema: accountRequests.completeSignUp,
    authorize: requireAuthUser,
    handle: completeSignUp,
  }),
};
