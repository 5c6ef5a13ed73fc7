import { z } from 'zod/v3';

import { orderSchema } from '@/types/order';
import { monthlyTotalsSchema } from '@/types/spending';

import { createPersistedStore } from './persistedStore';

/** The latest page of orders and 12 months of totals, for offline use. Null until first loaded. */
export const useHistoryStore = createPersistedStore({
  name: 'history',
  version: 1,
  schema: z.object({
    orders: z.array(orderSchema).nullable(),
    monthlyTotals: z.array(monthlyTotalsSchema).nullable(),
  }),
  initialState: { orders: null, monthlyTotals: null },
});
