import { z } from 'zod/v3';

import { CURRENCY, toAmountValue } from './amounts';
import {
  PAYOUT_STATUSES,
  PayPalError,
  type PayPalGateway,
  type PayPalPayoutRequest,
  type PayPalPayoutResult,
} from './gateway';
import { type ApiResponse, getIssue, linksSchema, parseSuccess } from './responses';
import type { RestClient } from './restClient';

const PAYOUTS_PATH = '/v1/payments/payouts';
const BATCH_URL_PATTERN = /\/v1\/payments\/payouts\/(\w+)/;
const REFUSAL_STATUSES = [400, 403, 422];

const batchSchema = z.object({
  batch_header: z.object({ payout_batch_id: z.string(), batch_status: z.string() }),
  items: z.array(z.object({ transaction_status: z.enum(PAYOUT_STATUSES).optional() })).default([]),
});

const refusalSchema = z.object({
  links: linksSchema,
  details: z.array(z.object({ field: z.string().optional(), link: linksSchema })).default([]),
});

/** PayPal refuses a repeated `sender_batch_id` with a link to the batch that it accepted. */
function interpretRefusal(response: ApiResponse): PayPalPayoutResult {
  const refusal = refusalSchema.safeParse(response.body).data;
  if (!refusal) throw new PayPalError(`${response.operation} returned an unexpected error body`);
  const batchId = [...refusal.links, ...refusal.details.flatMap(({ link }) => link)]
    .map(({ href }) => BATCH_URL_PATTERN.exec(href)?.[1])
    .find(Boolean);
  if (batchId) return { status: 'accepted', batchId };
  if (refusal.details.some(({ field }) => field?.toUpperCase() === 'SENDER_BATCH_ID')) {
    throw new PayPalError(`${response.operation} refused sender_batch_id without a batch link`);
  }
  return { status: 'refused', issue: getIssue(response) };
}

function buildPayoutBody(request: PayPalPayoutRequest): object {
  return {
    sender_batch_header: { sender_batch_id: request.payoutId, email_subject: request.emailSubject },
    items: [
      {
        recipient_type: 'EMAIL',
        receiver: request.receiverEmail,
        amount: { currency: CURRENCY, value: toAmountValue(request.amountCents) },
        sender_item_id: request.payoutId,
      },
    ],
  };
}

export function createPayoutsApi(
  client: RestClient,
): Pick<PayPalGateway, 'createPayout' | 'getPayoutStatus'> {
  return {
    async createPayout(request) {
      const requestId = `payout-${request.payoutId}`;
      const response = await client.post(PAYOUTS_PATH, buildPayoutBody(request), requestId);
      if (REFUSAL_STATUSES.includes(response.status)) return interpretRefusal(response);
      const { batch_header: header } = parseSuccess(response, batchSchema);
      return { status: 'accepted', batchId: header.payout_batch_id };
    },

    async getPayoutStatus(batchId) {
      const response = await client.get(`${PAYOUTS_PATH}/${batchId}`);
      const { batch_header: header, items } = parseSuccess(response, batchSchema);
      if (header.batch_status === 'DENIED' || header.batch_status === 'CANCELED') return 'FAILED';
      return items[0]?.transaction_status ?? 'PENDING';
    },
  };
}
