import { signInWithPassword } from '@/test/emulator/emulatorApi';
import { getStack } from '@/test/emulator/environment';
import { PROJECT_ID } from '@/test/emulator/stack';

import { expect, test } from '../support/fixtures';

test("a deleted user's ID token is refused by the functions and by Firestore", async ({
  server,
  request,
}) => {
  const customer = await server.createCustomer();
  const { idToken } = await signInWithPassword(customer.email, customer.password);
  const headers = { authorization: `Bearer ${idToken}` };
  const { functionsUrl, firestoreUrl } = getStack();
  const fetchStatuses = async () => {
    const responses = await Promise.all([
      request.post(`${functionsUrl}/exportAccountData`, { headers, data: { data: {} } }),
      request.get(`${firestoreUrl}/v1/projects/${PROJECT_ID}/databases/(default)/documents/cafes`, {
        headers,
      }),
    ]);
    return responses.map((response) => response.status());
  };

  expect(await fetchStatuses()).toEqual([200, 200]);
  await server.call(customer, 'deleteAccount', { confirmed: true });
  expect(await fetchStatuses()).toEqual([401, 403]);
});
