import { watchOwedRefunds } from '@/services/admin/orders';
import type { Order } from '@/types/order';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

export function useOwedRefunds(): LiveResult<Order[]> {
  return useLiveQuery(watchOwedRefunds());
}
