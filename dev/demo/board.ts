import { getCollection } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { settleStatement } from '@/functions/src/statements/settleStatement';
import {
  addMonths,
  getBerlinDate,
  getBerlinInstant,
  getBerlinMonth,
  MINUTE_MS,
} from '@/lib/berlinTime';
import { collectionPaths } from '@/lib/collectionPaths';
import type { MonthlyBalance } from '@/types/statistics';

import { getSandboxSettings } from '../functions/paypalSettings';
import { createActor, createGuest, createGuestDocuments } from './board/guests';
import { createLiveOrder, type OrderPlan } from './board/liveOrders';
import { createPastOrders } from './board/pastOrders';
import type { DemoCafe } from './cafes';
import { DEMO_CAFE_ID, DEMO_LOGINS } from './logins';
import { writeDocuments } from './writeDocuments';
import { addOrdersToTotals, writeOrders } from './writeOrders';

/** The longest statistics period and its comparison period. */
const DAY_COUNT = 180;

const ORDER_PLANS: OrderPlan[] = [
  { customer: createGuest('Lena'), status: 'paid', pickupInMinutes: 12, note: 'Bitte extra heiß' },
  { customer: createGuest('Ben'), status: 'paid', pickupInMinutes: 28 },
  { customer: createGuest('Emre'), status: 'paid', pickupInMinutes: 55 },
  { customer: createGuest('Sophie'), status: 'preparing', pickupInMinutes: -7 },
  { customer: createGuest('Paul'), status: 'preparing', pickupInMinutes: 6 },
  { customer: createGuest('Aylin'), status: 'ready', pickupInMinutes: -2 },
  { customer: DEMO_LOGINS.customer, status: 'ready', pickupInMinutes: 9, paysWithPayPal: true },
  { customer: createGuest('Noah'), status: 'collected', pickupInMinutes: -5 },
  {
    customer: createGuest('Johanna'),
    status: 'refund_failing',
    pickupInMinutes: 15,
    paysWithPayPal: true,
  },
];

/** Settles each month on the third day of the next one, and leaves the last month open. */
async function settlePastMonths(context: ServerContext): Promise<void> {
  const lastMonth = addMonths(getBerlinMonth(context.now()), -1);
  const balances = await getCollection<MonthlyBalance>(
    context.db,
    collectionPaths.settlements(DEMO_CAFE_ID),
  )
    .where('month', '<', lastMonth)
    .get();
  for (const { month, earnedCents } of balances.docs.map((document) => document.data())) {
    const settledAt = getBerlinInstant(`${addMonths(month, 1)}-03`, 10 * 60);
    await settleStatement({ ...context, now: () => settledAt }, createActor(DEMO_LOGINS.admin), {
      cafeId: DEMO_CAFE_ID,
      month,
      expectedPayoutCents: earnedCents,
    });
  }
}

export async function loadDemoBoard(context: ServerContext, cafes: DemoCafe[]): Promise<void> {
  const { db } = context;
  const demoCafe = cafes.find(({ cafe }) => cafe.id === DEMO_CAFE_ID) as DemoCafe;
  const today = getBerlinDate(context.now());
  const latestPickup = context.now() - 10 * MINUTE_MS;
  const orders = createPastOrders(demoCafe, today, DAY_COUNT).filter(
    (order) => order.pickupAt <= latestPickup,
  );

  await writeDocuments(db, createGuestDocuments());
  await addOrdersToTotals(
    db,
    orders.filter((order) => order.pickupDate < today),
  );
  await writeOrders(
    db,
    orders.filter((order) => order.pickupDate === today),
  );
  await settlePastMonths(context);

  // In PayPal's sandbox only a person can approve a payment.
  const plans = ORDER_PLANS.filter((plan) => !plan.paysWithPayPal || !getSandboxSettings());
  await Promise.all(plans.map((plan) => createLiveOrder(context, demoCafe, plan)));
}
