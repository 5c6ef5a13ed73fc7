import { randomUUID as generateUuid } from 'node:crypto';

import { randomUUID } from 'expo-crypto';

import type { CheckoutQuote } from '@/lib/api/orders';
import { watchCafe, watchMenu } from '@/services/cafes';
import { createPayPalOrder, placeOrder, quoteCheckout } from '@/services/checkout';
import { fetchActiveOrders } from '@/services/orders';
import { watchWallet } from '@/services/wallet';
import { replaceCart } from '@/store/cartStore';
import { useConnectionStore } from '@/store/connectionStore';
import { clearPersistedStores } from '@/store/persistedStore';
import {
  buildCafe,
  buildMenuItem,
  buildOrder,
  buildOrderLines,
  DEFAULT_NOW,
} from '@/test/support/builders';
import type { MenuItem } from '@/types/menu';
import type { Order } from '@/types/order';

import { createLiveQuery } from '../support/createLiveQuery';

export const APPROVAL_URL = 'https://paypal.example/approve';

/** A Flat White and a Croissant; null deletes the Croissant. */
export function mockMenu(croissant: Partial<MenuItem> | null = {}) {
  const menu = [
    buildMenuItem(),
    ...(croissant ? [buildMenuItem({ id: 'croissant', ...croissant })] : []),
  ];
  jest.mocked(watchMenu).mockReturnValue(createLiveQuery(menu));
}

export function mockQuote(overrides: Partial<CheckoutQuote> = {}) {
  jest.mocked(quoteCheckout).mockResolvedValue({
    automaticPromotions: [],
    codePromotion: null,
    fullSlots: [],
    serverTime: DEFAULT_NOW + 60_000,
    ...overrides,
  });
}

/** An online device with nothing saved, and an open café. */
export async function setUpCafe() {
  await clearPersistedStores();
  useConnectionStore.setState({ hasNetwork: true });
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(buildCafe()));
  mockMenu();
  mockQuote();
}

/** The order of the latest `placeOrder` call. */
export function buildPlacedOrder(overrides: Partial<Order> = {}) {
  const pickupSecret = jest.mocked(placeOrder).mock.lastCall?.[0].pickupSecret;
  return buildOrder({ status: 'pending_payment', pickupSecret, ...overrides });
}

/** Adds a €6.40 cart and a server that accepts it. */
export async function setUpCheckout() {
  jest.clearAllMocks();
  await setUpCafe();
  replaceCart(buildCafe(), buildOrderLines());
  jest.mocked(randomUUID).mockImplementation(generateUuid);
  jest.mocked(watchWallet).mockReturnValue(createLiveQuery({ earnedCents: 0, availableCents: 0 }));
  jest.mocked(fetchActiveOrders).mockResolvedValue([]);
  jest.mocked(placeOrder).mockImplementation(async () => buildPlacedOrder());
  jest
    .mocked(createPayPalOrder)
    .mockImplementation(async () => buildPlacedOrder({ approvalUrl: APPROVAL_URL, revision: 2 }));
}
