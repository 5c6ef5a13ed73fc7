import { writeCreditEntry } from '@/functions/src/credit/ledger';
import { createRange } from '@/lib/arrays';
import { DAY_MS, MINUTE_MS } from '@/lib/berlinTime';
import { buildPromotion } from '@/test/support/builders';
import { seedMarketplace } from '@/test/support/seedMarketplace';
import type { TestServer } from '@/test/support/testServer';
import type { Order } from '@/types/order';
import type { Payout } from '@/types/payout';

import { auditBooks } from './audit';
import { installFaultInjector } from './faultInjector';
import { runOrderScenario } from './orderScenario';
import { runPayoutScenario } from './payoutScenario';
import { createRandom, type Random } from './random';
import { createScheduler } from './scheduler';
import { recordTransitions } from './transitionRecorder';

const ORDERS_PER_CUSTOMER = 3;
const ORDERS_PER_CAFE = 5;
const CHECKOUT_MINUTES = 3;
const FAULT_MINUTES = 25;
const MAX_MINUTES = 90;
/** Longer than the period in which a finished order is checked for refunds. */
const SETTLING_DAYS = 31;

async function seedParticipants(server: TestServer, orderCount: number) {
  const cafeOverrides = createRange(Math.ceil(orderCount / ORDERS_PER_CAFE)).map((index) => ({
    slotCapacity: index % 2 === 0 ? 2 : null,
  }));
  const { customers, cafes } = await seedMarketplace(
    server,
    Math.ceil(orderCount / ORDERS_PER_CUSTOMER),
    cafeOverrides,
  );
  const promotion = buildPromotion({
    cafeId: null,
    maxUsesPerCustomer: 1,
    budgetCents: orderCount * 12,
  });
  await server.seed('promotions', [promotion]);
  await server.db.runTransaction(async (transaction) => {
    for (const { id } of customers) {
      writeCreditEntry(server.db, transaction, id, {
        kind: 'reward',
        sourceId: 'referral',
        amountCents: 1200,
        cafeName: 'Röstwerk',
        createdAt: server.context.now(),
      });
    }
  });
  return { customers, cafes, admin: await server.createAdmin() };
}

/** PayPal decides each of its pending captures, refunds and payouts with `probability`. */
function settleAtPayPal({ paypal }: TestServer, random: Random, probability: number) {
  for (const { paypalOrderId, captureStatus, pendingRefundCents } of paypal.getPayments()) {
    if (captureStatus === 'PENDING' && random.nextBoolean(probability)) {
      paypal.settlePendingCapture(
        paypalOrderId,
        random.pickItem(['COMPLETED', 'COMPLETED', 'DECLINED']),
      );
    }
    if (pendingRefundCents > 0 && random.nextBoolean(probability)) {
      paypal.settlePendingRefund(paypalOrderId, random.pickItem(['COMPLETED', 'FAILED']));
    }
  }
  for (const { payoutId, status } of paypal.getPayouts()) {
    if (!random.nextBoolean(probability)) continue;
    if (status === 'PENDING') {
      paypal.setPayoutStatus(
        payoutId,
        random.pickItem(['SUCCESS', 'SUCCESS', 'FAILED', 'UNCLAIMED', 'ONHOLD']),
      );
    } else if (status === 'UNCLAIMED' || status === 'ONHOLD') {
      paypal.setPayoutStatus(payoutId, random.pickItem(['SUCCESS', 'RETURNED', 'BLOCKED']));
    }
  }
}

/**
 * Drives the real handlers and adapter under random faults, lets everything settle, and audits
 * the result. `seed` fixes the random draws; the interleaving of concurrent calls still varies.
 */
export async function runFaultSimulation(server: TestServer, orderCount: number, seed: string) {
  const random = createRandom(seed);
  const scheduler = createScheduler();
  const { customers, cafes, admin } = await seedParticipants(server, orderCount);
  const faults = installFaultInjector(server, scheduler, random);
  const findIllegalHistories = recordTransitions(server.db);
  let negativeBalances = 0;

  for (const index of createRange(orderCount)) {
    const customer = customers[index % customers.length];
    const cafe = cafes[index % cafes.length];
    const scenario = {
      server,
      scheduler,
      faults,
      admin,
      customer,
      cafe,
      random: createRandom(`${seed}/${index}`),
    };
    const startMinute = random.nextInteger(1, CHECKOUT_MINUTES);
    scheduler.scheduleAction(startMinute, () => runOrderScenario(scenario));
    if (random.nextBoolean(0.15))
      scheduler.scheduleAction(startMinute, () => runPayoutScenario(scenario));
  }

  async function runStep(durationMs: number, settleProbability: number) {
    server.advanceTime(durationMs);
    settleAtPayPal(server, random, settleProbability);
    faults.scheduleWebhooks();
    await Promise.all([scheduler.tryAction(server.runJobs), scheduler.runNextMinute()]);
    negativeBalances += (
      await server.db.collection('wallets').where('availableCents', '<', 0).get()
    ).size;
  }

  for (let minute = 0; minute < FAULT_MINUTES; minute++) await runStep(MINUTE_MS, 0.1);
  faults.disableFaults();
  for (let minute = FAULT_MINUTES; minute < MAX_MINUTES && scheduler.hasEvents(); minute++) {
    await runStep(MINUTE_MS, 1);
  }
  for (let day = 0; day < SETTLING_DAYS; day++) await runStep(DAY_MS, 1);

  const orders = await server.readCollection<Order>('orders');
  const payouts = await server.readCollection<Payout>('payouts');
  const violations = {
    ...(await auditBooks(server, orders, payouts)),
    illegalTransitions: findIllegalHistories().length,
    negativeBalances,
  };
  return {
    orders,
    payouts,
    violations,
    faultCounts: faults.faultCounts,
    unexpectedErrors: scheduler.unexpectedErrors,
  };
}
