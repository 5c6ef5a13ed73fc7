import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { RequestError } from '@/lib/api/requestError';
import { MINUTE_MS } from '@/lib/berlinTime';
import { CheckoutScreen } from '@/screens/customer/CheckoutScreen';
import { watchCafe } from '@/services/cafes';
import {
  capturePayPalOrder,
  createPayPalOrder,
  placeOrder,
  quoteCheckout,
} from '@/services/checkout';
import { fetchActiveOrders } from '@/services/orders';
import { setCartPromoCode, useCartStore } from '@/store/cartStore';
import { syncClock } from '@/store/clockStore';
import { useConnectionStore } from '@/store/connectionStore';
import { buildCafe, buildOrderLines, DEFAULT_NOW } from '@/test/support/builders';
import type { Order } from '@/types/order';
import type { AppliedPromotion } from '@/types/promotion';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';
import {
  APPROVAL_URL,
  buildPlacedOrder,
  mockMenu,
  mockQuote,
  setUpCheckout,
} from './orderingMocks';

jest.mock('@/services/cafes');
jest.mock('@/services/checkout');
jest.mock('@/services/orders');
jest.mock('@/services/wallet');
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })),
}));

const codePromotion: AppliedPromotion = {
  id: 'code',
  code: 'MORGEN10',
  kind: 'percent',
  value: 10,
  fundedBy: 'cafe',
};

function getOrderButton() {
  return screen.getByLabelText('Order with obligation to pay');
}

async function waitUntilOrderable() {
  await waitFor(() => expect(getOrderButton()).toBeEnabled());
}

async function pressOrderButton() {
  await waitUntilOrderable();
  await userEvent.press(getOrderButton());
}

function getRequestIds() {
  return jest.mocked(placeOrder).mock.calls.map(([request]) => request.requestId);
}

beforeEach(async () => {
  await setUpCheckout();
  jest.mocked(capturePayPalOrder).mockImplementation(async () => buildPlacedOrder());
});

afterEach(() => jest.useRealTimers());

describe('pickup time', () => {
  test('the earliest free slot is preselected after a full one', async () => {
    mockQuote({ fullSlots: [DEFAULT_NOW + 15 * MINUTE_MS] });
    await renderScreen(CheckoutScreen);
    expect(await screen.findByRole('radio', { name: '08:15, Full' })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '08:20, Earliest' })).toBeChecked();
  });

  test("the server's clock decides, not the device's", async () => {
    mockQuote({ serverTime: Date.parse('2027-01-08T17:46:30+01:00') });
    await renderScreen(CheckoutScreen);
    expect(await screen.findByText('Closed today.')).toBeVisible();
  });

  test('a chosen slot that passes is replaced with a notice', async () => {
    await renderScreen(CheckoutScreen);
    await waitUntilOrderable();
    await userEvent.press(screen.getByRole('radio', { name: /^08:20/ }));
    await act(async () => syncClock(DEFAULT_NOW + 12 * MINUTE_MS));
    expect(
      screen.getByText('08:20 is no longer available. Your pickup is now 08:25.'),
    ).toBeVisible();
  });
});

describe('menu changes', () => {
  test('a new price is named and ordered', async () => {
    mockMenu({ priceCents: 240 });
    await renderScreen(CheckoutScreen);
    expect(await screen.findByText('Croissant now costs €2.40 instead of €2.10.')).toBeVisible();
    await pressOrderButton();
    expect(placeOrder).toHaveBeenCalledWith(expect.objectContaining({ expectedTotalCents: 670 }));
  });

  test.each([
    ['Croissant is sold out.', () => mockMenu({ available: false })],
    ['Croissant is no longer on the menu.', () => mockMenu(null)],
    [
      'This café is not accepting orders right now.',
      () =>
        jest
          .mocked(watchCafe)
          .mockReturnValue(createLiveQuery(buildCafe({ acceptingOrders: false }))),
    ],
    [
      'Ordering needs a connection. Your cart is saved.',
      () => useConnectionStore.setState({ hasNetwork: false }),
    ],
  ])('"%s" blocks the order', async (message, arrange) => {
    arrange();
    await renderScreen(CheckoutScreen);
    expect(await screen.findByText(message)).toBeVisible();
    expect(getOrderButton()).toBeDisabled();
  });
});

