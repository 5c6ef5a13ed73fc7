import { randomUUID } from 'node:crypto';

import type { CaptureOutcome } from '@/dev/standIns/paypal/state';
import { handlePayPalWebhook } from '@/functions/src/payments/webhook';
import type { PayPalGateway } from '@/functions/src/paypal/gateway';
import type { CallableInput } from '@/lib/api/callables';
import { sumBy } from '@/lib/arrays';
import { getBerlinDate, getBerlinInstant, toMinutes } from '@/lib/berlinTime';
import type { Order } from '@/types/order';

import { DEFAULT_NOW } from './builders';
import type { TestCaller } from './testProject';
import type { TestServer } from './testServer';

export type OrderRequest = CallableInput<'placeOrder'>;

/** The ids that the seeder gives to the first customer and the first café's operator. */
export const CUSTOMER = { id: 'customer-1' };
export const OPERATOR = { id: 'operator-1' };

/** Converts "HH:MM" on the default date to an instant; "24:30" lies on the next date. */
export function toInstant(clockTime: string): number {
  return getBerlinInstant(getBerlinDate(DEFAULT_NOW), toMinutes(clockTime));
}

/** An oat Flat White and a Croissant, €6.40, for 08:15. */
export function buildOrderRequest(overrides: Partial<OrderRequest> = {}): OrderRequest {
  return {
    requestId: randomUUID(),
    pickupSecret: randomUUID(),
    cafeId: 'cafe-1',
    lines: [
      { itemId: 'flat-white', optionIds: ['regular', 'oat'], quantity: 1 },
      { itemId: 'croissant', optionIds: [], quantity: 1 },
    ],
    pickupAt: toInstant('08:15'),
    note: '',
    promoCode: null,
    expectedTotalCents: 640,
    creditCents: 0,
    ...overrides,
  };
}

/** Returns "ok" or the refusal's reason for each call, sorted. */
export async function collectOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  const results = await Promise.allSettled(calls);
  return results
    .map((result) =>
      result.status === 'fulfilled' ? 'ok' : (result.reason.reason ?? String(result.reason)),
    )
    .sort();
}

/** Takes orders through the real callables, as `CUSTOMER` and `OPERATOR` by default. */
export function createOrderFlow(server: TestServer) {
  async function placeOrder(overrides?: Partial<OrderRequest>, customer: TestCaller = CUSTOMER) {
    return (await server.call(customer, 'placeOrder', buildOrderRequest(overrides))).order;
  }

  async function startPayment(overrides?: Partial<OrderRequest>) {
    const { id: orderId } = await placeOrder(overrides);
    return (await server.call(CUSTOMER, 'createPayPalOrder', { orderId, platform: 'native' }))
      .order;
  }

  async function createApprovedOrder(overrides?: Partial<OrderRequest>, outcome?: CaptureOutcome) {
    const order = await startPayment(overrides);
    server.paypal.approveOrder(order.id, outcome);
    return order;
  }

  async function captureOrder({ id: orderId }: Order) {
    return (await server.call(CUSTOMER, 'capturePayPalOrder', { orderId })).order;
  }

  async function createPaidOrder(overrides?: Partial<OrderRequest>) {
    return captureOrder(await createApprovedOrder(overrides));
  }

  async function createReadyOrder(overrides?: Partial<OrderRequest>) {
    const order = await createPaidOrder(overrides);
    await server.call(OPERATOR, 'advanceOrder', { orderId: order.id, status: 'preparing' });
    await server.call(OPERATOR, 'advanceOrder', { orderId: order.id, status: 'ready' });
    return readOrder(order);
  }

  async function createCollectedOrder(overrides?: Partial<OrderRequest>) {
    const order = await createPaidOrder(overrides);
    await server.call(OPERATOR, 'collectOrder', { code: order.pickupCode, markReady: true });
    return readOrder(order);
  }

  async function cancelOrder({ id: orderId }: Order) {
    return (await server.call(CUSTOMER, 'cancelOrder', { orderId })).order;
  }

  async function rejectOrder(order: Order, message = '') {
    await server.call(OPERATOR, 'rejectOrder', { orderId: order.id, reason: 'sold_out', message });
    return readOrder(order);
  }

  function readOrder({ id }: Order) {
    return server.readDocument<Order>(`orders/${id}`);
  }

  async function runJobsAt(clockTime: string) {
    server.setTime(toInstant(clockTime));
    await server.runJobs();
  }

  async function deliverWebhooks() {
    for (const delivery of server.paypal.takeWebhooks()) {
      await handlePayPalWebhook(server.context, delivery);
    }
  }

  /** Returns what the merchant account holds: captures minus refunds. */
  function getPayPalBalanceCents() {
    return sumBy(server.paypal.getPayments(), (entry) => entry.capturedCents - entry.refundedCents);
  }

  /** Wraps the next call of a gateway method, to run something just before or after PayPal acts. */
  function interceptPayPalCall(
    method: keyof PayPalGateway,
    intercept: (send: () => Promise<unknown>) => Promise<unknown>,
  ) {
    const gateway = server.context.paypal;
    server.context.paypal = {
      ...gateway,
      [method]: (...parameters: unknown[]) => {
        server.context.paypal = gateway;
        return intercept(() => Reflect.apply(gateway[method], gateway, parameters));
      },
    };
  }

  /** The next call reaches PayPal, and the server crashes before it stores the answer. */
  function crashAfterPayPalCall(method: keyof PayPalGateway) {
    interceptPayPalCall(method, async (send) => {
      await send();
      throw new Error('Simulated crash');
    });
  }

  return {
    placeOrder,
    startPayment,
    createApprovedOrder,
    captureOrder,
    createPaidOrder,
    createReadyOrder,
    createCollectedOrder,
    cancelOrder,
    rejectOrder,
    readOrder,
    runJobsAt,
    deliverWebhooks,
    getPayPalBalanceCents,
    interceptPayPalCall,
    crashAfterPayPalCall,
  };
}
