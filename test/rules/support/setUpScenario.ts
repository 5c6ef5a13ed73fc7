import { type DocumentEntry, writeDocuments } from '@/dev/demo/writeDocuments';
import { clearFirestore } from '@/test/emulator/emulatorApi';
import { buildPromotion } from '@/test/support/builders';
import { createOrderFlow } from '@/test/support/orderFlow';
import { readAllDocuments } from '@/test/support/readAllDocuments';
import { setUpTestServer, type TestServer } from '@/test/support/testServer';

import { CALLERS } from './principals';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function createScenario(server: TestServer) {
  const customers = [
    await server.createCustomer(),
    await server.createCustomer(),
    await server.createAdmin(),
  ];
  await server.createCafe();
  await server.createCafe({ name: 'Morgenmilch' });
  await server.seed('promotions', [buildPromotion()]);
  await server.seed(
    'wallets',
    customers.map(({ id }) => ({ id, earnedCents: 5000, availableCents: 5000 })),
  );
  const deletedUser = await server.createAdmin({ id: CALLERS.deletedUser.id });
  await server.call(deletedUser, 'deleteAccount', { confirmed: true });

  const flow = createOrderFlow(server);
  await server.call(CALLERS.owner, 'submitReferral', { cafeName: 'Lindenhof', city: 'Dresden' });
  const [lead] = await server.readCollection('leads');
  const { payout } = await server.call(CALLERS.owner, 'requestPayout', {
    requestId: 'request-1',
    amountCents: 1000,
    receiverEmail: 'mia@example.org',
  });
  return {
    approvedOrder: await flow.createApprovedOrder(),
    unpaidOrder: await flow.placeOrder(),
    paidOrder: await flow.createPaidOrder(),
    collectedOrder: await flow.createCollectedOrder(),
    leadId: lead.id,
    payoutId: payout.id,
  };
}

/** Creates records on which every callable can succeed, and restores them before each test. */
export function setUpScenario() {
  const server = setUpTestServer({ resetsBeforeEach: false });
  const scenario = {} as Scenario;
  let documents: DocumentEntry[];

  async function restoreScenario() {
    await clearFirestore(server.projectId);
    await writeDocuments(server.db, documents);
  }

  beforeAll(async () => {
    Object.assign(scenario, await createScenario(server));
    documents = await readAllDocuments(server.db);
  });
  beforeEach(restoreScenario);

  return { server, scenario, restoreScenario };
}
