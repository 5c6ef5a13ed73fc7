import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import type { PendingAdvance } from '@/lib/board/mergeTickets';
import { advanceOrder } from '@/services/board/tickets';
import { getNow } from '@/store/clockStore';
import type { OrderStatus, Ticket } from '@/types/order';

import { ADVANCE_MUTATION_KEY } from './mutationKeys';

/** The next ticket takes the position of a moved one, so a double tap would move both. */
const DOUBLE_TAP_MS = 350;

/** Returns a function that moves a paid or preparing ticket to the next column. */
export function useAdvanceTicket(onError: (error: unknown) => void): (ticket: Ticket) => void {
  const lastTap = useRef<{ status: OrderStatus; time: number }>(null);
  const { mutate } = useMutation({
    mutationKey: ADVANCE_MUTATION_KEY,
    mutationFn: ({ orderId, status }: PendingAdvance) => advanceOrder({ orderId, status }),
    onError: (error) => onError(error),
  });

  return useCallback(
    ({ id, status }) => {
      const time = performance.now();
      if (lastTap.current?.status === status && time - lastTap.current.time < DOUBLE_TAP_MS) return;
      lastTap.current = { status, time };
      const nextStatus = status === 'paid' ? 'preparing' : 'ready';
      mutate({ orderId: id, status: nextStatus, requestedAt: getNow() });
    },
    [mutate],
  );
}
