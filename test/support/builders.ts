import { getBerlinDate, MINUTE_MS } from '@/lib/berlinTime';
import { createOrderLine } from '@/lib/orderLines';
import { createOwedRefund } from '@/lib/orderStates';
import { calculateTotals } from '@/lib/pricing';
import { createStarterMenu } from '@/lib/starterMenu/createStarterMenu';
import type { Cafe, OpeningHours } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';
import type { Order, OrderLine, OrderStatus } from '@/types/order';
import type { Promotion } from '@/types/promotion';
import type { User } from '@/types/user';

/** Friday, 08:00 in Berlin. */
export const DEFAULT_NOW = Date.parse('2027-01-08T08:00:00+01:00');

export function buildDailyHours(
  opens: string,
  closes: string,
  weekdays = [1, 2, 3, 4, 5, 6, 7],
): OpeningHours[] {
  return weekdays.map((weekday) => ({ weekday, opens, closes }));
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'customer-1',
    email: 'mia@example.org',
    role: 'customer',
    displayName: 'Mia',
    language: 'en',
    favouriteCafeIds: [],
    mapConsent: false,
    cafeId: null,
    createdAt: DEFAULT_NOW,
    ...overrides,
  };
}

export function buildCafe(overrides: Partial<Cafe> = {}): Cafe {
  return {
    id: 'cafe-1',
    ownerId: 'operator-1',
    name: 'Röstwerk',
    street: 'Grimmaische Straße 14',
    postcode: '04109',
    city: 'Leipzig',
    state: 'SN',
    lat: 51.3398,
    lng: 12.3776,
    openingHours: buildDailyHours('07:00', '18:00'),
    hoursExceptions: [],
    holidayPolicy: 'as_usual',
    prepMinutes: 10,
    acceptingOrders: true,
    suspended: false,
    busyUntil: null,
    slotCapacity: null,
    avgRating: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    offers: [],
    createdAt: DEFAULT_NOW,
    ...overrides,
  };
}

/** The starter item with `overrides.id` in English; for any other id, a €3.90 Flat White. */
export function buildMenuItem(overrides: Partial<MenuItem> = {}): MenuItem {
  const menu = createStarterMenu('cafe-1', 'en');
  const item = menu.find(({ id }) => id === overrides.id) ?? (menu[0] as MenuItem);
  return { ...item, ...overrides };
}

/** An oat Flat White (€4.30) and a Croissant (€2.10). */
export function buildOrderLines(): OrderLine[] {
  return [
    createOrderLine(buildMenuItem({ id: 'flat-white' }), ['regular', 'oat'], 1),
    createOrderLine(buildMenuItem({ id: 'croissant' }), [], 1),
  ];
}

export function buildPromotion(overrides: Partial<Promotion> = {}): Promotion {
  return {
    id: 'promotion-1',
    cafeId: 'cafe-1',
    code: 'MORGEN10',
    kind: 'percent',
    value: 10,
    startsAt: '2020-01-01',
    endsAt: '2099-12-31',
    active: true,
    maxUsesPerCustomer: null,
    budgetCents: null,
    useCount: 0,
    discountedCents: 0,
    createdAt: DEFAULT_NOW,
    ...overrides,
  };
}

/** For each final status, the minutes before pickup at which the order entered each state. */
const STATUS_HISTORIES: Record<OrderStatus, Order['statusTimes']> = {
  pending_payment: { pending_payment: 15 },
  cancelled: { pending_payment: 15, cancelled: 14 },
  paid: { pending_payment: 15, paid: 14 },
  refunded: { pending_payment: 15, paid: 14, refunded: 10 },
  preparing: { pending_payment: 15, paid: 14, preparing: 6 },
  ready: { pending_payment: 15, paid: 14, preparing: 6, ready: 2 },
  collected: { pending_payment: 15, paid: 14, preparing: 6, ready: 2, collected: -1 },
};

/** A consistent order: totals, dates and payment fields follow from the overrides. */
export function buildOrder(overrides: Partial<Order> = {}, cafe: Cafe = buildCafe()): Order {
  const {
    status = 'paid',
    pickupAt = DEFAULT_NOW + 15 * MINUTE_MS,
    lines = buildOrderLines(),
    promotion = null,
  } = overrides;
  const { name, street, postcode, city, lat, lng } = cafe;
  const totals = calculateTotals(lines, promotion);
  const wasPaid = 'paid' in STATUS_HISTORIES[status];
  const unpaidState = status === 'cancelled' ? 'not_charged' : 'awaiting_approval';
  const statusTimes = Object.fromEntries(
    Object.entries(STATUS_HISTORIES[status]).map(([state, minutes]) => [
      state,
      pickupAt - minutes * MINUTE_MS,
    ]),
  );
  const refundedAt = statusTimes.refunded;
  return {
    id: 'order-1',
    customerId: 'customer-1',
    customerName: 'Mia',
    cafeId: cafe.id,
    cafe: { name, street, postcode, city, lat, lng },
    status,
    statusTimes,
    isActive: !['collected', 'cancelled', 'refunded'].includes(status),
    notCollectedAt: null,
    pickupAt,
    pickupDate: getBerlinDate(pickupAt),
    pickupCode: wasPaid ? '0472' : null,
    pickupSecret: '7c1d0f5e-3b52-4c0a-9d53-0e6a8b2f4a11',
    slotHoldId: null,
    lines,
    note: '',
    ...totals,
    creditCents: 0,
    refundedCents: refundedAt ? totals.totalCents : 0,
    promotionId: promotion?.id ?? null,
    promotion,
    paymentState: wasPaid ? 'captured' : unpaidState,
    paypalOrderId: null,
    approvalUrl: null,
    captureRequestedAt: null,
    paymentRef: wasPaid ? '8TK41270RB553104M' : null,
    cancelReason: status === 'cancelled' ? 'payment_declined' : null,
    refund: refundedAt
      ? {
          ...createOwedRefund({ reason: 'sold_out', message: '' }, refundedAt),
          state: 'completed',
          completedAt: refundedAt,
        }
      : null,
    reviewStars: null,
    nextCheckAt: null,
    revision: 1,
    createdAt: pickupAt - 15 * MINUTE_MS,
    ...overrides,
  };
}
