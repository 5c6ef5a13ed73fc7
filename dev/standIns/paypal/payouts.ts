import { z } from 'zod/v3';

import { toAmountValue, toCents } from '@/functions/src/paypal/amounts';
import type { PayPalPayoutStatus } from '@/functions/src/paypal/gateway';

import { type ApiHandler, type ApiReply, createErrorReply } from './apiHandler';
import { amountValueSchema } from './orderRequest';
import { generateId, type PayoutRecord, type StandInState } from './state';
import { sendWebhook } from './webhooks';

/** The other statuses name their event themselves. */
const EVENT_SUFFIXES: Partial<Record<PayPalPayoutStatus, string>> = {
  SUCCESS: 'SUCCEEDED',
  ONHOLD: 'HELD',
};

const payoutRequestSchema = z.object({
  sender_batch_header: z.object({
    sender_batch_id: z.string().min(1).max(256),
    email_subject: z.string().max(255),
  }),
  items: z.tuple([
    z.object({
      recipient_type: z.literal('EMAIL'),
      receiver: z.string().email().max(127),
      amount: z.object({
        currency: z.literal('EUR'),
        value: amountValueSchema.refine((value) => toCents(value) > 0),
      }),
      sender_item_id: z.string().max(63),
    }),
  ]),
});

/** Payouts v1 puts its error code in `name`. */
function createRefusal(status: number, name: string, details?: object[]): ApiReply {
  return { status, body: { name, message: name, debug_id: generateId(), details } };
}

function toBatchHeader({ batchId, payoutId, status }: PayoutRecord): object {
  return {
    payout_batch_id: batchId,
    // A batch is SUCCESS once processed, whatever became of its item.
    batch_status: status === 'PENDING' ? 'PENDING' : 'SUCCESS',
    sender_batch_header: { sender_batch_id: payoutId },
  };
}

function toItemResource(payout: PayoutRecord): object {
  return {
    payout_item_id: `I${payout.batchId}`,
    payout_batch_id: payout.batchId,
    transaction_status: payout.status,
    payout_item: {
      recipient_type: 'EMAIL',
      receiver: payout.receiverEmail,
      amount: { currency: 'EUR', value: toAmountValue(payout.amountCents) },
      sender_item_id: payout.payoutId,
    },
  };
}

export function setPayoutStatus(
  state: StandInState,
  payout: PayoutRecord,
  status: PayPalPayoutStatus,
): void {
  payout.status = status;
  const eventType = `PAYMENT.PAYOUTS-ITEM.${EVENT_SUFFIXES[status] ?? status}`;
  sendWebhook(state, eventType, toItemResource(payout), null);
}

export const createPayout: ApiHandler = (state, { body, publicUrl, fault }) => {
  const request = payoutRequestSchema.safeParse(body).data;
  if (!request) return createRefusal(400, 'VALIDATION_ERROR');

  const payoutId = request.sender_batch_header.sender_batch_id;
  const existingPayout = state.payouts.find((payout) => payout.payoutId === payoutId);
  if (existingPayout) {
    const href = `${publicUrl}/v1/payments/payouts/${existingPayout.batchId}`;
    return createRefusal(400, 'USER_BUSINESS_ERROR', [
      {
        field: 'SENDER_BATCH_ID',
        issue: 'Batch with given sender_batch_id already exists',
        link: [{ rel: 'self', method: 'GET', href }],
      },
    ]);
  }
  if (fault === 'insufficient_funds') return createRefusal(422, 'INSUFFICIENT_FUNDS');

  const [{ receiver, amount }] = request.items;
  const payout: PayoutRecord = {
    batchId: generateId(),
    payoutId,
    receiverEmail: receiver,
    amountCents: toCents(amount.value),
    status: 'PENDING',
  };
  state.payouts.push(payout);
  if (state.options.payoutDelayMs !== undefined) {
    setTimeout(() => {
      if (payout.status === 'PENDING') setPayoutStatus(state, payout, 'SUCCESS');
    }, state.options.payoutDelayMs);
  }
  return { status: 201, body: { batch_header: toBatchHeader(payout) } };
};

export const getPayout: ApiHandler = (state, { resourceId }) => {
  const payout = state.payouts.find(({ batchId }) => batchId === resourceId);
  if (!payout) return createErrorReply(404, 'INVALID_RESOURCE_ID');
  return {
    status: 200,
    body: { batch_header: toBatchHeader(payout), items: [toItemResource(payout)] },
  };
};
