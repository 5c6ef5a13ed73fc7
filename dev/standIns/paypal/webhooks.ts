import { randomBytes, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod/v3';

import { type ApiHandler, createErrorReply } from './apiHandler';
import { takeFault } from './faults';
import { generateId, type StandInState } from './state';

/** PayPal's events lag behind its API, and are retried until they get a 2xx. */
const DELIVERY_DELAYS_MS = [2000, 5000, 20_000, 60_000];

const verificationRequestSchema = z.object({
  auth_algo: z.string(),
  cert_url: z.string().url(),
  transmission_id: z.string(),
  transmission_sig: z.string(),
  transmission_time: z.string(),
  webhook_id: z.string(),
  webhook_event: z.object({}),
});

async function postWebhook(url: string, request: RequestInit): Promise<void> {
  for (const delayMs of DELIVERY_DELAYS_MS) {
    await sleep(delayMs, undefined, { ref: false });
    const response = await fetch(url, { ...request, method: 'POST' }).catch(() => null);
    if (response?.ok) return;
  }
}

export function sendWebhook(
  state: StandInState,
  eventType: string,
  resource: object,
  orderId: string | null,
): void {
  const time = new Date(state.now()).toISOString();
  const event = { id: `WH-${generateId()}`, create_time: time, event_type: eventType, resource };
  const delivery = {
    headers: {
      'content-type': 'application/json',
      'paypal-auth-algo': 'SHA256withRSA',
      'paypal-cert-url': 'https://paypal.invalid/v1/notifications/certs/CERT-1',
      'paypal-transmission-id': randomUUID(),
      'paypal-transmission-sig': randomBytes(32).toString('hex'),
      'paypal-transmission-time': time,
    },
    // Indented, so that a receiver that serializes the event again fails verification.
    body: JSON.stringify(event, null, 1),
  };
  state.signedWebhooks.set(delivery.headers['paypal-transmission-id'], delivery);

  const fault = takeFault(state.faults, 'sendWebhook', orderId);
  if (fault === 'dropped') return;
  for (const copy of fault === 'duplicated' ? [delivery, delivery] : [delivery]) {
    if (state.options.webhookUrl) void postWebhook(state.options.webhookUrl, copy);
    else state.queuedWebhooks.push(copy);
  }
}

export const verifyWebhook: ApiHandler = (state, { body, rawBody }) => {
  const request = verificationRequestSchema.safeParse(body).data;
  if (!request) return createErrorReply(400, 'MISSING_REQUIRED_PARAMETER');
  const signed = state.signedWebhooks.get(request.transmission_id);
  const isAuthentic =
    signed !== undefined &&
    request.webhook_id === state.options.webhookId &&
    request.transmission_sig === signed.headers['paypal-transmission-sig'] &&
    request.transmission_time === signed.headers['paypal-transmission-time'] &&
    rawBody.includes(`"webhook_event":${signed.body}`);
  return { status: 200, body: { verification_status: isAuthentic ? 'SUCCESS' : 'FAILURE' } };
};
