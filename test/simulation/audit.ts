import { groupBy, sumBy } from '@/lib/arrays';
import { OPEN_PAYOUT_STATUSES } from '@/lib/referrals/payoutStates';
import { countDuplicateCodes, countTotalsMismatches } from '@/test/support/orderAudit';
import type { TestServer } from '@/test/support/testServer';
import type { Order } from '@/types/order';
import type { Payout } from '@/types/payout';

const isVoid = ({ status }: Order) => status === 'cancelled' || status === 'refunded';

function isStuck({ isActive, paymentState, refund, nextCheckAt }: Order): boolean {
  const isPaymentFinal = paymentState === 'captured' || paymentState === 'not_charged';
  return isActive || !isPaymentFinal || refund?.state === 'owed' || nextCheckAt !== null;
}

/** What PayPal should hold for the order: nothing, unless the café made it. */
function getBookedCents(order: Order): number {
  return isVoid(order) ? 0 : order.totalCents - order.creditCents - order.refundedCents;
}

function auditPayPal({ paypal }: TestServer, orders: Order[], payouts: Payout[]) {
  const paymentsByOrderId = groupBy(paypal.getPayments(), ({ orderId }) => orderId);
  const getPayments = ({ id }: Order) => paymentsByOrderId.get(id) ?? [];

  // Every tap of one checkout sends the same secret.
  const checkouts = [...groupBy(orders, ({ pickupSecret }) => pickupSecret).values()];
  const doubleCharged = checkouts.filter(
    (checkoutOrders) =>
      checkoutOrders.flatMap(getPayments).filter(({ capturedCents }) => capturedCents > 0).length >
      1,
  ).length;

  const orderCentsApart = sumBy(orders, (order) => {
    const heldCents = sumBy(
      getPayments(order),
      (entry) => entry.capturedCents - entry.refundedCents,
    );
    return Math.abs(heldCents - getBookedCents(order));
  });
  const payoutCentsApart = sumBy(payouts, ({ id, status, amountCents }) => {
    const batches = paypal
      .getPayouts()
      .filter((batch) => batch.payoutId === id && batch.status === 'SUCCESS');
    return Math.abs(
      sumBy(batches, (batch) => batch.amountCents) - (status === 'paid' ? amountCents : 0),
    );
  });
  return { doubleCharged, centsApart: orderCentsApart + payoutCentsApart };
}

/** A balance must equal its ledger's sum, and the rewards minus what was really spent or paid out. */
async function countBalanceMismatches({ db }: TestServer, orders: Order[], payouts: Payout[]) {
  const { docs: entries } = await db.collectionGroup('creditEntries').get();
  const { docs: wallets } = await db.collection('wallets').get();
  const entriesByUserId = groupBy(entries, (entry) => entry.ref.parent.parent?.id);
  return wallets.filter((wallet) => {
    const { availableCents, earnedCents } = wallet.data();
    const ledgerCents = sumBy(entriesByUserId.get(wallet.id) ?? [], (entry) =>
      entry.get('amountCents'),
    );
    const keptOrders = orders.filter((order) => order.customerId === wallet.id && !isVoid(order));
    const paidPayouts = payouts.filter(
      ({ userId, status }) => userId === wallet.id && status === 'paid',
    );
    const spentCents =
      sumBy(keptOrders, (order) => order.creditCents) +
      sumBy(paidPayouts, (payout) => payout.amountCents);
    return availableCents !== ledgerCents || availableCents !== earnedCents - spentCents;
  }).length;
}

/** A promotion's counters must equal a recount of its orders and stay within its budget. */
async function countPromotionMismatches(server: TestServer, orders: Order[]) {
  const promotions = await server.readCollection('promotions');
  return promotions.filter(({ id, useCount, discountedCents, budgetCents }) => {
    const uses = orders.filter((order) => order.promotionId === id && !isVoid(order));
    const spentCents = sumBy(uses, (order) => order.discountCents);
    return useCount !== uses.length || discountedCents !== spentCents || spentCents > budgetCents;
  }).length;
}

/** Compares the settled database with PayPal's books. Every figure must be 0. */
export async function auditBooks(server: TestServer, orders: Order[], payouts: Payout[]) {
  const openPayouts = payouts.filter(({ status }) => OPEN_PAYOUT_STATUSES.includes(status));
  return {
    ...auditPayPal(server, orders, payouts),
    stuck: orders.filter(isStuck).length + openPayouts.length,
    balanceMismatches: await countBalanceMismatches(server, orders, payouts),
    promotionMismatches: await countPromotionMismatches(server, orders),
    totalsMismatches: await countTotalsMismatches(server, orders),
    duplicateCodes: countDuplicateCodes(orders),
    leakedSlotHolds: (await server.db.collectionGroup('slotHolds').get()).size,
  };
}
