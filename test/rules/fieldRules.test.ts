import { deleteField, doc, getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';

import { buildCafe, buildMenuItem, buildOrder, buildPromotion } from '@/test/support/builders';

import { isAllowed, setUpRules } from './support/setUpRules';

const { server, clients } = setUpRules();

describe('the own user document', () => {
  const updateUser = (changes: object) =>
    isAllowed(updateDoc(doc(clients.owner, 'users/customer-1'), changes));

  test.each([
    { displayName: 'Mia Sophie' },
    { language: 'de' },
    { favouriteCafeIds: ['cafe-1'] },
    { mapConsent: true },
  ])('accepts %j', async (changes) => {
    expect(await updateUser(changes)).toBe(true);
  });

  test.each([
    { role: 'operator' },
    { cafeId: 'cafe-1' },
    { isAdmin: true },
    { id: 'admin-1' },
    { email: 'other@example.org' },
    { createdAt: 0 },
    { displayName: '' },
    { displayName: 'x'.repeat(61) },
    { displayName: deleteField() },
    { language: 'fr' },
    { mapConsent: 'yes' },
    { favouriteCafeIds: 'cafe-1' },
  ])('refuses %j', async (changes) => {
    expect(await updateUser(changes)).toBe(false);
  });
});

test.each([
  { priceCents: -1 },
  { priceCents: 3.5 },
  { priceCents: 20_001 },
  { cafeId: 'cafe-2' },
  { id: 'croissant' },
  { name: '' },
  { category: 'wine' },
  { vatRate: 16 },
  { imageUrl: 'http://example.org/photo.jpg' },
  { avgRating: 5 },
])('a menu item with %j is refused', async (changes) => {
  const reference = doc(clients.operator, 'cafes/cafe-1/menuItems/flat-white');
  const item = { ...buildMenuItem({ id: 'flat-white' }), ...changes };
  expect(await isAllowed(setDoc(reference, item))).toBe(false);
});

test('a customer cannot mark their order as paid', async () => {
  await server.seed('orders', [buildOrder({ status: 'pending_payment' })]);
  const write = updateDoc(doc(clients.owner, 'orders/order-1'), { status: 'paid' });
  expect(await isAllowed(write)).toBe(false);
});

test("an operator cannot write their café's rating", async () => {
  await server.seed('cafes', [buildCafe()]);
  const write = updateDoc(doc(clients.operator, 'cafes/cafe-1'), { avgRating: 5 });
  expect(await isAllowed(write)).toBe(false);
});

test("a customer's null cafeId does not match an app-wide promotion", async () => {
  await server.seed('promotions', [buildPromotion({ cafeId: null })]);
  const read = getDocFromServer(doc(clients.owner, 'promotions/promotion-1'));
  expect(await isAllowed(read)).toBe(false);
});

test("a user cannot take over another user's push token", async () => {
  const token = { userId: 'customer-1', token: 'token-1', platform: 'ios' };
  await server.db.doc('pushTokens/token-1').set(token);
  const reference = doc(clients.otherCustomer, 'pushTokens/token-1');
  expect(await isAllowed(setDoc(reference, { ...token, userId: 'customer-2' }))).toBe(false);
});

test('an undeclared collection is closed even to an admin', async () => {
  expect(await isAllowed(setDoc(doc(clients.admin, 'other/record-1'), {}))).toBe(false);
});
