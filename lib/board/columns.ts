import type { Ticket } from '@/types/order';

export const BOARD_COLUMNS = ['paid', 'preparing', 'ready', 'collected'] as const;
export type BoardColumnName = (typeof BOARD_COLUMNS)[number];
export type BoardColumns = Record<BoardColumnName, Ticket[]>;

function compareByPickupTime(left: Ticket, right: Ticket): number {
  return (
    left.pickupAt - right.pickupAt || (left.statusTimes.paid ?? 0) - (right.statusTimes.paid ?? 0)
  );
}

function compareByLatestCollection(left: Ticket, right: Ticket): number {
  return (right.statusTimes.collected ?? 0) - (left.statusTimes.collected ?? 0);
}

/** Open columns start with the earliest pickup; `collected` starts with the latest hand-over. */
export function groupIntoColumns(tickets: readonly Ticket[]): BoardColumns {
  const activeTickets = tickets.filter((ticket) => ticket.isActive).sort(compareByPickupTime);
  return {
    paid: activeTickets.filter((ticket) => ticket.status === 'paid'),
    preparing: activeTickets.filter((ticket) => ticket.status === 'preparing'),
    ready: activeTickets.filter((ticket) => ticket.status === 'ready'),
    collected: tickets
      .filter((ticket) => ticket.status === 'collected')
      .sort(compareByLatestCollection),
  };
}
