import type { Ticket } from '@/types/order';

import type { CallableInput } from '../api/callables';
import { canTransition } from '../orderStates';

/** An `advanceOrder` request that the server has not answered yet. */
export type PendingAdvance = CallableInput<'advanceOrder'> & { requestedAt: number };

interface TicketSources {
  /** From the listeners. A ticket that moves between two of them is briefly in both. */
  listenerTickets: readonly Ticket[];
  /** From callable responses, which can be ahead of the listeners or behind them. */
  responseTickets: readonly Ticket[];
  /** In request order. */
  pendingAdvances: readonly PendingAdvance[];
}

/** Returns the highest revision of each listener ticket, with pending advances applied. */
export function mergeTickets(sources: TicketSources): Ticket[] {
  const tickets = new Map(sources.listenerTickets.map((ticket) => [ticket.id, ticket]));

  for (const candidate of [...sources.listenerTickets, ...sources.responseTickets]) {
    const current = tickets.get(candidate.id);
    if (current && candidate.revision > current.revision) tickets.set(candidate.id, candidate);
  }

  for (const { orderId, status, requestedAt } of sources.pendingAdvances) {
    const current = tickets.get(orderId);
    if (current && canTransition(current.status, status)) {
      const statusTimes = { ...current.statusTimes, [status]: requestedAt };
      tickets.set(orderId, { ...current, status, statusTimes });
    }
  }

  return [...tickets.values()];
}
