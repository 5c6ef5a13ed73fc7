import type { CallableInput, CallableResponse } from '@/lib/api/callables';
import { getBerlinInstant } from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Ticket } from '@/types/order';

import { callFunction } from '../firebase/callFunction';
import { type LiveQuery, watchDocuments } from '../firebase/liveQuery';

/** Has no date filter, so that a ticket that is still active at midnight stays on the board. */
export function watchActiveTickets(cafeId: string): LiveQuery<Ticket[]> {
  return watchDocuments({
    path: collectionPaths.tickets(cafeId),
    where: [['isActive', '==', true]],
  });
}

/** The tickets that were handed over since the start of the Berlin `date`. */
export function watchCollectedTickets(cafeId: string, date: string): LiveQuery<Ticket[]> {
  return watchDocuments({
    path: collectionPaths.tickets(cafeId),
    where: [['statusTimes.collected', '>=', getBerlinInstant(date)]],
  });
}

/** The latest unanswered `advanceOrder` request, by order id. */
const advanceRequests = new Map<string, Promise<unknown>>();

/** Waits for the order's previous request, since the server accepts only one step at a time. */
export function advanceOrder(
  input: CallableInput<'advanceOrder'>,
): Promise<CallableResponse<'advanceOrder'>> {
  const previousRequest = advanceRequests.get(input.orderId) ?? Promise.resolve();
  const request = previousRequest
    .then(() => callFunction('advanceOrder', input))
    .finally(() => advanceRequests.delete(input.orderId));
  advanceRequests.set(input.orderId, request);
  return request;
}

export function collectOrder(
  input: CallableInput<'collectOrder'>,
): Promise<CallableResponse<'collectOrder'>> {
  return callFunction('collectOrder', input);
}

export function rejectOrder(
  input: CallableInput<'rejectOrder'>,
): Promise<CallableResponse<'rejectOrder'>> {
  return callFunction('rejectOrder', input);
}
