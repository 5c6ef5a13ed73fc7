import { MINUTE_MS } from '@/lib/berlinTime';
import { buildPromotion } from '@/test/support/builders';
import { collectOutcomes, createOrderFlow, CUSTOMER, OPERATOR } from '@/test/support/orderFlow';
import { readAllDocuments } from '@/test/support/readAllDocuments';
import type { TestCaller } from '@/test/support/testProject';
import { setUpTestServer } from '@/test/support/testServer';

jest.mock('firebase-functions/logger');

const ADMIN = { id: 'admin-1', isAdmin: true };

const server = setUpTestServer();
const flow = createOrderFlow(server);

beforeEach(async () => {
  await server.createCustomer({ displayName: 'Philippa', email: 'pq@example.org' });
  await server.createAdmin({ displayName: 'Adalbert' });
  await server.createCafe();
});

function deleteAccount(caller: TestCaller) {
  return server.call(caller, 'deleteAccount', { confirmed: true });
}

async function runDeletionJob() {
  server.advanceTime(MINUTE_MS);
  await server.runJobs();
}

/** Returns the path of each document whose path or content matches. */
async function searchFirestore(pattern: RegExp) {
  const documents = await readAllDocuments(server.db);
  return documents.filter((entry) => pattern.test(JSON.stringify(entry))).map(([path]) => path);
}

async function earnReward(cafeName: string) {
  const request = { cafeName, city: 'Dresden', note: 'Say that Philippa sent you' };
  await server.call(CUSTOMER, 'submitReferral', request);
  const lead = (await server.readCollection('leads')).find((entry) => entry.cafeName === cafeName);
  await server.call(ADMIN, 'setLeadStatus', { leadId: lead.id, status: 'joined' });
}

async function requestPayout() {
  const request = { requestId: 'request-1', amountCents: 1000, receiverEmail: 'pq@example.org' };
  return (await server.call(CUSTOMER, 'requestPayout', request)).payout;
}

/** Stores the customer's id, name or address through every feature that can hold them. */
async function createCustomerActivity() {
  await server.call(ADMIN, 'savePromotion', {
    ...buildPromotion({ maxUsesPerCustomer: 2, budgetCents: 5000 }),
    scope: 'app',
    promotionId: 'promotion-1',
  });
  const note = 'For Philippa';
  const { id: orderId } = await flow.createCollectedOrder({
    note,
    promoCode: 'MORGEN10',
    expectedTotalCents: 576,
  });
  await server.call(CUSTOMER, 'submitReview', { orderId, stars: 4, text: 'Philippa likes it' });
  await flow.rejectOrder(await flow.createPaidOrder(), 'Sorry, Philippa');
  const refundedOrder = await flow.createCollectedOrder();
  await server.call(ADMIN, 'refundOrder', { orderId: refundedOrder.id, message: note });
  await earnReward('Lindenhof');
  await earnReward('Sonnenkorn');
  await server.call(ADMIN, 'decidePayout', {
    payoutId: (await requestPayout()).id,
    status: 'rejected',
  });
  await flow.createPaidOrder({ note, creditCents: 200 });
  await flow.startPayment({ note });
  await server.db.doc('pushTokens/token-1').set({ userId: CUSTOMER.id, token: 'token-1' });
}

