import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { type Firestore, setLogLevel } from 'firebase/firestore';

import { buildUser } from '@/test/support/builders';
import { setUpTestServer } from '@/test/support/testServer';

import { CALLERS, type Principal, PRINCIPALS } from './principals';

const USER_DOCUMENTS = [
  buildUser({ id: CALLERS.owner.id }),
  buildUser({ id: CALLERS.otherCustomer.id }),
  buildUser({ id: CALLERS.admin.id }),
  buildUser({ id: CALLERS.operator.id, role: 'operator', cafeId: 'cafe-1' }),
  buildUser({ id: CALLERS.otherOperator.id, role: 'operator', cafeId: 'cafe-2' }),
];

/** Provides one Firestore client per principal. The emulator applies `firestore.rules` to them. */
export function setUpRules() {
  const server = setUpTestServer();
  const clients = {} as Record<Principal, Firestore>;
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId: server.projectId });
    for (const principal of PRINCIPALS) {
      const caller = CALLERS[principal];
      const context = caller
        ? environment.authenticatedContext(caller.id, caller.isAdmin ? { admin: true } : {})
        : environment.unauthenticatedContext();
      clients[principal] = context.firestore() as unknown as Firestore;
    }
  });
  beforeEach(() => server.seed('users', USER_DOCUMENTS));
  afterAll(() => environment.cleanup());

  return { server, clients };
}

export async function isAllowed(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
