import type { Page } from '@playwright/test';

import { buildOrderRequest, CUSTOMER, toInstant } from '@/test/support/orderFlow';
import type { TestUser } from '@/test/support/seeder';

import { expect, test } from '../support/fixtures';
import { createCollectedOrder, createPaidOrder, createReadyOrder } from '../support/orders';
import { pressButton } from '../support/locators';
import { getRefundedCents, getTickets, readStatus, TABLET } from './boardSteps';

/** Longer than the chime's interval. */
const CHIME_WAIT_MS = 5000;

let operator: TestUser;
let customer: TestUser;

test.beforeEach(async ({ server }) => {
  operator = (await server.createCafe()).operator;
  customer = await server.createCustomer();
});

/** Advances the page's clock and returns whether it started playing a sound meanwhile. */
async function isRinging(page: Page) {
  const playback = await page.evaluateHandle(() => {
    const state = { started: Promise.resolve(false) };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      const result = play.call(this);
      state.started = result.then(() => true);
      return result;
    };
    return state;
  });
  await page.clock.fastForward(CHIME_WAIT_MS);
  return playback.evaluate((state) => state.started);
}

test('paid orders are listed by pickup time, and unpaid ones not at all', async ({
  server,
  openApp,
}) => {
  await createPaidOrder(server, { pickupAt: toInstant('09:00') });
  await createPaidOrder(server, { pickupAt: toInstant('08:30') });
  await server.call(CUSTOMER, 'placeOrder', buildOrderRequest({ pickupAt: toInstant('08:45') }));
  const board = await openApp(operator, '/board', TABLET);
  await expect(getTickets(board, 'Paid')).toHaveText([/^08:30/, /^09:00/]);
});

test('two new orders ring until both are seen', async ({ server, openApp }) => {
  await createPaidOrder(server, { pickupAt: toInstant('08:30') });
  await createPaidOrder(server, { pickupAt: toInstant('09:00') });
  const board = await openApp(operator, '/board', TABLET);

  await board.getByText('08:30', { exact: true }).click();
  await expect(board.getByText('1 new order')).toBeVisible();
  expect(await isRinging(board)).toBe(true);

  await pressButton(board, 'Seen');
  await expect(board.getByText('1 new order')).toBeHidden();
  expect(await isRinging(board)).toBe(false);
});

test('an order paid while the board is offline appears and rings on its return', async ({
  server,
  openApp,
}) => {
  const board = await openApp(operator, '/board', TABLET);
  await expect(board.getByText('No orders yet today')).toBeVisible();

  await board.context().setOffline(true);
  await expect(board.getByRole('alert')).toContainText('The board is offline');
  await createPaidOrder(server);
  await board.context().setOffline(false);

  await expect(getTickets(board, 'Paid')).toHaveCount(1);
  await expect(board.getByRole('alert')).toBeHidden();
  expect(await isRinging(board)).toBe(true);
});

test('two devices work one board', async ({ server, openApp }) => {
  await createPaidOrder(server);
  const tablet = await openApp(operator, '/board', TABLET);
  const phone = await openApp(operator, '/board');
  await expect(phone.getByText('1 new order')).toBeVisible();

  await pressButton(tablet, 'Start: Mia, 08:30');
  await expect(phone.getByText('1 new order')).toBeHidden();
  await phone.getByRole('tab', { name: 'Preparing · 1' }).click();
  await expect(getTickets(phone, 'Preparing')).toBeInViewport();
  await pressButton(phone, 'Ready: Mia, 08:30');

  await expect(getTickets(tablet, 'Ready')).toHaveCount(1);
});

test('"Ready" can be tapped while "Start" is still on its way', async ({ server, openApp }) => {
  const order = await createPaidOrder(server);
  const board = await openApp(operator, '/board', TABLET);
  await board.route(
    '**/advanceOrder',
    async (route) => {
      await getTickets(board, 'Ready').waitFor();
      await route.continue();
    },
    { times: 1 },
  );
  await pressButton(board, 'Start: Mia, 08:30');
  await pressButton(board, 'Ready: Mia, 08:30');
  await expect.poll(() => readStatus(server, order)).toBe('ready');
});

test('at midnight the collected column empties and active tickets stay', async ({
  server,
  openApp,
  setTime,
}) => {
  await createCollectedOrder(server);
  await createReadyOrder(server, { pickupAt: toInstant('17:55') });
  await setTime(toInstant('23:55'));
  const board = await openApp(operator, '/board', TABLET);
  await expect(getTickets(board, 'Collected')).toHaveCount(1);

  await board.clock.fastForward('06:00');

  await expect(getTickets(board, 'Collected')).toHaveCount(0);
  await expect(getTickets(board, 'Ready')).toHaveCount(1);
});

test('a rejection refunds the order and tells the customer why', async ({ server, openApp }) => {
  const order = await createPaidOrder(server);
  const board = await openApp(operator, '/board');
  await pressButton(board, 'Details: Mia, 08:30');
  await pressButton(board, 'Reject order');
  await board.getByRole('radio', { name: 'We are closing early' }).click();
  await board.getByLabel('Message to the customer').fill('The machine broke');
  await pressButton(board, 'Reject and refund');

  await expect.poll(() => getRefundedCents(order)).toBe(640);
  const phone = await openApp(customer, `/order/${order.id}`);
  await expect(phone.getByText('The café is closing early')).toBeVisible();
  await expect(phone.getByText('The machine broke')).toBeVisible();
});

test('switching off refunds the open orders that the confirmation names', async ({
  server,
  openApp,
}) => {
  const orders = [
    await createPaidOrder(server),
    await createReadyOrder(server),
    await createCollectedOrder(server),
  ];
  const board = await openApp(operator, '/board');
  await board.getByRole('switch', { name: 'Accepting orders' }).click();
  await expect(board.getByText('2 open orders worth €12.80 will be refunded.')).toBeVisible();
  await pressButton(board, 'Stop and refund');

  await expect.poll(() => Promise.all(orders.map(getRefundedCents))).toEqual([640, 640, 0]);
  await expect(board.getByRole('switch', { name: 'Accepting orders' })).not.toBeChecked();
});

test('"Busy" blocks the near pickup times', async ({ server, openApp }) => {
  const board = await openApp(operator, '/board');
  await pressButton(board, 'Busy?');
  await board.getByRole('button', { name: /^60 minutes/ }).click();
  await expect(board.getByRole('button', { name: /^Busy until 09:0/ })).toBeVisible();
  await expect(createPaidOrder(server, { pickupAt: toInstant('08:55') })).rejects.toMatchObject({
    reason: 'slot_invalid',
  });
});
