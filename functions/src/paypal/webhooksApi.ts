import { z } from 'zod/v3';

import type { PayPalGateway, WebhookSubject } from './gateway';
import { linksSchema, parseSuccess } from './responses';
import type { RestClient } from './restClient';

const CAPTURE_URL_PATTERN = /\/v2\/payments\/captures\/(\w+)/;

const signatureHeadersSchema = z
  .object({
    'paypal-auth-algo': z.string(),
    'paypal-cert-url': z.string(),
    'paypal-transmission-id': z.string(),
    'paypal-transmission-sig': z.string(),
    'paypal-transmission-time': z.string(),
  })
  .transform((headers) => ({
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
  }));

const eventSchema = z.object({
  event_type: z.string(),
  resource: z
    .object({
      id: z.string(),
      supplementary_data: z.object({ related_ids: z.object({ order_id: z.string() }) }),
      payout_item: z.object({ sender_item_id: z.string() }),
      batch_header: z.object({ sender_batch_header: z.object({ sender_batch_id: z.string() }) }),
    })
    .deepPartial()
    .extend({ links: linksSchema }),
});
type WebhookEvent = z.infer<typeof eventSchema>;

const verificationSchema = z.object({ verification_status: z.string() });

function parseEvent(body: string): WebhookEvent | null {
  try {
    return eventSchema.parse(JSON.parse(body));
  } catch {
    return null;
  }
}

function getSubject({ event_type: eventType, resource }: WebhookEvent): WebhookSubject {
  const payoutId =
    resource.payout_item?.sender_item_id ??
    resource.batch_header?.sender_batch_header?.sender_batch_id;
  if (payoutId) return { kind: 'payout', payoutId };

  const paypalOrderId = eventType.startsWith('CHECKOUT.ORDER.')
    ? resource.id
    : resource.supplementary_data?.related_ids?.order_id;
  if (paypalOrderId) return { kind: 'order', paypalOrderId };

  // The resource of a refund or reversal names only its capture, in a link.
  const captureId = resource.links
    .map(({ href }) => CAPTURE_URL_PATTERN.exec(href)?.[1])
    .find(Boolean);
  return captureId ? { kind: 'capture', captureId } : { kind: 'other' };
}

export function createWebhooksApi(
  client: RestClient,
  webhookId: string,
): Pick<PayPalGateway, 'verifyWebhook'> {
  return {
    async verifyWebhook({ headers, body }) {
      const signature = signatureHeadersSchema.safeParse(headers).data;
      const event = parseEvent(body);
      if (!signature || !event) return null;

      // Serializing the event again would change the signed bytes. `body` parsed as one JSON
      // value above, so it cannot add fields to the enclosing object.
      const fields = JSON.stringify({ ...signature, webhook_id: webhookId });
      const response = await client.post(
        '/v1/notifications/verify-webhook-signature',
        `${fields.slice(0, -1)},"webhook_event":${body}}`,
      );
      if (response.status === 400) return null;
      const { verification_status: status } = parseSuccess(response, verificationSchema);
      return status === 'SUCCESS' ? getSubject(event) : null;
    },
  };
}
