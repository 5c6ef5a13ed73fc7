import { z } from 'zod/v3';

import { documentIdSchema, monthSchema } from '../api/fields';

export const HISTORY_PAGE_SIZE = 15;

/** `all` is every finished order except unpaid attempts, which only `cancelled` lists. */
const statusFilterSchema = z.enum(['all', 'collected', 'refunded', 'discounted', 'cancelled']);
export type StatusFilter = z.infer<typeof statusFilterSchema>;

const historyFilterSchema = z.object({
  status: statusFilterSchema.catch('all'),
  cafeId: documentIdSchema.optional().catch(undefined),
  /** The list starts with this month and continues with earlier ones. */
  month: monthSchema.optional().catch(undefined),
});
export type HistoryFilter = z.infer<typeof historyFilterSchema>;

export const DEFAULT_FILTER: HistoryFilter = { status: 'all', cafeId: undefined, month: undefined };

/** Reads a filter from route parameters. An invalid value is replaced by its default. */
export function parseHistoryFilter(params: object | undefined): HistoryFilter {
  return historyFilterSchema.parse(params ?? {});
}

export function isDefaultFilter({ status, cafeId, month }: HistoryFilter): boolean {
  return status === 'all' && !cafeId && !month;
}
