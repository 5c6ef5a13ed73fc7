import { HOUR_MS } from '@/lib/berlinTime';
import {
  HISTORY_PAGE_SIZE,
  type HistoryFilter,
  type StatusFilter,
} from '@/lib/history/historyFilter';
import { fetchAllPastOrders, fetchOrderPage } from '@/services/history/pastOrders';
import { connectClient } from '@/test/bench/support/client';
import { buildOrder, buildUser, DEFAULT_NOW } from '@/test/support/builders';
import { CUSTOMER } from '@/test/support/orderFlow';
import {
  buildCollectedOrder,
  buildLateCaptureOrder,
  buildOrderSeries,
  TEN_PERCENT_OFF,
} from '@/test/support/pastOrders';
import { setUpTestServer } from '@/test/support/testServer';
import type { Order } from '@/types/order';

// These tests run the app's own queries against the emulator, under the security rules.
const server = setUpTestServer();
let client: ReturnType<typeof connectClient>;

beforeAll(() => {
  client = connectClient(server.projectId, CUSTOMER);
});
beforeEach(() => server.seed('users', [buildUser(CUSTOMER)]));
afterAll(() => client.disconnect());

const ORDERS = [
  buildCollectedOrder({ id: 'collected' }),
  buildCollectedOrder({ id: 'discounted', promotion: TEN_PERCENT_OFF }),
  buildCollectedOrder({ id: 'partly-refunded', refundedCents: 210 }),
  buildCollectedOrder({ id: 'foreign', customerId: 'customer-2' }),
  buildLateCaptureOrder({ id: 'late-capture' }),
  buildOrder({
    id: 'not-collected',
    status: 'ready',
    isActive: false,
    notCollectedAt: DEFAULT_NOW,
  }),
  buildOrder({ id: 'refunded', status: 'refunded' }),
  buildOrder({ id: 'unpaid', status: 'cancelled' }),
  buildOrder({ id: 'active', status: 'ready' }),
];

async function fetchIds(filter: Partial<HistoryFilter>, cursor?: Order) {
  const orders = await fetchOrderPage(CUSTOMER.id, { status: 'all', ...filter }, cursor);
  return orders.map((order) => order.id);
}

describe.each<[StatusFilter, string[]]>([
  [
    'all',
    ['collected', 'discounted', 'late-capture', 'not-collected', 'partly-refunded', 'refunded'],
  ],
  ['collected', ['collected', 'discounted', 'partly-refunded']],
  ['refunded', ['late-capture', 'partly-refunded', 'refunded']],
  ['discounted', ['discounted']],
  ['cancelled', ['late-capture', 'unpaid']],
])('the filter %s', (status, expectedIds) => {
  test('selects its orders', async () => {
    await server.seed('orders', ORDERS);
    expect((await fetchIds({ status })).sort()).toEqual(expectedIds);
  });

  test('combines with a café', async () => {
    const otherOrders = ORDERS.map((order) => ({
      ...order,
      id: `other-${order.id}`,
      cafeId: 'cafe-2',
    }));
    await server.seed('orders', [...ORDERS, ...otherOrders]);
    expect((await fetchIds({ status, cafeId: 'cafe-1' })).sort()).toEqual(expectedIds);
  });
});

test('a month starts the list at the end of that Berlin month', async () => {
  await server.seed('orders', [
    buildCollectedOrder({ id: 'november', pickupAt: Date.parse('2026-11-15T08:00:00+01:00') }),
    buildCollectedOrder({ id: 'december', pickupAt: Date.parse('2026-12-31T23:55:00+01:00') }),
    buildCollectedOrder({ id: 'january', pickupAt: Date.parse('2027-01-01T00:00:00+01:00') }),
  ]);
  expect(await fetchIds({ month: '2026-12' })).toEqual(['december', 'november']);
});

test.each<StatusFilter>(['all', 'refunded', 'discounted'])(
  'paging through %s skips no order when pickup times are equal',
  async (status) => {
    const orders = buildOrderSeries(HISTORY_PAGE_SIZE + 3, 0, {
      promotion: TEN_PERCENT_OFF,
      refundedCents: 100,
    });
    await server.seed('orders', orders);
    const firstPage = await fetchOrderPage(CUSTOMER.id, { status }, undefined);
    const ids = [
      ...firstPage.map(({ id }) => id),
      ...(await fetchIds({ status }, firstPage.at(-1))),
    ];
    expect(ids.sort()).toEqual(orders.map(({ id }) => id).sort());
  },
);

test('the export reads beyond its first page', async () => {
  await server.seed('orders', buildOrderSeries(501, HOUR_MS));
  expect(await fetchAllPastOrders(CUSTOMER.id)).toHaveLength(501);
});
