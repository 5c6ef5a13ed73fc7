import { OPERATOR } from '@/test/support/orderFlow';

import { ADMIN, expectRefusal, OTHER_OPERATOR, setUpOrderTests } from './support/setUpOrderTests';

const { server, flow } = setUpOrderTests();

const setAcceptingOrders = (acceptingOrders: boolean, operator = OPERATOR) =>
  server.call(operator, 'setAcceptingOrders', { acceptingOrders });
const setSuspended = (suspended: boolean) =>
  server.call(ADMIN, 'setCafeSuspended', { cafeId: 'cafe-1', suspended });

afterEach(() => jest.restoreAllMocks());

describe('switching off "accepting orders"', () => {
  test('refunds the open orders and keeps the collected one', async () => {
    await flow.createPaidOrder();
    await flow.createReadyOrder();
    await flow.createCollectedOrder();
    expect(await setAcceptingOrders(false)).toMatchObject({
      cafe: { acceptingOrders: false },
      refundedCount: 2,
    });
    expect(flow.getPayPalBalanceCents()).toBe(640);
  });

  test('cancels an approved order before it is charged', async () => {
    const order = await flow.createApprovedOrder();
    await setAcceptingOrders(false);
    await flow.deliverWebhooks();
    expect((await flow.readOrder(order)).cancelReason).toBe('cafe_unavailable');
    expect(server.paypal.getOperations()).not.toContain('captureOrder');
  });

  test('refunds a capture that was in flight', async () => {
    const order = await flow.createApprovedOrder();
    flow.interceptPayPalCall('captureOrder', (send) => setAcceptingOrders(false).then(send));
    expect(await flow.captureOrder(order)).toMatchObject({
      status: 'cancelled',
      pickupCode: null,
      refund: { state: 'completed' },
    });
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test('is completed by the job after a crash', async () => {
    const order = await flow.createPaidOrder();
    const runTransaction = server.db.runTransaction.bind(server.db);
    jest
      .spyOn(server.db, 'runTransaction')
      .mockImplementationOnce(runTransaction)
      .mockRejectedValueOnce(new Error('Simulated crash'));
    await expect(setAcceptingOrders(false)).rejects.toThrow('1 of 1 orders failed');
    await server.runJobs();
    expect((await flow.readOrder(order)).refund).toMatchObject({
      reason: 'cafe_stopped',
      state: 'completed',
    });
  });

  test("does not affect another café's orders", async () => {
    const order = await flow.createPaidOrder();
    await setAcceptingOrders(false, OTHER_OPERATOR);
    expect(await flow.readOrder(order)).toEqual(order);
  });

  test('does not affect orders placed after switching on again', async () => {
    await setAcceptingOrders(false);
    await setAcceptingOrders(true);
    const order = await flow.createPaidOrder();
    await server.runJobs();
    expect(await flow.readOrder(order)).toEqual(order);
  });
});

describe('a suspension', () => {
  test('refunds the open orders', async () => {
    await flow.createPaidOrder();
    expect((await setSuspended(true)).refundedCount).toBe(1);
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test('cannot be lifted by the operator', async () => {
    await setSuspended(true);
    await setAcceptingOrders(true);
    await expectRefusal(flow.placeOrder(), 'cafe_not_accepting');
  });

  test('is audited once when requested twice', async () => {
    await setSuspended(true);
    await setSuspended(true);
    expect(await server.readCollection('auditEntries')).toMatchObject([
      { recordPath: 'cafes/cafe-1', action: 'cafe_suspended', adminId: ADMIN.id },
    ]);
  });
});
