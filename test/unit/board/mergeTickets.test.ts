import { mergeTickets } from '@/lib/board/mergeTickets';
import { buildOrder, DEFAULT_NOW } from '@/test/support/builders';

const PAID = buildOrder({ status: 'paid', revision: 1 });
const PREPARING = buildOrder({ status: 'preparing', revision: 2 });
const READY = buildOrder({ status: 'ready', revision: 3 });
const COLLECTED = buildOrder({ status: 'collected', revision: 4 });

const START = { orderId: PAID.id, status: 'preparing', requestedAt: DEFAULT_NOW } as const;
const FINISH = { ...START, status: 'ready' } as const;

function getMergedStatuses(sources: Partial<Parameters<typeof mergeTickets>[0]>) {
  const tickets = mergeTickets({
    listenerTickets: [],
    responseTickets: [],
    pendingAdvances: [],
    ...sources,
  });
  return tickets.map((ticket) => ticket.status);
}

test('a ticket that both listeners deliver appears once', () => {
  expect(getMergedStatuses({ listenerTickets: [COLLECTED, READY] })).toEqual(['collected']);
});

test('a response that is ahead of the listener replaces its copy', () => {
  expect(getMergedStatuses({ listenerTickets: [PAID], responseTickets: [PREPARING] })).toEqual([
    'preparing',
  ]);
});

test('a response that is behind the listener is ignored', () => {
  expect(getMergedStatuses({ listenerTickets: [READY], responseTickets: [PREPARING] })).toEqual([
    'ready',
  ]);
});

test('a response does not restore a ticket that has left the listeners', () => {
  expect(getMergedStatuses({ responseTickets: [PREPARING] })).toEqual([]);
});

test('two pending advances move a ticket two columns', () => {
  expect(getMergedStatuses({ listenerTickets: [PAID], pendingAdvances: [START, FINISH] })).toEqual([
    'ready',
  ]);
});

test('a pending advance does not undo the progress of another device', () => {
  expect(getMergedStatuses({ listenerTickets: [READY], pendingAdvances: [START] })).toEqual([
    'ready',
  ]);
});
