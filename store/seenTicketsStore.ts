import { z } from 'zod/v3';

import { createPersistedStore } from './persistedStore';

/** More than a café has waiting in the "Paid" column at one time. */
const MAX_SEEN_TICKETS = 1000;

/** The tickets that the operator has acknowledged on this device, oldest first. */
export const useSeenTicketsStore = createPersistedStore({
  name: 'seenTickets',
  version: 1,
  schema: z.object({ ticketIds: z.array(z.string()) }),
  initialState: { ticketIds: [] },
});

export function markTicketsSeen(newTicketIds: Iterable<string>): void {
  useSeenTicketsStore.setState(({ ticketIds }) => ({
    ticketIds: [...new Set([...ticketIds, ...newTicketIds])].slice(-MAX_SEEN_TICKETS),
  }));
}
