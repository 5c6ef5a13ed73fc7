import { statementRequests } from '@/lib/api/statements';

import { requireAdmin } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { settleStatement } from './settleStatement';

export const statementCallables: Callables<keyof typeof statementRequests> = {
  settleStatement: defineCallable({
    schema: statementRequests.settleStatement,
    authorize: requireAdmin,
    handle: settleStatement,
  }),
};
