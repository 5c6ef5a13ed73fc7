import { z } from 'zod/v3';

import type { Statement } from '../statements/statements';
import { documentIdSchema, monthSchema } from './fields';

export const statementRequests = {
  settleStatement: z.object({
    cafeId: documentIdSchema,
    month: monthSchema,
    /** The payout that the admin saw. */
    expectedPayoutCents: z.number().int(),
  }),
};

export interface StatementResponses {
  settleStatement: { statement: Statement };
}
