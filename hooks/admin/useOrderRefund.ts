import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { refundOrder, retryRefund } from '@/services/admin/orders';
import { watchOrder } from '@/services/orders';
import type { Order } from '@/types/order';

import { useLiveQuery } from '../useLiveQuery';
import { MATCHING_ORDERS_KEY } from './useMatchingOrders';

interface OrderRefund {
  /** The highest revision among the list's copy, the listener's and the latest response's. */
  order: Order;
  /** Its variable is the message to the customer. */
  refund: UseMutationResult<unknown, Error, string>;
  retry: UseMutationResult<unknown, Error, void>;
}

export function useOrderRefund(listedOrder: Order): OrderRefund {
  const orderId = listedOrder.id;
  const queryClient = useQueryClient();
  const liveOrder = useLiveQuery(watchOrder(orderId)).data;
  const [knownOrder, setKnownOrder] = useState(listedOrder);

  const onSuccess = ({ order }: { order: Order }): void => {
    setKnownOrder(order);
    void queryClient.invalidateQueries({ queryKey: [MATCHING_ORDERS_KEY] });
  };
  const refund = useMutation({
    mutationFn: (message: string) => refundOrder({ orderId, message }),
    onSuccess,
  });
  const retry = useMutation({ mutationFn: () => retryRefund(orderId), onSuccess });

  const order = liveOrder && liveOrder.revision > knownOrder.revision ? liveOrder : knownOrder;
  return { order, refund, retry };
}
