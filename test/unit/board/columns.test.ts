import { groupIntoColumns } from '@/lib/board/columns';
import { buildOrder } from '@/test/support/builders';
import { toInstant } from '@/test/support/orderFlow';
import type { Ticket } from '@/types/order';

const getIds = (tickets: Ticket[]) => tickets.map((ticket) => ticket.id);

function buildPaidTicket(id: string, paidAt: string, pickupAt: string) {
  return buildOrder({
    id,
    pickupAt: toInstant(pickupAt),
    statusTimes: { paid: toInstant(paidAt) },
  });
}

test('an order placed at 07:50 for 08:00 precedes one placed at 07:00 for 09:00', () => {
  const tickets = [
    buildPaidTicket('nine', '07:00', '09:00'),
    buildPaidTicket('eight', '07:50', '08:00'),
  ];
  expect(getIds(groupIntoColumns(tickets).paid)).toEqual(['eight', 'nine']);
});

test('orders for the same slot keep the order in which they were paid', () => {
  const tickets = [
    buildPaidTicket('second', '07:30', '08:00'),
    buildPaidTicket('first', '07:10', '08:00'),
  ];
  expect(getIds(groupIntoColumns(tickets).paid)).toEqual(['first', 'second']);
});

test.each(['paid', 'preparing', 'ready', 'collected'] as const)(
  'a %s ticket is in its own column only',
  (status) => {
    const ticket = buildOrder({ status });
    const emptyColumns = { paid: [], preparing: [], ready: [], collected: [] };
    expect(groupIntoColumns([ticket])).toEqual({ ...emptyColumns, [status]: [ticket] });
  },
);

test('the latest hand-over is first in the collected column', () => {
  const tickets = [
    buildOrder({ id: 'earlier', status: 'collected', pickupAt: toInstant('07:00') }),
    buildOrder({ id: 'later', status: 'collected', pickupAt: toInstant('07:30') }),
  ];
  expect(getIds(groupIntoColumns(tickets).collected)).toEqual(['later', 'earlier']);
});

test.each([
  ['refunded', buildOrder({ status: 'refunded' })],
  ['not collected', buildOrder({ status: 'ready', isActive: false, notCollectedAt: 1 })],
])('a ticket that is %s is in no column', (_, ticket) => {
  expect(Object.values(groupIntoColumns([ticket])).flat()).toEqual([]);
});
