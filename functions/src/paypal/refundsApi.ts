import { z } from 'zod/v3';

import type { PayPalGateway, PayPalRefundResult } from './gateway';
import { type ApiResponse, getIssue, parseSuccess } from './responses';
import type { RestClient } from './restClient';

const REFUSAL_STATUSES = [400, 403, 404, 422];

const refundSchema = z.object({ id: z.string(), status: z.string() });

function toRefundResult(response: ApiResponse): PayPalRefundResult {
  if (REFUSAL_STATUSES.includes(response.status)) {
    const issue = getIssue(response);
    return issue === 'CAPTURE_FULLY_REFUNDED'
      ? { status: 'already_refunded' }
      : { status: 'failed', issue };
  }
  const { id, status } = parseSuccess(response, refundSchema);
  if (status === 'COMPLETED') return { status: 'completed' };
  if (status === 'FAILED' || status === 'CANCELLED') {
    return { status: 'failed', issue: `REFUND_${status}` };
  }
  return { status: 'pending', refundId: id };
}

export function createRefundsApi(
  client: RestClient,
): Pick<PayPalGateway, 'refundCapture' | 'getRefund'> {
  return {
    async refundCapture(captureId, requestIndex) {
      const path = `/v2/payments/captures/${captureId}/refund`;
      return toRefundResult(await client.post(path, {}, `refund-${captureId}-${requestIndex}`));
    },

    async getRefund(refundId) {
      return toRefundResult(await client.get(`/v2/payments/refunds/${refundId}`));
    },
  };
}
