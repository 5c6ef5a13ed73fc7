import type { FaultKind } from '@/dev/standIns/paypal/faults';
import { handlePayPalWebhook } from '@/functions/src/payments/webhook';
import {
  PayPalError,
  type PayPalGateway,
  type WebhookDelivery,
} from '@/functions/src/paypal/gateway';
import type { TestServer } from '@/test/support/testServer';

import type { Random } from './random';
import { type Scheduler, SimulatedCrash } from './scheduler';

type Method = keyof PayPalGateway;

const TRANSPORT_FAULTS: FaultKind[] = [
  'server_error',
  'html_response',
  'rate_limited',
  'conflict',
  'expired_token',
  'lost_reply',
  'server_error_after_commit',
];

const METHOD_FAULTS: Partial<Record<Method, FaultKind[]>> = {
  captureOrder: ['wrong_amount', 'payer_action_required', 'lost_reply'],
  refundCapture: ['refund_pending', 'refund_failed', 'insufficient_funds'],
  createPayout: ['insufficient_funds'],
};

export type FaultInjector = ReturnType<typeof installFaultInjector>;

/** Puts random faults between the server's real adapter and the PayPal stand-in. */
export function installFaultInjector(server: TestServer, scheduler: Scheduler, random: Random) {
  const gateway = server.context.paypal;
  const faultCounts: Record<string, number> = {};
  const racingActions = new Map<string, () => Promise<unknown>>();
  let isEnabled = true;

  function drawFault(name: string, probability: number): boolean {
    const occurs = isEnabled && random.nextBoolean(probability);
    if (occurs) faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    return occurs;
  }

  function injectStandInFault(method: Method) {
    const kind =
      METHOD_FAULTS[method]?.find((name) =>
        drawFault(name, method === 'refundCapture' ? 0.12 : 0.03),
      ) ?? TRANSPORT_FAULTS.find((name) => drawFault(name, 0.025));
    const operation = method === 'getPayoutStatus' ? 'getPayout' : method;
    if (kind) server.paypal.injectFault({ operation, kind, count: random.pickItem([1, 1, 1, 3]) });
  }

  async function sendWithFaults(method: Method, parameters: unknown[]) {
    injectStandInFault(method);
    const result = await Reflect.apply(gateway[method], gateway, parameters);
    if (drawFault('crash_before_write', method === 'captureOrder' ? 0.15 : 0.04))
      throw new SimulatedCrash();
    return result;
  }

  async function captureWithFaults(paypalOrderId: string) {
    if (drawFault('delayed_capture_request', 0.1)) {
      // The server has timed out by the time the request arrives, so nobody reads the answer.
      scheduler.scheduleAction(random.nextInteger(1, 10), () =>
        gateway.captureOrder(paypalOrderId).catch(() => null),
      );
      await runRacingAction(paypalOrderId);
      throw new PayPalError('Simulated timeout');
    }
    if (random.nextBoolean(0.5)) await runRacingAction(paypalOrderId);
    return sendWithFaults('captureOrder', [paypalOrderId]).finally(() =>
      runRacingAction(paypalOrderId),
    );
  }

  async function runRacingAction(paypalOrderId: string) {
    const action = racingActions.get(paypalOrderId);
    racingActions.delete(paypalOrderId);
    if (action && drawFault('action_racing_capture', 1)) await scheduler.tryAction(action);
  }

  /** Like PayPal, repeats a delivery until it is acknowledged. */
  async function deliverWebhook(delivery: WebhookDelivery) {
    const status = await scheduler.tryAction(() => handlePayPalWebhook(server.context, delivery));
    if (status === 400) throw new Error('An authentic webhook was refused');
    if (status !== 200) scheduler.scheduleAction(1, () => deliverWebhook(delivery));
  }

  async function deliverForgedWebhook({ headers, body }: WebhookDelivery) {
    const forgery = { headers: { ...headers, 'paypal-transmission-sig': 'forged' }, body };
    if ((await handlePayPalWebhook(server.context, forgery)) === 200) {
      throw new Error('A forged webhook was accepted');
    }
  }

  function scheduleWebhooks() {
    for (const delivery of server.paypal.takeWebhooks()) {
      if (drawFault('forged_webhook', 0.05))
        scheduler.scheduleAction(1, () => deliverForgedWebhook(delivery));
      if (drawFault('missing_webhook', 0.5)) continue;
      const delayMinutes = drawFault('late_webhook', 0.3) ? random.nextInteger(2, 10) : 1;
      scheduler.scheduleAction(delayMinutes, () => deliverWebhook(delivery));
      if (drawFault('double_webhook', 0.15))
        scheduler.scheduleAction(1, () => deliverWebhook(delivery));
    }
  }

  const faultyMethods = (Object.keys(gateway) as Method[]).map((method) => [
    method,
    (...parameters: unknown[]) => sendWithFaults(method, parameters),
  ]);
  server.context.paypal = { ...Object.fromEntries(faultyMethods), captureOrder: captureWithFaults };

  return {
    faultCounts,
    scheduleWebhooks,
    /** Runs `action` while the order's first capture request is in flight. */
    raceWithCapture: (paypalOrderId: string, action: () => Promise<unknown>) =>
      racingActions.set(paypalOrderId, action),
    disableFaults() {
      isEnabled = false;
      server.paypal.clearFaults();
    },
  };
}
