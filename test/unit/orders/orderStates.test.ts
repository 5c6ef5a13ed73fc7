import { canTransition, markCancelled, markRefunded, transitionOrder } from '@/lib/orderStates';
import { buildOrder, DEFAULT_NOW } from '@/test/support/builders';
import { orderSchema } from '@/types/order';

const CAUSE = { reason: 'sold_out', message: '' } as const;

test('allows exactly these transitions', () => {
  const statuses = orderSchema.shape.status.options;
  const transitions = statuses.flatMap((from) =>
    statuses.filter((to) => canTransition(from, to)).map((to) => `${from} > ${to}`),
  );
  expect(transitions).toEqual([
    'pending_payment > paid',
    'pending_payment > cancelled',
    'paid > preparing',
    'paid > refunded',
    'preparing > ready',
    'preparing > refunded',
    'ready > collected',
    'ready > refunded',
    'collected > refunded',
  ]);
});

test('a transition outside the table throws', () => {
  expect(() => transitionOrder(buildOrder({ status: 'cancelled' }), 'paid', DEFAULT_NOW)).toThrow(
    'order_state_changed',
  );
});

test('cancelling keeps track of a pending capture', () => {
  const order = buildOrder({ status: 'pending_payment', paymentState: 'capture_pending' });
  expect(markCancelled(order, 'payment_expired', DEFAULT_NOW).paymentState).toBe('capture_pending');
});

test("a refund returns the credit at once and owes PayPal's part", () => {
  expect(markRefunded(buildOrder({ creditCents: 200 }), CAUSE, DEFAULT_NOW)).toMatchObject({
    refundedCents: 200,
    refund: { state: 'owed' },
  });
});

test('a refund of an order paid with credit alone is complete at once', () => {
  expect(markRefunded(buildOrder({ creditCents: 640 }), CAUSE, DEFAULT_NOW)).toMatchObject({
    refundedCents: 640,
    refund: { state: 'completed' },
  });
});
