import { documentIdSchema } from '@/lib/api/fields';
import { watchLead } from '@/services/leads';
import type { Lead } from '@/types/referral';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** `data` is null for a malformed or unknown id. */
export function useLead(leadId: string): LiveResult<Lead | null> {
  const isValidId = documentIdSchema.safeParse(leadId).success;
  const result = useLiveQuery(isValidId ? watchLead(leadId) : null);
  return isValidId ? result : { ...result, data: null };
}
