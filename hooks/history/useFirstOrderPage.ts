import { useEffect } from 'react';

import { useUser } from '@/contexts/UserContext';
import { type HistoryFilter, isDefaultFilter } from '@/lib/history/historyFilter';
import { watchFirstOrderPage } from '@/services/history/pastOrders';
import { useHistoryStore } from '@/store/historyStore';
import type { Order } from '@/types/order';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';

/** The newest past orders that match `filter`, live. The unfiltered page is saved on the device. */
export function useFirstOrderPage(filter: HistoryFilter): LiveResult<Order[]> {
  const result = useLiveQuery(watchFirstOrderPage(useUser().id, filter));
  const savedOrders = useHistoryStore((state) => state.orders);
  const isPersisted = isDefaultFilter(filter);

  useEffect(() => {
    if (isPersisted && result.data) useHistoryStore.setState({ orders: result.data });
  }, [isPersisted, result.data]);

  return isPersisted && savedOrders ? { ...result, data: result.data ?? savedOrders } : result;
}
