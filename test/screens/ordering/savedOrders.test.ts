import { renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { syncActiveOrders } from '@/hooks/orders/syncActiveOrders';
import { usePaymentResume } from '@/hooks/payment/usePaymentResume';
import { RequestError } from '@/lib/api/requestError';
import { capturePayPalOrder } from '@/services/checkout';
import { fetchOrder } from '@/services/orders';
import { saveOrder, useActiveOrdersStore } from '@/store/activeOrdersStore';
import {
  addCartLine,
  removeCartLine,
  replaceCart,
  setCartNote,
  useCartStore,
} from '@/store/cartStore';
import { saveOrderRequest } from '@/store/orderRequestStore';
import { clearPersistedStores } from '@/store/persistedStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildCafe, buildOrder, buildOrderLines, buildUser } from '@/test/support/builders';
import type { OrderLine } from '@/types/order';

jest.mock('@/services/checkout');
jest.mock('@/services/orders');

const [, croissant] = buildOrderLines() as [OrderLine, OrderLine];
const getActiveOrders = () => useActiveOrdersStore.getState().orders;
const getCartLines = () => useCartStore.getState().lines;

beforeEach(async () => {
  await clearPersistedStores();
  useSessionStore.setState({ user: buildUser() });
  replaceCart(buildCafe(), buildOrderLines());
  await saveOrderRequest({ requestId: 'request-1', pickupSecret: buildOrder().pickupSecret });
});

describe('the cart', () => {
  test.each(['pending_payment', 'cancelled'] as const)('stays for a %s order', (status) => {
    saveOrder(buildOrder({ status }));
    expect(getCartLines()).toHaveLength(2);
  });

  test('clears when its order is paid', () => {
    saveOrder(buildOrder());
    expect(useCartStore.getState().cafe).toBeNull();
  });

  test('keeps an item that was added while paying', () => {
    addCartLine(croissant);
    saveOrder(buildOrder());
    expect(getCartLines()).toEqual([croissant]);
  });

  test('stays when an order from another device is paid', () => {
    saveOrder(buildOrder({ pickupSecret: 'other' }));
    expect(getCartLines()).toHaveLength(2);
  });

  test('returns with its note when the removal of its last line is undone', () => {
    replaceCart(buildCafe(), [croissant]);
    setCartNote('Warm, please');
    const undoRemoval = removeCartLine(croissant);
    undoRemoval();
    expect(useCartStore.getState()).toMatchObject({ lines: [croissant], note: 'Warm, please' });
  });
});

describe('active orders', () => {
  test('a late copy does not revive an ended order', () => {
    saveOrder(buildOrder({ status: 'cancelled', revision: 3 }));
    saveOrder(buildOrder({ status: 'pending_payment', revision: 2 }));
    expect(getActiveOrders()).toEqual([]);
  });

  test('a reply that arrives after sign-out is not saved', async () => {
    await clearPersistedStores();
    saveOrder(buildOrder());
    expect(getActiveOrders()).toEqual([]);
  });

  test('an order that ended while the app was closed is removed', async () => {
    saveOrder(buildOrder());
    jest.mocked(fetchOrder).mockResolvedValue(buildOrder({ status: 'collected', revision: 4 }));
    await syncActiveOrders([]);
    expect(getActiveOrders()).toEqual([]);
  });

  test('a pickup code stays while its order cannot be read', async () => {
    saveOrder(buildOrder());
    jest.mocked(fetchOrder).mockRejectedValue(new RequestError('unreachable'));
    await syncActiveOrders([]);
    expect(getActiveOrders()).toMatchObject([{ pickupCode: '0472' }]);
  });

  test('an unfinished payment resumes on return to the foreground', async () => {
    renderHook(usePaymentResume);
    saveOrder(buildOrder({ status: 'pending_payment', paypalOrderId: 'PAYPAL-1' }));
    jest.mocked(capturePayPalOrder).mockResolvedValue(buildOrder({ revision: 2 }));
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await waitFor(() => expect(getActiveOrders()).toMatchObject([{ status: 'paid' }]));
  });
});