describe('promo code', () => {
  test('a code that is worse than the offer gets a hint', async () => {
    setCartPromoCode('MORGEN10');
    mockQuote({
      codePromotion,
      automaticPromotions: [{ ...codePromotion, code: null, value: 20 }],
    });
    await renderScreen(CheckoutScreen);
    expect(
      await screen.findByText('The current offer saves €0.64 more than this code.'),
    ).toBeVisible();
  });

  test('a refused code shows its reason and stays in the field', async () => {
    await renderScreen(CheckoutScreen);
    const field = await screen.findByLabelText('Promo code');
    jest.mocked(quoteCheckout).mockRejectedValueOnce(new RequestError('promo_code_unknown'));
    await userEvent.type(field, 'NO', { submitEditing: true });
    expect(await screen.findByText('This code is not valid at this café.')).toBeVisible();
    expect(field).toHaveDisplayValue('NO');
  });

  test('a saved code that has expired is named and left out of the order', async () => {
    setCartPromoCode('MORGEN10');
    jest.mocked(quoteCheckout).mockRejectedValueOnce(new RequestError('promo_code_expired'));
    await renderScreen(CheckoutScreen);
    expect(await screen.findByText('This code is not valid today.')).toBeVisible();
    await pressOrderButton();
    expect(placeOrder).toHaveBeenCalledWith(expect.objectContaining({ promoCode: null }));
  });

  test('the order button applies a typed code instead of ordering without it', async () => {
    await renderScreen(CheckoutScreen);
    await userEvent.paste(await screen.findByLabelText('Promo code'), 'morgen10');
    mockQuote({ codePromotion });
    await pressOrderButton();
    expect(await screen.findByText('You save €0.64')).toBeVisible();
    expect(placeOrder).not.toHaveBeenCalled();
  });
});

describe('payment', () => {
  test('the request id is on the device before the first call', async () => {
    let storedRequest: string | null = null;
    jest.mocked(placeOrder).mockImplementationOnce(async () => {
      storedRequest = await AsyncStorage.getItem('vorbohne.orderRequest');
      return buildPlacedOrder();
    });
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    await waitFor(() => expect(storedRequest).toContain(getRequestIds()[0]));
  });

  test("PayPal's page returns to the app's scheme", async () => {
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    await waitFor(() =>
      expect(openAuthSessionAsync).toHaveBeenCalledWith(APPROVAL_URL, 'vorbohne://payment-return'),
    );
  });

  test('a closed page keeps the cart and offers to continue', async () => {
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    await waitFor(() => expect(capturePayPalOrder).toHaveBeenCalled());
    expect(
      await screen.findByRole('button', { name: 'Continue to PayPal', disabled: false }),
    ).toBeVisible();
    expect(useCartStore.getState().lines).toEqual(buildOrderLines());
  });

  test('a slow call says that nothing is charged twice', async () => {
    jest.mocked(placeOrder).mockReturnValueOnce(new Promise(() => {}));
    await renderScreen(CheckoutScreen);
    await waitUntilOrderable();
    jest.useFakeTimers();
    await userEvent.press(getOrderButton());
    await screen.findByText('Placing your order…');
    await act(() => jest.advanceTimersByTimeAsync(4000));
    expect(screen.getByText(/You will not be charged twice/)).toBeVisible();
  });

  test('a retry after a timeout repeats the request id', async () => {
    jest.mocked(placeOrder).mockRejectedValueOnce(new RequestError('unreachable'));
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    await pressOrderButton();
    const [firstId] = getRequestIds();
    await waitFor(() => expect(getRequestIds()).toEqual([firstId, firstId]));
  });

  test('no retry is offered until the order has been read again', async () => {
    let resolveRead: (orders: Order[]) => void = () => {};
    jest.mocked(placeOrder).mockRejectedValueOnce(new RequestError('unreachable'));
    jest
      .mocked(fetchActiveOrders)
      .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    await waitFor(() => expect(fetchActiveOrders).toHaveBeenCalled());
    expect(getOrderButton()).toBeBusy();

    await act(async () => resolveRead([]));
    await waitUntilOrderable();
  });

  test('an earlier order with other lines is shown instead of being sent to PayPal', async () => {
    jest
      .mocked(placeOrder)
      .mockImplementationOnce(async () => buildPlacedOrder({ lines: buildOrderLines().slice(1) }));
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    expect(await screen.findByText('This earlier order is still unpaid.')).toBeVisible();
    expect(createPayPalOrder).not.toHaveBeenCalled();
  });

  test('a repeated request whose order has expired is placed under a new id', async () => {
    jest
      .mocked(placeOrder)
      .mockRejectedValueOnce(new RequestError('unreachable'))
      .mockImplementationOnce(async () => buildPlacedOrder({ id: 'expired', status: 'cancelled' }));
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    await pressOrderButton();
    await waitFor(() => expect(createPayPalOrder).toHaveBeenCalledWith('order-1'));
    expect(new Set(getRequestIds()).size).toBe(2);
  });

  test.each([
    [new RequestError('item_sold_out', { itemName: 'Croissant' }), 'Croissant is sold out.'],
    [new RequestError('slot_full'), 'This pickup time is full. Choose another.'],
    [
      new RequestError('too_many_unpaid_orders'),
      'You have 3 unpaid orders. Pay or cancel one first.',
    ],
  ])('refusal %# is put in words and the cart stays', async (refusal, message) => {
    jest.mocked(placeOrder).mockRejectedValueOnce(refusal);
    await renderScreen(CheckoutScreen);
    await pressOrderButton();
    expect(await screen.findByText(message)).toBeVisible();
    expect(useCartStore.getState().lines).toEqual(buildOrderLines());
  });
});
