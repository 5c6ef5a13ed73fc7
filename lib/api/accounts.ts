import { z } from 'zod/v3';

import type { Order } from '@/types/order';
import { languageSchema, roleSchema, type User } from '@/types/user';

import { createTextSchema } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 60;

const displayNameSchema = createTextSchema({
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  missing: 'name_missing',
  tooLong: 'name_too_long',
});

export const accountRequests = {
  completeSignUp: z.object({
    displayName: displayNameSchema,
    role: roleSchema,
    language: languageSchema,
  }),
  exportAccountData: z.object({}).strict(),
  previewAccountDeletion: z.object({}).strict(),
  deleteAccount: z.object({ confirmed: z.literal(true) }),
};

export interface AccountExport {
  exportedAt: number;
  user: User;
  /** The user's documents, by kind. */
  records: Record<string, Record<string, unknown>[]>;
}

export interface DeletionPreview {
  /** The deletion cancels these, and refunds the paid ones. */
  openOrders: (Pick<Order, 'id' | 'status' | 'pickupAt' | 'totalCents'> & { cafeName: string })[];
  availableCents: number;
  /** The deletion is refused until the payout has ended. */
  hasOpenPayout: boolean;
}

export interface AccountResponses {
  completeSignUp: { user: User };
  exportAccountData: AccountExport;
  previewAccountDeletion: DeletionPreview;
  deleteAccount: null;
}
