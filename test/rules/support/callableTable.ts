import type { CallableInput, CallableName } from '@/lib/api/callables';
import { buildDailyHours } from '@/test/support/builders';
import { buildOrderRequest, toInstant } from '@/test/support/orderFlow';

import { CUSTOMERS, OPERATORS, type Principal, USERS } from './principals';
import type { Scenario } from './setUpScenario';

function createRow<Name extends CallableName>(
  name: Name,
  allowed: Principal[],
  buildRequest: (scenario: Scenario) => CallableInput<Name>,
) {
  return { name, allowed, buildRequest };
}

const cafeId = 'cafe-1';
const ADDRESS = { postcode: '04109', city: 'Leipzig' };
const CAFE_PROMOTION = { scope: 'cafe', promotionId: 'promotion-1' } as const;
const PROMOTION_TERMS = {
  kind: 'percent',
  value: 20,
  code: 'WINTER20',
  startsAt: '2027-01-01',
  endsAt: '2027-01-31',
  active: true,
} as const;

/** For each callable: who may make the call, and a request that succeeds for them. */
export const CALLABLE_TABLE = [
  createRow('completeSignUp', USERS, () => ({
    displayName: 'Mia',
    role: 'customer',
    language: 'de',
  })),
  createRow('exportAccountData', USERS, () => ({})),
  createRow('previewAccountDeletion', USERS, () => ({})),
  // The owner's open payout blocks their deletion.
  createRow('deleteAccount', ['otherCustomer', 'admin', ...OPERATORS], () => ({ confirmed: true })),

  createRow('searchPlaces', USERS, () => ({
    query: 'Leipzig',
    citiesOnly: false,
    near: { lat: 51.3, lng: 12.4 },
  })),
  createRow('findCityAt', USERS, () => ({ lat: 51.3, lng: 12.4 })),

  createRow('quoteCheckout', CUSTOMERS, () => ({ cafeId, promoCode: 'MORGEN10' })),
  createRow('placeOrder', CUSTOMERS, () => buildOrderRequest()),
  createRow('createPayPalOrder', ['owner'], ({ unpaidOrder }) => ({
    orderId: unpaidOrder.id,
    platform: 'web',
  })),
  createRow('capturePayPalOrder', ['owner'], ({ approvedOrder }) => ({
    orderId: approvedOrder.id,
  })),
  createRow('acceptPickupSlot', ['owner'], ({ unpaidOrder }) => ({
    orderId: unpaidOrder.id,
    pickupAt: toInstant('08:30'),
  })),
  createRow('cancelOrder', ['owner'], ({ unpaidOrder }) => ({ orderId: unpaidOrder.id })),
  createRow('submitReview', ['owner'], ({ collectedOrder }) => ({
    orderId: collectedOrder.id,
    stars: 5,
    text: 'Good',
  })),

  createRow('advanceOrder', ['operator'], ({ paidOrder }) => ({
    orderId: paidOrder.id,
    status: 'preparing',
  })),
  createRow('collectOrder', ['operator'], ({ paidOrder }) => ({
    code: paidOrder.pickupCode ?? '',
    markReady: true,
  })),
  createRow('rejectOrder', ['operator'], ({ paidOrder }) => ({
    orderId: paidOrder.id,
    reason: 'sold_out',
    message: '',
  })),
  createRow('setAcceptingOrders', OPERATORS, () => ({ acceptingOrders: true })),
  createRow('setBusy', OPERATORS, () => ({ minutes: 15 })),

  createRow('geocodeCafeAddress', OPERATORS, () => ADDRESS),
  createRow('saveCafeProfile', OPERATORS, () => ({
    ...ADDRESS,
    name: 'Kaffeekante',
    street: 'Markt 1',
    pin: { lat: 51.34, lng: 12.375 },
    prepMinutes: 10,
    slotCapacity: 5,
    invitationCode: '',
    confirmed: true,
  })),
  createRow('saveCafeHours', OPERATORS, () => ({
    openingHours: buildDailyHours('07:00', '18:00', [5]),
    hoursExceptions: [{ date: '2027-02-01', windows: [{ opens: '09:00', closes: '12:00' }] }],
    holidayPolicy: 'closed',
    confirmed: true,
  })),
  createRow('savePromotion', ['operator'], () => ({ ...CAFE_PROMOTION, ...PROMOTION_TERMS })),
  createRow('savePromotion', ['admin'], () => ({
    ...PROMOTION_TERMS,
    scope: 'app',
    promotionId: 'promotion-2',
    maxUsesPerCustomer: 1,
    budgetCents: 10_000,
  })),
  createRow('setPromotionActive', ['operator'], () => ({ ...CAFE_PROMOTION, active: false })),
  createRow('deletePromotion', ['operator'], () => CAFE_PROMOTION),

  createRow('submitReferral', CUSTOMERS, () => ({
    cafeName: 'Sonnenkorn',
    city: 'Leipzig',
    cityId: null,
    note: 'Ask for the owner',
    expectedRewardCents: 1000,
  })),
  createRow('requestPayout', CUSTOMERS, () => ({
    requestId: 'request-2',
    amountCents: 1000,
    receiverEmail: 'mia@example.org',
  })),
  createRow('cancelPayout', ['owner'], ({ payoutId }) => ({ payoutId })),

  createRow('decidePayout', ['admin'], ({ payoutId }) => ({ payoutId, status: 'rejected' })),
  createRow('setLeadStatus', ['admin'], ({ leadId }) => ({
    leadId,
    status: 'joined',
    cafeId: null,
  })),
  createRow('findLeadMatches', ['admin'], ({ leadId }) => ({ leadId, cafeName: 'Linden' })),
  createRow('setReferralReward', ['admin'], () => ({ rewardCents: 1500 })),
  createRow('refundOrder', ['admin'], ({ collectedOrder }) => ({
    orderId: collectedOrder.id,
    message: '',
  })),
  createRow('retryRefund', ['admin'], ({ paidOrder }) => ({ orderId: paidOrder.id })),
  createRow('setCafeSuspended', ['admin'], () => ({ cafeId: 'cafe-2', suspended: true })),
  createRow('settleStatement', ['admin'], () => ({
    cafeId,
    month: '2026-12',
    expectedPayoutCents: 0,
  })),
];
