import { collectionPaths } from '@/lib/collectionPaths';
import { buildPromotion } from '@/test/support/builders';
import { createOrderFlow, CUSTOMER, OPERATOR } from '@/test/support/orderFlow';
import type { TestCaller } from '@/test/support/testProject';
import { setUpTestServer } from '@/test/support/testServer';

const ADMIN = { id: 'admin-1', isAdmin: true };
const MAY_FIRST = Date.parse('2027-05-01T10:00:00+02:00');

const server = setUpTestServer();
const flow = createOrderFlow(server);

beforeEach(() => Promise.all([server.createCafe(), server.createCustomer(), server.createAdmin()]));

async function settleMonth(month: string, expectedPayoutCents: number, caller: TestCaller = ADMIN) {
  const request = { cafeId: 'cafe-1', month, expectedPayoutCents };
  return (await server.call(caller, 'settleStatement', request)).statement;
}

test('the payout counts collected and not-collected orders, and no rejected one', async () => {
  await flow.createCollectedOrder();
  await flow.createReadyOrder();
  await flow.rejectOrder(await flow.createPaidOrder());
  await flow.runJobsAt('24:05');
  server.setTime(MAY_FIRST);
  expect(await settleMonth('2027-01', 1280)).toMatchObject({ orderCount: 2, payoutCents: 1280 });
});

test.each([
  ['the café bears its own discount', 'cafe-1', 576],
  ['the platform bears an app-wide discount', null, 640],
])('%s', async (_, cafeId, payoutCents) => {
  const limits = cafeId ? {} : { maxUsesPerCustomer: 1, budgetCents: 10_000 };
  await server.seed(collectionPaths.promotions, [
    buildPromotion({ cafeId, code: null, ...limits }),
  ]);
  await flow.createCollectedOrder({ expectedTotalCents: 576 });
  server.setTime(MAY_FIRST);
  expect(await settleMonth('2027-01', payoutCents)).toMatchObject({ payoutCents });
});

describe('with one collected order of €6.40 in January', () => {
  let orderId: string;

  beforeEach(async () => {
    orderId = (await flow.createCollectedOrder()).id;
    server.setTime(MAY_FIRST);
  });

  const refundOrder = () => server.call(ADMIN, 'refundOrder', { orderId, message: '' });

  test('settling twice at once records one audit entry', async () => {
    await Promise.all([settleMonth('2027-01', 640), settleMonth('2027-01', 640)]);
    expect(await server.readCollection(collectionPaths.auditEntries)).toMatchObject([
      {
        recordPath: 'cafes/cafe-1',
        action: 'statement_settled',
        detail: '2027-01',
        adminName: 'Alex',
        createdAt: MAY_FIRST,
      },
    ]);
  });

  test('a payout that changed since the admin saw it is refused', async () => {
    await refundOrder();
    await expect(settleMonth('2027-01', 640)).rejects.toMatchObject({
      reason: 'statement_changed',
      params: { payoutCents: 0 },
    });
  });

  test('a refund after settling is deducted from the next statement', async () => {
    await settleMonth('2027-01', 640);
    await refundOrder();
    expect((await settleMonth('2027-02', -640)).corrections).toEqual([
      { month: '2027-01', cents: -640 },
    ]);
  });

  test('a correction is deducted only once', async () => {
    await settleMonth('2027-01', 640);
    await refundOrder();
    await settleMonth('2027-02', -640);
    expect((await settleMonth('2027-03', 0)).corrections).toEqual([]);
  });

  test('a correction survives when its month is skipped', async () => {
    await settleMonth('2027-01', 640);
    await refundOrder();
    await settleMonth('2027-03', 0);
    expect((await settleMonth('2027-04', -640)).payoutCents).toBe(-640);
  });

  test('a partial refund inside PayPal after settling is a correction too', async () => {
    await settleMonth('2027-01', 640);
    server.paypal.refundInDashboard(orderId, 210);
    await flow.deliverWebhooks();
    expect((await settleMonth('2027-02', -210)).payoutCents).toBe(-210);
  });
});

test('a month cannot be settled in its last Berlin minute', async () => {
  server.setTime(Date.parse('2027-01-31T23:59:00+01:00'));
  await expect(settleMonth('2027-01', 0)).rejects.toMatchObject({ reason: 'month_not_over' });
});

test.each([OPERATOR, CUSTOMER])('$id cannot settle a statement', async (caller) => {
  await expect(settleMonth('2026-12', 0, caller)).rejects.toMatchObject({ reason: 'forbidden' });
});

test('an unknown café is refused', async () => {
  const request = { cafeId: 'missing', month: '2026-12', expectedPayoutCents: 0 };
  await expect(server.call(ADMIN, 'settleStatement', request)).rejects.toMatchObject({
    reason: 'cafe_not_found',
  });
});
