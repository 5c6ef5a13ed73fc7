import { randomUUID } from 'node:crypto';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { RequestError } from '@/lib/api/requestError';
import { sumBy } from '@/lib/arrays';
import { MINUTE_MS } from '@/lib/berlinTime';
import type { Order } from '@/types/order';
import type { Promotion } from '@/types/promotion';

import { getPromotions } from '../core/collections';

/** Longer than any function invocation. */
const RESERVATION_LIFETIME_MS = 5 * MINUTE_MS;

/** A value of the promotion's `reservations` map: the discount of an order that is being stored. */
interface Reservation {
  orderId: string;
  amountCents: number;
  expiresAt: number;
}

export type ReleaseReservation = (transaction: Transaction) => void;

function sumOtherReservations(reservations: Record<string, Reservation>, order: Order): number {
  const otherReservations = Object.values(reservations).filter(
    ({ orderId, expiresAt }) => orderId !== order.id && expiresAt > order.createdAt,
  );
  return sumBy(otherReservations, ({ amountCents }) => amountCents);
}

/**
 * Reserves the order's discount in an app-wide promotion's budget, then runs `commitOrder`, whose
 * transaction must count the discount and release the reservation. The busy document gets no read
 * lock: reading it as of the reservation's write shows whether the discount still fitted.
 */
export async function runWithReservedBudget(
  db: Firestore,
  promotion: Promotion,
  order: Order,
  commitOrder: (releaseReservation: ReleaseReservation) => Promise<Order>,
): Promise<Order> {
  const reference = getPromotions(db).doc(promotion.id);
  const fieldPath = `reservations.${randomUUID()}`;
  const reservation: Reservation = {
    orderId: order.id,
    amountCents: order.discountCents,
    expiresAt: order.createdAt + RESERVATION_LIFETIME_MS,
  };
  const { writeTime } = await reference.update(fieldPath, reservation);
  try {
    const snapshot = await db.runTransaction((transaction) => transaction.get(reference), {
      readOnly: true,
      readTime: writeTime,
    });
    const usedCents: number =
      snapshot.get('discountedCents') + sumOtherReservations(snapshot.get('reservations'), order);
    if (usedCents + order.discountCents > (promotion.budgetCents ?? Infinity)) {
      throw new RequestError('promo_code_exhausted');
    }
    return await commitOrder((transaction) =>
      transaction.update(reference, fieldPath, FieldValue.delete()),
    );
  } catch (error) {
    // After any other error the commit can still take effect, so the reservation is left to expire.
    if (error instanceof RequestError) await reference.update(fieldPath, FieldValue.delete());
    throw error;
  }
}
