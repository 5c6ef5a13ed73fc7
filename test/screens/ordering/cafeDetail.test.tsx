import { screen, userEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { ToastHost } from '@/components/ui/Toast';
import { createOrderLine } from '@/lib/orderLines';
import { CafeDetailScreen } from '@/screens/customer/CafeDetailScreen';
import { watchCafe } from '@/services/cafes';
import { setFavourite } from '@/services/favourites';
import { watchAppOffers } from '@/services/tiles';
import { replaceCart, useCartStore } from '@/store/cartStore';
import { useConnectionStore } from '@/store/connectionStore';
import { buildCafe, buildMenuItem, buildOrderLines } from '@/test/support/builders';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';
import { mockMenu, setUpCafe } from './orderingMocks';

jest.mock('@/services/cafes');
jest.mock('@/services/checkout');
jest.mock('@/services/favourites');
jest.mock('@/services/reviews');
jest.mock('@/services/tiles');

const renderCafe = (cafeId = 'cafe-1') => renderScreen(CafeDetailScreen, { params: { cafeId } });

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

beforeEach(async () => {
  await setUpCafe();
  jest.mocked(watchAppOffers).mockReturnValue(createLiveQuery(null));
});

test('an item is added with its options and quantity', async () => {
  await renderCafe();
  await pressButton('Flat White, €3.90');
  await userEvent.press(await screen.findByRole('radio', { name: /^Oat milk/ }));
  await pressButton('More: Quantity');
  await pressButton('Add, €8.60');
  expect(screen.getByRole('button', { name: 'View cart · 2 items, €8.60' })).toBeVisible();
});

test('the stepper of a menu row repeats the options in the cart', async () => {
  replaceCart(buildCafe(), buildOrderLines());
  await renderCafe();
  await pressButton('More: Flat White');
  expect(useCartStore.getState().lines[0]).toMatchObject({
    optionIds: ['regular', 'oat'],
    quantity: 2,
  });
});

test.each([
  ['Keep my cart', 'cafe-2'],
  ['Start a new cart', 'cafe-1'],
])('"%s" leaves the cart with %s', async (answer, expectedCafeId) => {
  replaceCart({ id: 'cafe-2', name: 'Morgenmilch' }, buildOrderLines());
  await renderCafe();
  await pressButton('Croissant, €2.10');
  await pressButton('Add, €2.10');
  await pressButton(answer);
  expect(useCartStore.getState().cafe?.id).toBe(expectedCafeId);
});

test('the question about the cart opens no nested Modal, which would block iOS', async () => {
  replaceCart(buildCafe({ id: 'cafe-2' }), buildOrderLines());
  await renderCafe();
  await pressButton('Croissant, €2.10');
  await pressButton('Add, €2.10');
  await screen.findByText('Start a new cart?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a favourite is refused offline, where a restart would lose it', async () => {
  useConnectionStore.setState({ hasNetwork: false });
  await renderScreen(
    (props) => (
      <>
        <CafeDetailScreen {...props} />
        <ToastHost />
      </>
    ),
    { params: { cafeId: 'cafe-1' } },
  );
  await pressButton(/favourites/);
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(setFavourite).not.toHaveBeenCalled();
});

test('a 21st unit of one line is refused in words', async () => {
  replaceCart(buildCafe(), [createOrderLine(buildMenuItem({ id: 'croissant' }), [], 20)]);
  await renderCafe();
  await pressButton('Croissant, €2.10');
  await pressButton('Add, €2.10');
  expect(screen.getByText('Your cart can hold at most 20 of the same item.')).toBeVisible();
});

test('an item that is sold out today cannot be added', async () => {
  mockMenu({ soldOutOn: '2027-01-08' });
  await renderCafe();
  await pressButton('Croissant, €2.10, Sold out');
  expect(await screen.findByRole('button', { name: 'Add, €2.10' })).toBeDisabled();
});

test('undeclared allergens do not read as none', async () => {
  mockMenu({ allergens: null });
  await renderCafe();
  await pressButton('Croissant, €2.10');
  expect(await screen.findByText(/^Allergens not declared for Croissant/)).toBeVisible();
});

test('the hours sheet applies a date exception', async () => {
  const hoursExceptions = [{ date: '2027-01-09', windows: [{ opens: '10:00', closes: '12:30' }] }];
  jest.mocked(watchCafe).mockReturnValue(createLiveQuery(buildCafe({ hoursExceptions })));
  await renderCafe();
  await pressButton('07–18, Open today');
  expect(await screen.findByText('10:00–12:30')).toBeVisible();
});

test('a malformed link shows "Café not found"', async () => {
  await renderCafe('a/b');
  expect(screen.getByText('Café not found')).toBeVisible();
});
