import { runFaultSimulation } from '@/test/simulation/runFaultSimulation';
import { setUpTestServer } from '@/test/support/testServer';

jest.mock('firebase-functions/logger');

const ORDER_COUNT = 40;
const TIMEOUT_MS = 300_000;

const server = setUpTestServer();

test(
  "under random faults, PayPal's books and ours agree once everything has settled",
  async () => {
    const { orders, violations, unexpectedErrors } = await runFaultSimulation(
      server,
      ORDER_COUNT,
      '1',
    );
    expect(orders).toHaveLength(ORDER_COUNT);
    expect(orders.map(({ status }) => status)).toEqual(
      expect.arrayContaining(['collected', 'cancelled', 'refunded']),
    );
    expect(Object.entries(violations).filter(([, count]) => count !== 0)).toEqual([]);
    expect(unexpectedErrors).toEqual([]);
  },
  TIMEOUT_MS,
);
