import { writeDocuments } from '@/dev/demo/writeDocuments';
import { buildCafe, buildMenuItem, buildUser } from '@/test/support/builders';
import { createOrderFlow, CUSTOMER, OPERATOR } from '@/test/support/orderFlow';
import { setUpTestServer } from '@/test/support/testServer';
import type { Cafe } from '@/types/cafe';

export const ADMIN = { id: 'admin-1', isAdmin: true };
export const OTHER_OPERATOR = { id: 'operator-2' };
export const OTHER_CUSTOMERS = [2, 3, 4, 5, 6].map((number) => ({ id: `customer-${number}` }));

const USERS = [
  ...[CUSTOMER, ADMIN, ...OTHER_CUSTOMERS].map(({ id }) => buildUser({ id })),
  buildUser({ ...OPERATOR, role: 'operator', cafeId: 'cafe-1' }),
  buildUser({ ...OTHER_OPERATOR, role: 'operator', cafeId: 'cafe-2' }),
];

/** Before each test, seeds the users above and two cafés that are open from 07:00 to 18:00. */
export function setUpOrderTests() {
  const server = setUpTestServer();
  beforeEach(() =>
    writeDocuments(server.db, [
      ...USERS.map((user): [string, object] => [`users/${user.id}`, user]),
      ['cafes/cafe-1', buildCafe()],
      ['cafes/cafe-1/menuItems/flat-white', buildMenuItem({ id: 'flat-white' })],
      ['cafes/cafe-1/menuItems/croissant', buildMenuItem({ id: 'croissant' })],
      ['cafes/cafe-1/menuItems/cheese-roll', buildMenuItem({ id: 'cheese-roll' })],
      ['cafes/cafe-2', buildCafe({ id: 'cafe-2', ownerId: OTHER_OPERATOR.id })],
      ['cafes/cafe-2/menuItems/pretzel', buildMenuItem({ id: 'pretzel', cafeId: 'cafe-2' })],
    ]),
  );
  return {
    server,
    flow: createOrderFlow(server),
    updateCafe: (changes: Partial<Cafe>) => server.db.doc('cafes/cafe-1').update(changes),
  };
}

export async function expectRefusal(call: Promise<unknown>, reason: string, params = {}) {
  await expect(call).rejects.toMatchObject({ reason, params });
}
