import { toInstant } from '@/test/support/orderFlow';

import { expect, test } from '../support/fixtures';
import { createCollectedOrder, createPaidOrder, createReadyOrder } from '../support/orders';
import { pressButton } from '../support/locators';
import { enterCode, getTickets, readStatus, TABLET } from './boardSteps';

test('acceptance 8: the short code collects the order, and the customer is notified and can rate', async ({
  server,
  openApp,
}) => {
  const { operator } = await server.createCafe();
  const customer = await server.createCustomer();
  const order = await createReadyOrder(server);
  const phone = await openApp(customer, `/order/${order.id}`);
  await expect.poll(() => server.readCollection('pushTokens')).toHaveLength(1);

  const board = await openApp(operator, '/board', TABLET);
  await pressButton(board, 'Hand over: Mia, 08:30');
  await enterCode(board, order.pickupCode);

  await expect(phone.getByText('Enjoy! How was Röstwerk? Rate your order.')).toBeVisible();
  await pressButton(board, 'Done');
  await expect(getTickets(board, 'Collected')).toContainText(['€6.40']);
  expect(await readStatus(server, order)).toBe('collected');

  await phone.getByRole('radio', { name: '5 stars' }).click();
  await pressButton(phone, 'Send review');
  await expect(phone.getByText('Thanks for your review')).toBeVisible();
});

test.describe('at the counter', () => {
  test.beforeEach(({ server }) => server.createCustomer());

  test('a wrong code is refused, and the right one can be typed straight after', async ({
    server,
    openApp,
  }) => {
    const { operator } = await server.createCafe();
    const order = await createReadyOrder(server);
    const board = await openApp(operator, '/board');
    await pressButton(board, 'Scan or enter code');
    await enterCode(board, order.pickupCode === '0000' ? '0001' : '0000');
    await expect(board.getByRole('alert')).toContainText('No order of this café has this code.');
    await enterCode(board, order.pickupCode);
    await expect(board.getByText('Code matches. Hand it over!')).toBeVisible();
  });

  test('the code of an order that is not ready offers "Ready and hand over"', async ({
    server,
    openApp,
  }) => {
    const { operator } = await server.createCafe();
    const order = await createPaidOrder(server);
    const board = await openApp(operator, '/board');
    await pressButton(board, 'Scan or enter code');
    await enterCode(board, order.pickupCode);
    await pressButton(board, 'Ready and hand over');
    await expect.poll(() => readStatus(server, order)).toBe('collected');
  });

  test('a used code says when it was used', async ({ server, openApp, setTime }) => {
    const { operator } = await server.createCafe();
    await setTime(toInstant('08:06'));
    const order = await createCollectedOrder(server);
    const board = await openApp(operator, '/board');
    await pressButton(board, 'Scan or enter code');
    await enterCode(board, order.pickupCode);
    await expect(board.getByRole('alert')).toContainText('This order was collected at 08:06.');
  });

  test('the code of another order than the tapped one is pointed out', async ({
    server,
    openApp,
  }) => {
    const { operator } = await server.createCafe();
    await createReadyOrder(server, { pickupAt: toInstant('08:30') });
    const otherOrder = await createReadyOrder(server, { pickupAt: toInstant('08:45') });
    const board = await openApp(operator, '/board', TABLET);
    await pressButton(board, 'Hand over: Mia, 08:30');
    await enterCode(board, otherOrder.pickupCode);
    await expect(board.getByRole('alert')).toContainText('This is not the order you tapped');
  });
});
