export type Operation =
  | 'createOrder'
  | 'getOrder'
  | 'captureOrder'
  | 'refundCapture'
  | 'getRefund'
  | 'createPayout'
  | 'getPayout'
  | 'verifyWebhook'
  | 'sendWebhook';

export type FaultKind =
  // Any API operation; the request has no effect.
  | 'server_error'
  | 'html_response'
  | 'rate_limited'
  | 'conflict'
  | 'expired_token'
  // Any API operation; the request takes effect and the caller does not learn it.
  | 'lost_reply'
  | 'server_error_after_commit'
  | 'timeout'
  // captureOrder
  | 'wrong_amount'
  | 'payer_action_required'
  // refundCapture
  | 'refund_pending'
  | 'refund_failed'
  // refundCapture and createPayout
  | 'insufficient_funds'
  // sendWebhook
  | 'dropped'
  | 'duplicated';

export interface Fault {
  operation: Operation;
  kind: FaultKind;
  /** How many requests it affects. Defaults to 1. */
  count?: number;
  /** Restricts the fault to the order with this `custom_id`. */
  orderId?: string;
}

/** Consumes one use of the oldest matching fault. */
export function takeFault(
  faults: Fault[],
  operation: Operation,
  orderId: string | null,
): FaultKind | null {
  const fault = faults.find(
    (candidate) =>
      candidate.operation === operation && (!candidate.orderId || candidate.orderId === orderId),
  );
  if (!fault) return null;
  fault.count = (fault.count ?? 1) - 1;
  if (fault.count <= 0) faults.splice(faults.indexOf(fault), 1);
  return fault.kind;
}
