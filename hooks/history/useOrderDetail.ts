import { useEffect } from 'react';

import { useHistoryStore } from '@/store/historyStore';
import type { Order } from '@/types/order';

import { useOrder } from '../orders/useOrder';
import type { LiveResult } from '../useLiveQuery';
import { findOlderOrder, updateOlderOrder } from './olderOrdersCache';

/** A live order. Until the server answers, and offline, it is the history list's copy. */
export function useOrderDetail(orderId: string): LiveResult<Order | null> {
  const result = useOrder(orderId);
  const savedOrder = useHistoryStore((state) => state.orders?.find(({ id }) => id === orderId));

  useEffect(() => {
    if (result.data) updateOlderOrder(result.data);
  }, [result.data]);

  if (result.data !== undefined) return result;
  return { ...result, data: savedOrder ?? findOlderOrder(orderId) };
}
