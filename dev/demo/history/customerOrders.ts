import { createHash } from 'node:crypto';

import { createRange } from '@/lib/arrays';
import { addDays, getBerlinDate, getBerlinInstant, toMinutes } from '@/lib/berlinTime';
import { getDefaultOptionIds } from '@/lib/menu';
import { createOrderLine } from '@/lib/orderLines';
import { buildOrder } from '@/test/support/builders';
import type { Order } from '@/types/order';
import type { AppliedPromotion } from '@/types/promotion';

import type { DemoCafe } from '../cafes';
import { DEMO_CAFE_ID, DEMO_LOGINS } from '../logins';
import { pickRandom, type Random } from '../random';

interface OrderTemplate {
  cafeId: string;
  time: string;
  /** Without `optionIds`, a line has the item's defaults. */
  lines: [itemId: string, quantity?: number, optionIds?: string[]][];
}

type PlannedOrder = [daysAgo: number, template: OrderTemplate, overrides?: Partial<Order>];

const HISTORY_DAYS = 365;
const ORDER_PROBABILITY = 0.4;

const MORNING_PROMOTION: AppliedPromotion = {
  id: 'morgen10',
  code: 'MORGEN10',
  kind: 'percent',
  value: 10,
  fundedBy: 'cafe',
};

const USUAL: OrderTemplate = {
  cafeId: DEMO_CAFE_ID,
  time: '08:10',
  lines: [['flat-white', 1, ['regular', 'oat']]],
};
const BREAKFAST: OrderTemplate = { ...USUAL, time: '07:45', lines: [['pretzel'], ...USUAL.lines] };
const CAKE: OrderTemplate = {
  cafeId: 'morgenmilch',
  time: '15:30',
  lines: [['cappuccino'], ['cheesecake']],
};
const ESPRESSO: OrderTemplate = { cafeId: 'gleis-null', time: '13:05', lines: [['espresso']] };
const BRUNCH: OrderTemplate = {
  cafeId: 'suedlicht',
  time: '10:20',
  lines: [
    ['croissant', 2],
    ['latte-macchiato', 2],
  ],
};
const LUNCH: OrderTemplate = {
  cafeId: 'kruemel-kanne',
  time: '11:45',
  lines: [['cheese-roll'], ['filter']],
};

const WEIGHTED_TEMPLATES = [USUAL, USUAL, USUAL, USUAL, BREAKFAST, CAKE, ESPRESSO, BRUNCH, LUNCH];

/** Fixed, so that the first page always shows each kind of order. */
const RECENT_ORDERS: PlannedOrder[] = [
  [1, CAKE],
  [2, BREAKFAST, { promotion: MORNING_PROMOTION, reviewStars: 5, note: 'Bitte extra heiß' }],
  [3, ESPRESSO, { status: 'refunded' }],
  [3, USUAL, { promotion: MORNING_PROMOTION }],
  [4, USUAL, { reviewStars: 5 }],
  [6, BRUNCH, { reviewStars: 4 }],
  [7, LUNCH, { status: 'cancelled' }],
  [8, USUAL],
  [9, USUAL, { reviewStars: 5 }],
];
const RECENT_DAYS = 10;

function pickOverrides(template: OrderTemplate, random: Random): Partial<Order> {
  if (random() < 0.04) return { status: 'refunded' };
  return {
    promotion: template.cafeId === DEMO_CAFE_ID && random() < 0.5 ? MORNING_PROMOTION : null,
    reviewStars: random() < 0.2 ? pickRandom(random, [4, 5, 5]) : null,
  };
}

function planOlderOrders(random: Random): PlannedOrder[] {
  return createRange(HISTORY_DAYS)
    .filter((daysAgo) => daysAgo > RECENT_DAYS && random() < ORDER_PROBABILITY)
    .map((daysAgo) => {
      const template = pickRandom(random, WEIGHTED_TEMPLATES);
      return [daysAgo, template, pickOverrides(template, random)];
    });
}

function createOrder(
  [daysAgo, template, overrides]: PlannedOrder,
  cafes: DemoCafe[],
  today: string,
): Order {
  const demoCafe = cafes.find(({ cafe }) => cafe.id === template.cafeId);
  if (!demoCafe) throw new Error(`Unknown demo café: cafeId=${template.cafeId}`);
  const date = addDays(today, -daysAgo);
  const lines = template.lines.map(([itemId, quantity = 1, optionIds]) => {
    const item = demoCafe.menu.find(({ id }) => id === itemId);
    if (!item) throw new Error(`Unknown demo item: itemId=${itemId}`);
    return createOrderLine(item, optionIds ?? getDefaultOptionIds(item, date), quantity);
  });
  const hash = createHash('sha256').update(`${daysAgo}/${template.time}`).digest('hex');
  const order = buildOrder(
    {
      id: hash.slice(0, 24),
      customerId: DEMO_LOGINS.customer.id,
      customerName: DEMO_LOGINS.customer.displayName,
      status: 'collected',
      pickupAt: getBerlinInstant(date, toMinutes(template.time)),
      lines,
      ...overrides,
    },
    demoCafe.cafe,
  );
  return { ...order, paymentRef: order.paymentRef && hash.slice(-17).toUpperCase() };
}

/** Returns a year of the demo customer's orders, up to yesterday. */
export function createCustomerOrders(cafes: DemoCafe[], now: number, random: Random): Order[] {
  return [...RECENT_ORDERS, ...planOlderOrders(random)].map((plannedOrder) =>
    createOrder(plannedOrder, cafes, getBerlinDate(now)),
  );
}
