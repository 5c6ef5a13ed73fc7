import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { setAcceptingOrders } from '@/services/board/availability';
import { watchActiveTickets } from '@/services/board/tickets';
import { watchCafe } from '@/services/cafes';
import type { Cafe } from '@/types/cafe';
import type { Ticket } from '@/types/order';

import { setLiveData, useLiveQuery } from '../useLiveQuery';

interface AcceptingOrders {
  value: boolean;
  /** Switching on takes effect at once; switching off opens `confirmation`. */
  onChange: (value: boolean) => void;
  /** The props of `StopOrdersDialog`; null while it is closed. */
  confirmation: {
    openTickets: Ticket[] | undefined;
    isSaving: boolean;
    error: unknown;
    onConfirm: () => void;
    onCancel: () => void;
  } | null;
}

/** `onStartError` receives a failure to switch on. The dialog shows a failure to switch off. */
export function useAcceptingOrders(
  cafe: Cafe,
  onStartError: (error: unknown) => void,
): AcceptingOrders {
  const [isConfirming, setIsConfirming] = useState(false);
  const openTickets = useLiveQuery(isConfirming ? watchActiveTickets(cafe.id) : null);
  const mutation = useMutation({
    mutationFn: setAcceptingOrders,
    onSuccess: (response) => {
      setLiveData(watchCafe(cafe.id), () => response.cafe);
      setIsConfirming(false);
    },
  });

  const onChange = (value: boolean): void => {
    if (mutation.isPending) return;
    if (value) {
      mutation.mutate(true, { onError: (error) => onStartError(error) });
    } else {
      mutation.reset();
      setIsConfirming(true);
    }
  };

  const confirmation = {
    openTickets: openTickets.data,
    isSaving: mutation.isPending,
    error: mutation.error ?? openTickets.error,
    onConfirm: () => mutation.mutate(false),
    onCancel: () => setIsConfirming(false),
  };

  return {
    value: mutation.isPending ? mutation.variables : cafe.acceptingOrders,
    onChange,
    confirmation: isConfirming ? confirmation : null,
  };
}
