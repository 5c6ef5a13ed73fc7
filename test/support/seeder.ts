import { writeDocuments } from '@/dev/demo/writeDocuments';
import type { ServerContext } from '@/functions/src/core/context';
import { syncCafeTiles } from '@/functions/src/tiles/syncCafeTiles';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Cafe } from '@/types/cafe';
import type { MenuItem } from '@/types/menu';
import type { User } from '@/types/user';

import { buildCafe, buildMenuItem, buildUser } from './builders';

const TEST_PASSWORD = 'correct horse';

export type TestUser = User & { isAdmin: boolean; password: string };

/** Creates accounts and cafés. The first of each kind has the id that the builders default to. */
export function createSeeder({ db, auth }: Pick<ServerContext, 'db' | 'auth'>) {
  const idCounters = new Map<string, number>();

  function generateId(kind: string): string {
    idCounters.set(kind, (idCounters.get(kind) ?? 0) + 1);
    return `${kind}-${idCounters.get(kind)}`;
  }

  /** Stores each document under its `id`. */
  function seed(collectionPath: string, documents: { id: string }[]): Promise<void> {
    return writeDocuments(
      db,
      documents.map((document) => [`${collectionPath}/${document.id}`, document]),
    );
  }

  async function createUser(kind: string, overrides: Partial<User> = {}): Promise<TestUser> {
    const id = overrides.id ?? generateId(kind);
    const user = buildUser({ email: `${id}@example.org`, ...overrides, id });
    const isAdmin = kind === 'admin';
    await auth.createUser({ uid: id, email: user.email, password: TEST_PASSWORD });
    if (isAdmin) await auth.setCustomUserClaims(id, { admin: true });
    await seed(collectionPaths.users, [user]);
    return { ...user, isAdmin, password: TEST_PASSWORD };
  }

  const createOperator = (overrides: Partial<User> = {}) =>
    createUser('operator', { role: 'operator', displayName: 'Jonas', ...overrides });

  async function createCafe(
    overrides: Partial<Cafe> = {},
    items: MenuItem[] = [buildMenuItem({ id: 'flat-white' }), buildMenuItem({ id: 'croissant' })],
  ) {
    const id = overrides.id ?? generateId('cafe');
    const operator = await createOperator({ id: overrides.ownerId ?? undefined, cafeId: id });
    const cafe = buildCafe({ ...overrides, id, ownerId: operator.id });
    const menu = items.map((item) => ({ ...item, cafeId: id }));
    await seed(collectionPaths.menuItems(id), menu);
    await seed(collectionPaths.cafes, [cafe]);
    await syncCafeTiles(db, id);
    return { cafe, operator, menu };
  }

  return {
    seed,
    createCustomer: (overrides?: Partial<User>) => createUser('customer', overrides),
    /** An operator without a café. */
    createOperator,
    createAdmin: (overrides?: Partial<User>) =>
      createUser('admin', { displayName: 'Alex', ...overrides }),
    createCafe,
    resetIds: () => idCounters.clear(),
  };
}
