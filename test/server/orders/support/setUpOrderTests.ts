import { writeDocuments } from '@/dev/demo/writeDocuments';
import { buildMenuItem, buildUser } from '@/test/support/builders';
import { createOrderFlow } from '@/test/support/orderFlow';
import { seedMarketplace } from '@/test/support/seedMarketplace';
import { setUpTestServer } from '@/test/support/testServer';
import type { Cafe } from '@/types/cafe';

export const ADMIN = { id: 'admin-1', isAdmin: true };
export const OTHER_OPERATOR = { id: 'operator-2' };
export const OTHER_CUSTOMERS = [2, 3, 4, 5, 6].map((number) => ({ id: `customer-${number}` }));

/** Before each test, seeds the users above and two cafés that are open from 07:00 to 18:00. */
export function setUpOrderTests() {
  const server = setUpTestServer();
  beforeEach(async () => {
    await seedMarketplace(server, 1 + OTHER_CUSTOMERS.length, [{}, {}]);
    await writeDocuments(server.db, [
      [`users/${ADMIN.id}`, buildUser({ id: ADMIN.id })],
      ['cafes/cafe-1/menuItems/cheese-roll', buildMenuItem({ id: 'cheese-roll' })],
      ['cafes/cafe-2/menuItems/pretzel', buildMenuItem({ id: 'pretzel', cafeId: 'cafe-2' })],
    ]);
  });
  return {
    server,
    flow: createOrderFlow(server),
    updateCafe: (changes: Partial<Cafe>) => server.db.doc('cafes/cafe-1').update(changes),
  };
}

export async function expectRefusal(call: Promise<unknown>, reason: string, params = {}) {
  await expect(call).rejects.toMatchObject({ reason, params });
}
