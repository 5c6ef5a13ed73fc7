import { buildOrder } from '@/test/support/builders';
import { createOrderFlow, CUSTOMER, OPERATOR } from '@/test/support/orderFlow';
import { setUpTestServer } from '@/test/support/testServer';

const server = setUpTestServer();
const flow = createOrderFlow(server);

beforeEach(async () => {
  await server.createCustomer({ displayName: 'Philippa' });
  await server.createCafe();
});

test("holds a customer's profile, orders, reviews and referrals", async () => {
  const { id: orderId } = await flow.createCollectedOrder({ note: 'Extra hot' });
  await server.call(CUSTOMER, 'submitReview', { orderId, stars: 4, text: 'Good' });
  await server.call(CUSTOMER, 'submitReferral', { cafeName: 'Lindenhof', city: 'Dresden' });
  expect(await server.call(CUSTOMER, 'exportAccountData')).toMatchObject({
    user: { displayName: 'Philippa' },
    records: {
      orders: [{ id: orderId, note: 'Extra hot', totalCents: 640 }],
      reviews: [{ stars: 4, text: 'Good' }],
      referrals: [{ cafeName: 'Lindenhof' }],
    },
  });
});

test("leaves out other customers' orders", async () => {
  await server.seed('orders', [buildOrder({ customerId: 'customer-2' })]);
  expect((await server.call(CUSTOMER, 'exportAccountData')).records.orders).toEqual([]);
});

test('leaves out the codes that collect an order', async () => {
  await flow.createPaidOrder();
  const [order] = (await server.call(CUSTOMER, 'exportAccountData')).records.orders;
  expect(order).not.toHaveProperty('pickupCode');
  expect(order).not.toHaveProperty('pickupSecret');
});

test("holds an operator's café and menu, and nothing that names a customer", async () => {
  await flow.createCollectedOrder();
  const { records } = await server.call(OPERATOR, 'exportAccountData');
  expect(records.cafes).toMatchObject([{ name: 'Röstwerk' }]);
  expect(records.menuItems).toHaveLength(2);
  expect(JSON.stringify(records)).not.toMatch(/Philippa|customer-1/);
});
