import { getMoneyOutcomes } from '@/lib/ordering/moneyOutcome';
import { createOwedRefund, markRefunded } from '@/lib/orderStates';
import { buildOrder, DEFAULT_NOW } from '@/test/support/builders';

const rejection = { reason: 'sold_out', message: '' } as const;
const lateRefund = createOwedRefund({ reason: 'late_capture', message: '' }, DEFAULT_NOW);

test.each([
  ['a paid order', buildOrder(), []],
  ['a declined order', buildOrder({ status: 'cancelled' }), [{ kind: 'notCharged' }]],
  [
    'a cancelled order with a pending capture',
    buildOrder({ status: 'cancelled', paymentState: 'capture_pending' }),
    [{ kind: 'capturePending', cents: 640 }],
  ],
  [
    'a cancelled order with a late capture',
    buildOrder({ status: 'cancelled', paymentState: 'captured', refund: lateRefund }),
    [{ kind: 'refundOwed', cents: 640 }],
  ],
  [
    'a completed refund',
    buildOrder({ status: 'refunded' }),
    [{ kind: 'refundedToPayPal', cents: 640 }],
  ],
  [
    'a partial refund inside PayPal',
    buildOrder({ status: 'collected', refundedCents: 210 }),
    [{ kind: 'refundedToPayPal', cents: 210 }],
  ],
  [
    'a rejected order paid partly with credit',
    markRefunded(buildOrder({ creditCents: 200 }), rejection, DEFAULT_NOW),
    [
      { kind: 'refundOwed', cents: 440 },
      { kind: 'creditReturned', cents: 200 },
    ],
  ],
  [
    'a rejected order paid only with credit',
    markRefunded(buildOrder({ creditCents: 640 }), rejection, DEFAULT_NOW),
    [{ kind: 'creditReturned', cents: 640 }],
  ],
])('the money of %s', (_, order, expected) => {
  expect(getMoneyOutcomes(order)).toMatchObject(expected);
});