describe('a customer', () => {
  const IDENTITY = /customer-1|philippa|pq@example\.org/i;

  test('leaves no id, name or e-mail address anywhere in Firestore', async () => {
    await createCustomerActivity();
    expect((await searchFirestore(IDENTITY)).length).toBeGreaterThan(20);
    await deleteAccount(CUSTOMER);
    expect(await searchFirestore(IDENTITY)).toEqual(['accountDeletions/customer-1']);
    await runDeletionJob();
    expect(await searchFirestore(IDENTITY)).toEqual([]);
  });

  test("does not change the café's statistics, statement or rating", async () => {
    const { id: orderId } = await flow.createCollectedOrder();
    await server.call(CUSTOMER, 'submitReview', { orderId, stars: 4, text: 'Good' });
    const readFigures = () =>
      Promise.all([
        server.readDocument('cafes/cafe-1'),
        server.readCollection('cafes/cafe-1/dailyTotals'),
        server.readCollection('cafes/cafe-1/settlements'),
      ]);
    const figures = await readFigures();
    await deleteAccount(CUSTOMER);
    expect(figures[0].avgRating).toBe(4);
    expect(await readFigures()).toEqual(figures);
  });

  test('sees open orders and unspent credit first', async () => {
    await flow.createCollectedOrder();
    const { id } = await flow.createPaidOrder();
    await earnReward('Lindenhof');
    expect(await server.call(CUSTOMER, 'previewAccountDeletion')).toMatchObject({
      openOrders: [{ id, cafeName: 'Röstwerk', totalCents: 640 }],
      availableCents: 1000,
      hasOpenPayout: false,
    });
  });

  test('receives a refund that PayPal refuses until after the deletion', async () => {
    await flow.createPaidOrder();
    server.paypal.injectFault({ operation: 'refundCapture', kind: 'insufficient_funds' });
    await deleteAccount(CUSTOMER);
    expect(flow.getPayPalBalanceCents()).toBe(640);
    await flow.runJobsAt('12:00');
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test('waits for a payout that is under way', async () => {
    await earnReward('Lindenhof');
    const { id: payoutId } = await requestPayout();
    await expect(deleteAccount(CUSTOMER)).rejects.toMatchObject({
      reason: 'deletion_awaits_payout',
    });
    await server.call(CUSTOMER, 'cancelPayout', { payoutId });
    await expect(deleteAccount(CUSTOMER)).resolves.toBeNull();
  });

  test('a payout request and a deletion at the same time do not both succeed', async () => {
    await earnReward('Lindenhof');
    const outcomes = await collectOutcomes([deleteAccount(CUSTOMER), requestPayout()]);
    expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
  });

  test('needs a password entry in the last five minutes', async () => {
    const authenticatedAt = server.context.now() - 6 * MINUTE_MS;
    await expect(deleteAccount({ ...CUSTOMER, authenticatedAt })).rejects.toMatchObject({
      reason: 'password_missing',
    });
  });

  test('the job completes a deletion that failed halfway', async () => {
    await flow.createCollectedOrder();
    jest.spyOn(server.db, 'bulkWriter').mockImplementationOnce(() => {
      throw new Error('Simulated crash');
    });
    await deleteAccount(CUSTOMER);
    expect(await searchFirestore(/philippa/i)).not.toEqual([]);
    await runDeletionJob();
    expect(await searchFirestore(IDENTITY)).toEqual([]);
  });

  test('the job removes what a request in flight wrote after the deletion', async () => {
    await deleteAccount(CUSTOMER);
    await server.db.doc('users/customer-1/rateLimits/promoCode_1').set({ missCount: 1 });
    await runDeletionJob();
    expect(await searchFirestore(IDENTITY)).toEqual([]);
  });

  test('the job deletes the Auth user if the app did not', async () => {
    await deleteAccount(CUSTOMER);
    await runDeletionJob();
    await expect(server.auth.getUser(CUSTOMER.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('the old token cannot sign up again after the job', async () => {
    await deleteAccount(CUSTOMER);
    await server.auth.deleteUser(CUSTOMER.id);
    await runDeletionJob();
    const request = { displayName: 'Mia', role: 'operator', language: 'de' };
    await expect(server.call(CUSTOMER, 'completeSignUp', request)).rejects.toMatchObject({
      reason: 'unauthenticated',
    });
  });
});

describe('an operator', () => {
  test('leaves no id, name, e-mail address or promo code in Firestore', async () => {
    const promotion = { ...buildPromotion(), scope: 'cafe', promotionId: 'promotion-1' };
    await server.call(OPERATOR, 'savePromotion', promotion);
    await flow.createCollectedOrder();
    await deleteAccount(OPERATOR);
    await runDeletionJob();
    expect(await searchFirestore(/operator-1|jonas|MORGEN10/i)).toEqual([]);
  });

  test('sees only paid orders in the preview', async () => {
    await flow.placeOrder();
    const { id } = await flow.createPaidOrder();
    const { openOrders } = await server.call(OPERATOR, 'previewAccountDeletion');
    expect(openOrders).toMatchObject([{ id }]);
  });

  test('refunds open orders', async () => {
    const order = await flow.createReadyOrder();
    await deleteAccount(OPERATOR);
    expect((await flow.readOrder(order)).status).toBe('refunded');
    expect(flow.getPayPalBalanceCents()).toBe(0);
  });

  test('takes the café off the map', async () => {
    const readTiles = async () => JSON.stringify(await server.readCollection('tiles'));
    expect(await readTiles()).toContain('cafe-1');
    await deleteAccount(OPERATOR);
    expect(await readTiles()).not.toContain('cafe-1');
  });

  test('leaves a café that refuses orders', async () => {
    await deleteAccount(OPERATOR);
    await expect(flow.placeOrder()).rejects.toMatchObject({ reason: 'cafe_not_accepting' });
  });

  test("leaves customers' past orders unchanged", async () => {
    const order = await flow.createCollectedOrder();
    await deleteAccount(OPERATOR);
    expect(await flow.readOrder(order)).toEqual(order);
  });
});

test('an admin leaves an audit trail without their id or name', async () => {
  await earnReward('Lindenhof');
  await deleteAccount(ADMIN);
  await runDeletionJob();
  expect(await server.readCollection('auditEntries')).toMatchObject([{ action: 'lead_joined' }]);
  expect(await searchFirestore(/admin-1|adalbert/i)).toEqual([]);
});
