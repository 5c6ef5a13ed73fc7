import type { Ticket } from '@/types/order';

import { MINUTE_MS } from '../berlinTime';

export type TicketTiming =
  | { kind: 'late' | 'upcoming'; minutes: number }
  | { kind: 'startNow' | 'dueNow' | 'waiting' | 'collected' };

export function getStartByTime(ticket: Ticket, prepMinutes: number): number {
  return ticket.pickupAt - prepMinutes * MINUTE_MS;
}

/** A ticket is late from one full minute after `pickupAt` until it is ready. */
export function isTicketLate({ status, pickupAt }: Ticket, now: number): boolean {
  return (status === 'paid' || status === 'preparing') && now >= pickupAt + MINUTE_MS;
}

export function getTicketTiming(ticket: Ticket, prepMinutes: number, now: number): TicketTiming {
  if (ticket.status === 'collected') return { kind: 'collected' };
  if (ticket.status === 'ready') return { kind: 'waiting' };

  const minutesLeft = Math.ceil((ticket.pickupAt - now) / MINUTE_MS);
  if (isTicketLate(ticket, now)) return { kind: 'late', minutes: -minutesLeft };
  if (minutesLeft === 0) return { kind: 'dueNow' };
  if (ticket.status === 'paid' && now >= getStartByTime(ticket, prepMinutes)) {
    return { kind: 'startNow' };
  }
  return { kind: 'upcoming', minutes: minutesLeft };
}
