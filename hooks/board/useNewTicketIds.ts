import { useMemo } from 'react';

import { useSeenTicketsStore } from '@/store/seenTicketsStore';
import type { Ticket } from '@/types/order';

/** Returns the ids of the `paidTickets` that nobody has acknowledged on this device. */
export function useNewTicketIds(paidTickets: readonly Ticket[] | undefined): ReadonlySet<string> {
  const seenTicketIds = useSeenTicketsStore((state) => state.ticketIds);
  return useMemo(() => {
    const newTicketIds = new Set(paidTickets?.map((ticket) => ticket.id));
    for (const ticketId of seenTicketIds) newTicketIds.delete(ticketId);
    return newTicketIds;
  }, [paidTickets, seenTicketIds]);
}
