import seedrandom from 'seedrandom';

import { createRange } from '@/lib/arrays';
import { addDays, getBerlinInstant, getWeekday } from '@/lib/berlinTime';
import { createOrderLine } from '@/lib/orderLines';
import { buildOrder } from '@/test/support/builders';
import type { MenuItem } from '@/types/menu';
import type { Order, OrderLine } from '@/types/order';
import type { AppliedPromotion } from '@/types/promotion';

import type { DemoCafe } from '../cafes';
import { createGuest, GUEST_NAMES } from './guests';

type Random = () => number;

/** Monday to Sunday, on the last day. The first day has half as many. */
const ORDERS_BY_WEEKDAY = [46, 52, 50, 54, 58, 36, 24];

/** An hour's frequency in this list is its share of the orders. */
const PICKUP_HOURS = [
  6, 7, 7, 7, 7, 8, 8, 8, 8, 8, 8, 9, 9, 9, 10, 11, 12, 12, 13, 13, 14, 15, 15, 16, 17,
];

const CAFE_PROMOTION: AppliedPromotion = {
  id: 'past-cafe',
  code: null,
  kind: 'percent',
  value: 10,
  fundedBy: 'cafe',
};
const PLATFORM_PROMOTION: AppliedPromotion = {
  id: 'past-platform',
  code: null,
  kind: 'fixed',
  value: 100,
  fundedBy: 'platform',
};

/** A `skew` above 1 favours the start of `values`. */
function pickValue<Value>(random: Random, values: readonly Value[], skew = 1): Value {
  return values[Math.floor(random() ** skew * values.length)] as Value;
}

function pickOptionIds(random: Random, item: MenuItem): string[] {
  return item.optionGroups
    .flatMap(({ options }) =>
      random() < 0.25 ? [pickValue(random, options)] : options.filter((option) => option.isDefault),
    )
    .map((option) => option.id);
}

/** One or two of a drink, and often something to eat. */
export function pickOrderLines(random: Random, menu: readonly MenuItem[]): OrderLine[] {
  const drinks = menu.filter((item) => item.category === 'coffee');
  const foods = menu.filter((item) => item.category !== 'coffee');
  const items = [pickValue(random, drinks, 2.2)];
  if (random() < 0.5) items.push(pickValue(random, foods, 2.2));
  return items.map((item) =>
    createOrderLine(item, pickOptionIds(random, item), random() < 0.2 ? 2 : 1),
  );
}

function pickPromotion(random: Random): AppliedPromotion | null {
  if (random() < 0.12) return CAFE_PROMOTION;
  return random() < 0.05 ? PLATFORM_PROMOTION : null;
}

function createOrder(random: Random, { cafe, menu }: DemoCafe, date: string, index: number): Order {
  const guest = createGuest(pickValue(random, GUEST_NAMES));
  const minutes = pickValue(random, PICKUP_HOURS) * 60 + Math.floor(random() * 12) * 5;
  const order = buildOrder(
    {
      id: `${cafe.id}-${date}-${index}`,
      customerId: guest.id,
      customerName: guest.displayName,
      status: 'collected',
      pickupAt: getBerlinInstant(date, minutes),
      pickupCode: null,
      lines: pickOrderLines(random, menu),
      promotion: pickPromotion(random),
      paymentState: 'not_charged',
      paymentRef: null,
    },
    cafe,
  );
  return { ...order, creditCents: order.totalCents };
}

function markNotCollected(order: Order): Order {
  const notCollectedAt = getBerlinInstant(addDays(order.pickupDate, 1));
  return { ...order, status: 'ready', notCollectedAt };
}

/** The finished orders of the `dayCount` days that end with `today`, for the whole of each day. */
export function createPastOrders(demoCafe: DemoCafe, today: string, dayCount: number): Order[] {
  const random = seedrandom('past orders');
  return createRange(dayCount).flatMap((dayIndex) => {
    const date = addDays(today, dayIndex + 1 - dayCount);
    const volume = (0.5 + dayIndex / dayCount / 2) * (0.85 + random() * 0.3);
    const orderCount = Math.round((ORDERS_BY_WEEKDAY[getWeekday(date) - 1] ?? 0) * volume);
    return createRange(orderCount)
      .map((index) => createOrder(random, demoCafe, date, index))
      .map((order) => (date < today && random() < 0.01 ? markNotCollected(order) : order));
  });
}
