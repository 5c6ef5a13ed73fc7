import { useMutationState } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type BoardColumns, groupIntoColumns } from '@/lib/board/columns';
import { mergeTickets, type PendingAdvance } from '@/lib/board/mergeTickets';
import { watchActiveTickets, watchCollectedTickets } from '@/services/board/tickets';
import type { Ticket } from '@/types/order';

import { type LiveResult, useLiveQuery } from '../useLiveQuery';
import { ADVANCE_MUTATION_KEY, TICKET_MUTATION_KEY } from './mutationKeys';

/** The active tickets and those collected on `date`, including this device's pending changes. */
export function useBoardColumns(cafeId: string, date: string): LiveResult<BoardColumns> {
  const active = useLiveQuery(watchActiveTickets(cafeId));
  const collected = useLiveQuery(watchCollectedTickets(cafeId, date));
  const responseTickets = useMutationState({
    filters: { mutationKey: TICKET_MUTATION_KEY, status: 'success' },
    select: (mutation) => (mutation.state.data as { ticket: Ticket }).ticket,
  });
  const pendingAdvances = useMutationState({
    filters: { mutationKey: ADVANCE_MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables as PendingAdvance,
  });

  const data = useMemo(() => {
    if (!active.data) return undefined;
    // Active tickets do not wait for the collected ones, but "no orders" needs both answers.
    if (active.data.length === 0 && !collected.data) return undefined;
    const listenerTickets = [...active.data, ...(collected.data ?? [])];
    return groupIntoColumns(mergeTickets({ listenerTickets, responseTickets, pendingAdvances }));
  }, [active.data, collected.data, responseTickets, pendingAdvances]);

  const refetch = (): void => {
    active.refetch();
    collected.refetch();
  };

  return { data, error: active.error ?? collected.error, refetch };
}
