import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { markRefunded } from '@/lib/orderStates';
import { OrderStatusScreen } from '@/screens/customer/OrderStatusScreen';
import { watchOrder } from '@/services/orders';
import { saveOrder } from '@/store/activeOrdersStore';
import { clearPersistedStores } from '@/store/persistedStore';
import { buildOrder, DEFAULT_NOW } from '@/test/support/builders';
import type { Order } from '@/types/order';

import { createLiveQuery } from '../support/createLiveQuery';
import { renderScreen } from '../support/renderScreen';

jest.mock('@/services/orders');

async function renderOrder(order: Order | null) {
  jest.mocked(watchOrder).mockReturnValue(createLiveQuery(order));
  await renderScreen(OrderStatusScreen, { params: { orderId: 'order-1' } });
}

beforeEach(clearPersistedStores);

test('the pickup code is read digit by digit', async () => {
  await renderOrder(buildOrder({ status: 'ready' }));
  expect(await screen.findByLabelText('Pickup code 0 4 7 2')).toBeVisible();
});

test('a stale listener does not hide the code of a paid order', async () => {
  await renderOrder(buildOrder({ status: 'pending_payment', revision: 2 }));
  await act(async () => saveOrder(buildOrder({ revision: 3 })));
  expect(await screen.findByLabelText('QR code for pickup')).toBeVisible();
});

test("directions open the platform's maps app at the café's address", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderOrder(buildOrder());
  await userEvent.press(await screen.findByRole('button', { name: 'Directions to Röstwerk' }));
  const prefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
  expect(openUrl).toHaveBeenCalledWith(
    `${prefix}Grimmaische%20Stra%C3%9Fe%2014%2C%2004109%20Leipzig`,
  );
});

test.each([
  ['Nothing was charged.', buildOrder({ status: 'cancelled' })],
  [
    /^PayPal is still processing €6\.40/,
    buildOrder({ status: 'cancelled', paymentState: 'capture_pending' }),
  ],
  [
    'Refund on its way',
    markRefunded(buildOrder(), { reason: 'too_busy', message: '' }, DEFAULT_NOW),
  ],
  ['€6.40 was refunded to your PayPal account.', buildOrder({ status: 'refunded' })],
  ['Not collected', buildOrder({ status: 'ready', isActive: false, notCollectedAt: DEFAULT_NOW })],
  ['Collected at 08:16', buildOrder({ status: 'collected' })],
])('an ended order says "%s" and shows no code', async (text, order) => {
  await renderOrder(order);
  expect(await screen.findByText(text)).toBeVisible();
  expect(screen.queryByLabelText(/^Pickup code/)).toBeNull();
});

test('a refunded order offers to find a café', async () => {
  await renderOrder(buildOrder({ status: 'refunded' }));
  expect(await screen.findByRole('button', { name: 'Find a café' })).toBeVisible();
});

test('an unknown order says so', async () => {
  await renderOrder(null);
  expect(await screen.findByText('Order not found')).toBeVisible();
});
