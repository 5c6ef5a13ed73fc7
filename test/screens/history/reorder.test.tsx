import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { UsualOrderCard } from '@/components/reorder/UsualOrderCard';
import { useUsualOrder } from '@/hooks/history/useUsualOrder';
import { RequestError } from '@/lib/api/requestError';
import { DAY_MS, HOUR_MS } from '@/lib/berlinTime';
import { createOrderLine } from '@/lib/orderLines';
import { OrdersScreen } from '@/screens/customer/OrdersScreen';
import { fetchCafe } from '@/services/cafes';
import { replaceCart, setCartNote, useCartStore } from '@/store/cartStore';
import { buildCafe, buildMenuItem, buildOrderLines, DEFAULT_NOW } from '@/test/support/builders';
import { deleteOption } from '@/test/support/menuEdits';
import { buildCollectedOrder, buildOrderSeries } from '@/test/support/pastOrders';

import { renderScreen } from '../support/renderScreen';
import {
  CROISSANT,
  FLAT_WHITE,
  mockCafe,
  mockMenu,
  mockOrders,
  resetHistoryMocks,
} from './mockServices';

jest.mock('@/services/cafes');
jest.mock('@/services/history/monthlyTotals');
jest.mock('@/services/history/orderedItems');
jest.mock('@/services/history/pastOrders');
jest.mock('@/services/orders');

const COOKIE = buildMenuItem({ id: 'cookie' });
const COOKIE_LINES = [createOrderLine(COOKIE, [], 1)];

const Stack = createNativeStackNavigator();

function OrdersWithCheckout() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Orders" component={OrdersScreen} />
      <Stack.Screen name="Checkout">{() => <Text>Checkout</Text>}</Stack.Screen>
    </Stack.Navigator>
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function startReorder() {
  await renderScreen(OrdersWithCheckout);
  await pressButton('Reorder from Röstwerk');
}

const getCartLines = () => useCartStore.getState().lines;

beforeEach(resetHistoryMocks);

test('an unchanged order opens checkout at once', async () => {
  await startReorder();
  expect(await screen.findByText('Checkout')).toBeOnTheScreen();
  expect(getCartLines()).toEqual(buildOrderLines());
});

test('a cart with the same lines keeps its note', async () => {
  replaceCart(buildCafe(), buildOrderLines());
  setCartNote('Extra hot');
  await startReorder();
  await screen.findByText('Checkout');
  expect(useCartStore.getState().note).toBe('Extra hot');
});

describe('with one line sold out, one repriced and one option deleted', () => {
  beforeEach(async () => {
    mockOrders([buildCollectedOrder({ lines: [...buildOrderLines(), ...COOKIE_LINES] })]);
    mockMenu([
      deleteOption(FLAT_WHITE, 'oat'),
      { ...CROISSANT, priceCents: 240 },
      { ...COOKIE, available: false },
    ]);
    await startReorder();
  });

  test('each change is named', async () => {
    expect(await screen.findByText('Left out: sold out')).toBeOnTheScreen();
    expect(screen.getByText('Now €2.40 instead of €2.10')).toBeOnTheScreen();
    expect(screen.getByText('Left out: Oat milk not available')).toBeOnTheScreen();
  });

  test("confirming fills the cart with what is left, at today's price", async () => {
    await pressButton('Continue to checkout');
    expect(getCartLines()).toMatchObject([{ itemId: 'croissant', unitPriceCents: 240 }]);
  });
});

describe('with another cart', () => {
  beforeEach(() => replaceCart({ id: 'cafe-2', name: 'Zimtzeit' }, COOKIE_LINES));

  test('declining keeps it', async () => {
    await startReorder();
    await pressButton('Keep my cart');
    expect(getCartLines()).toEqual(COOKIE_LINES);
  });

  test('confirming replaces it', async () => {
    await startReorder();
    await pressButton('Start a new cart');
    expect(getCartLines()).toEqual(buildOrderLines());
  });

  test.each<[string, () => unknown, RegExp]>([
    ['every item is gone', () => mockMenu([]), /Your cart is unchanged/],
    ['the café is gone', () => mockCafe(buildCafe({ ownerId: null })), /not on Vorbohne any more/],
    [
      'the server is unreachable',
      () => jest.mocked(fetchCafe).mockRejectedValue(new RequestError('unreachable')),
      /connection/,
    ],
  ])('it stays and a message appears if %s', async (_description, arrange, expectedMessage) => {
    arrange();
    await startReorder();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getCartLines()).toEqual(COOKIE_LINES);
  });
});

describe('the usual order', () => {
  function UsualOrder() {
    const usualOrder = useUsualOrder();
    return usualOrder && <UsualOrderCard {...usualOrder} />;
  }

  beforeEach(() => mockOrders(buildOrderSeries(2, DAY_MS)));

  test('shows the earliest pickup time', async () => {
    await renderScreen(UsualOrder, { now: DEFAULT_NOW + 1000 });
    expect(await screen.findByText(/^Röstwerk · ready\s08:15$/)).toBeOnTheScreen();
  });

  test('a pending reorder survives a remount of its card', async () => {
    function RemountableUsualOrder() {
      const [key, setKey] = useState(0);
      return (
        <>
          <Text role="button" onPress={() => setKey(key + 1)}>
            Remount
          </Text>
          <UsualOrder key={key} />
        </>
      );
    }
    let resolveCafe = () => {};
    jest
      .mocked(fetchCafe)
      .mockReturnValue(new Promise((resolve) => (resolveCafe = () => resolve(buildCafe()))));
    mockMenu([FLAT_WHITE]);
    await renderScreen(RemountableUsualOrder);

    await pressButton('Order your usual');
    await pressButton('Remount');
    await act(async () => resolveCafe());

    expect(await screen.findByText('Changed since last time')).toBeOnTheScreen();
  });

  test('cannot be ordered after closing', async () => {
    await renderScreen(UsualOrder, { now: DEFAULT_NOW + 11 * HOUR_MS });
    await screen.findByText('Röstwerk · closed today');
    expect(screen.getByRole('button', { name: 'Order your usual' })).toBeDisabled();
  });
});
