import { useMemo } from 'react';

import { isCafeListed } from '@/lib/cafeStatus';
import { DEFAULT_FILTER } from '@/lib/history/historyFilter';
import { findUsualOrder } from '@/lib/history/usualOrder';
import { watchCafe } from '@/services/cafes';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';

import { useLiveQuery } from '../useLiveQuery';
import { useNow } from '../useNow';
import { useFirstOrderPage } from './useFirstOrderPage';
import { type Reorder, useReorder } from './useReorder';

interface UsualOrder {
  order: Order;
  /** Undefined until it has loaded. */
  cafe: Cafe | undefined;
  now: number;
  reorder: Reorder;
}

/** Returns the props of `UsualOrderCard`, or null if no order repeats or its café is gone. */
export function useUsualOrder(): UsualOrder | null {
  const { data: orders } = useFirstOrderPage(DEFAULT_FILTER);
  const order = useMemo(() => findUsualOrder(orders ?? []), [orders]);
  const { data: cafe } = useLiveQuery(order && watchCafe(order.cafeId));
  const now = useNow();
  const reorder = useReorder();

  if (!order || cafe === null || (cafe && !isCafeListed(cafe))) return null;
  return { order, cafe, now, reorder };
}
