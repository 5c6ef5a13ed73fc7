import { type DocumentEntry, writeDocuments } from '@/dev/demo/writeDocuments';
import { createRange } from '@/lib/arrays';
import type { Cafe } from '@/types/cafe';

import { buildCafe, buildMenuItem, buildUser } from './builders';
import type { TestServer } from './testServer';

/** Seeds customers, and cafés with their operators and two items, in bulk and without Auth users. */
export async function seedMarketplace(
  { db }: TestServer,
  customerCount: number,
  cafeOverrides: Partial<Cafe>[],
) {
  const customers = createRange(customerCount).map((index) =>
    buildUser({ id: `customer-${index + 1}` }),
  );
  const cafes = cafeOverrides.map((overrides, index) =>
    buildCafe({ id: `cafe-${index + 1}`, ownerId: `operator-${index + 1}`, ...overrides }),
  );
  const operators = cafes.map(({ id, ownerId }) =>
    buildUser({ id: ownerId!, role: 'operator', cafeId: id }),
  );
  const menuItems = cafes.flatMap(({ id: cafeId }) =>
    ['flat-white', 'croissant'].map((id) => buildMenuItem({ id, cafeId })),
  );
  await writeDocuments(db, [
    ...[...customers, ...operators].map((user): DocumentEntry => [`users/${user.id}`, user]),
    ...cafes.map((cafe): DocumentEntry => [`cafes/${cafe.id}`, cafe]),
    ...menuItems.map((item): DocumentEntry => [`cafes/${item.cafeId}/menuItems/${item.id}`, item]),
  ]);
  return { customers, cafes };
}
