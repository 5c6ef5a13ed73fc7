import { handlePayPalReturn } from '@/functions/src/payments/returnPage';
import type { CallableName } from '@/lib/api/callables';
import { pickupSlots } from '@/lib/pickupSlots';
import { buildOrderRequest } from '@/test/support/orderFlow';
import type { TestCaller } from '@/test/support/testProject';
import type { TestServer } from '@/test/support/testServer';
import type { Cafe } from '@/types/cafe';
import type { Order } from '@/types/order';

import type { FaultInjector } from './faultInjector';
import type { Random } from './random';
import type { Scheduler } from './scheduler';

export interface Scenario {
  server: TestServer;
  scheduler: Scheduler;
  faults: FaultInjector;
  random: Random;
  admin: TestCaller;
  customer: TestCaller;
  cafe: Cafe;
}

/** Resolves to undefined if the call is refused or crashes. */
export function tryCall<Name extends CallableName>(
  { server, scheduler }: Scenario,
  caller: TestCaller,
  name: Name,
  data: object,
) {
  return scheduler.tryAction(() => server.call(caller, name, data));
}

function tryOperatorCall(scenario: Scenario, name: CallableName, data: object) {
  return tryCall(scenario, { id: scenario.cafe.ownerId! }, name, data);
}

async function interruptCafe(scenario: Scenario) {
  await tryOperatorCall(scenario, 'setAcceptingOrders', { acceptingOrders: false });
  scenario.scheduler.scheduleAction(2, () =>
    tryOperatorCall(scenario, 'setAcceptingOrders', { acceptingOrders: true }),
  );
}

function rejectOrder(scenario: Scenario, orderId: string) {
  return tryOperatorCall(scenario, 'rejectOrder', { orderId, reason: 'too_busy', message: '' });
}

function refundInDashboard({ server, random }: Scenario, orderId: string) {
  if (server.paypal.getPayments(orderId)[0]?.captureStatus !== 'COMPLETED') return;
  server.paypal.refundInDashboard(orderId, random.pickItem([100, undefined]));
}

/** The operator waits for the payment, then handles the order or forgets it at some step. */
async function serveOrder(scenario: Scenario, orderId: string) {
  const { server, scheduler, random, admin } = scenario;
  const { status, pickupCode } = await server.readDocument<Order>(`orders/${orderId}`);
  if (status === 'pending_payment' && random.nextBoolean(0.9)) {
    scheduler.scheduleAction(3, () => serveOrder(scenario, orderId));
  }
  if (status !== 'paid') return;

  const steps: [probability: number, delayMinutes: number, action: () => unknown][] = [
    [0.6, 1, () => tryOperatorCall(scenario, 'advanceOrder', { orderId, status: 'preparing' })],
    [0.6, 2, () => tryOperatorCall(scenario, 'advanceOrder', { orderId, status: 'ready' })],
    [
      0.8,
      3,
      () => tryOperatorCall(scenario, 'collectOrder', { code: pickupCode, markReady: true }),
    ],
    [0.2, random.nextInteger(1, 3), () => rejectOrder(scenario, orderId)],
    [0.06, random.nextInteger(1, 4), () => refundInDashboard(scenario, orderId)],
    [0.04, 4, () => tryCall(scenario, admin, 'refundOrder', { orderId, message: '' })],
  ];
  for (const [probability, delayMinutes, action] of steps) {
    if (random.nextBoolean(probability)) scheduler.scheduleAction(delayMinutes, action);
  }
}

/** After the approval, the return page and the app each may or may not reach the server. */
async function approvePayment(scenario: Scenario, { id: orderId, paypalOrderId: token }: Order) {
  const { server, scheduler, random, customer, cafe } = scenario;
  const unusualOutcome = random.pickItem(['PENDING', 'PENDING', 'DECLINED', 'INSTRUMENT_DECLINED']);
  server.paypal.approveOrder(orderId, random.nextBoolean(0.2) ? unusualOutcome : 'COMPLETED');
  if (random.nextBoolean(0.6)) await handlePayPalReturn(server.context, { token });
  if (random.nextBoolean(0.25)) return;

  const response = await tryCall(scenario, customer, 'capturePayPalOrder', { orderId });
  if (response?.order.paymentState !== 'slot_expired') return;
  scheduler.scheduleAction(1, () => {
    const [pickupAt] = pickupSlots(cafe, server.context.now());
    return tryCall(scenario, customer, 'acceptPickupSlot', { orderId, pickupAt });
  });
}

async function startPayment(scenario: Scenario, orderId: string) {
  const { scheduler, faults, random, customer } = scenario;
  const response = await tryCall(scenario, customer, 'createPayPalOrder', {
    orderId,
    platform: 'native',
  });
  if (!response) return scheduler.scheduleAction(1, () => startPayment(scenario, orderId));
  if (!response.approvalUrl) return;

  const cancelOrder = () => tryCall(scenario, customer, 'cancelOrder', { orderId });
  const captureAndReject = async () => {
    await tryCall(scenario, customer, 'capturePayPalOrder', { orderId });
    await rejectOrder(scenario, orderId);
  };
  if (random.nextBoolean(0.2)) {
    const action = random.pickItem([cancelOrder, captureAndReject, () => interruptCafe(scenario)]);
    faults.raceWithCapture(response.order.paypalOrderId!, action);
  }
  if (random.nextBoolean(0.08)) scheduler.scheduleAction(random.nextInteger(1, 3), cancelOrder);
  if (random.nextBoolean(0.04)) return;
  // An approval after 15 minutes races the job that expires the order.
  const delayMinutes = random.nextBoolean(0.8) ? 1 : random.pickItem([5, 8, 14, 15, 16]);
  scheduler.scheduleAction(delayMinutes, () => approvePayment(scenario, response.order));
}

/** One customer's order from checkout on. A refused checkout is retried a minute later. */
export async function runOrderScenario(scenario: Scenario) {
  const { server, scheduler, random, customer, cafe } = scenario;
  const usesCode = random.nextBoolean(0.3);
  const expectedTotalCents = usesCode ? 576 : 640;
  const request = buildOrderRequest({
    cafeId: cafe.id,
    pickupAt: pickupSlots(cafe, server.context.now())[random.pickItem([0, 0, 1, 2, 6])],
    promoCode: usesCode ? 'MORGEN10' : null,
    expectedTotalCents,
    creditCents: random.pickItem([0, 0, 0, 0, 0, 300, 300, expectedTotalCents]),
  });
  const tapCount = random.nextBoolean(0.1) ? 2 : 1;
  const responses = await Promise.all(
    Array.from({ length: tapCount }, () => tryCall(scenario, customer, 'placeOrder', request)),
  );
  // If a double tap created two orders, the customer pays both, and the audit finds it.
  const orderIds = new Set(responses.flatMap((response) => response?.order.id ?? []));
  if (orderIds.size === 0) scheduler.scheduleAction(1, () => runOrderScenario(scenario));
  for (const orderId of orderIds) {
    scheduler.scheduleAction(2, () => serveOrder(scenario, orderId));
    await startPayment(scenario, orderId);
  }
}
