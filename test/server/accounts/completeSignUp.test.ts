import { setUpTestServer } from '@/test/support/testServer';

const server = setUpTestServer();
const request = { displayName: 'Mia', role: 'customer', language: 'de' };

async function createAuthUser() {
  const { uid } = await server.auth.createUser({ email: 'mia@example.org' });
  return { id: uid };
}

test('creates the user document with the chosen role', async () => {
  const caller = await createAuthUser();
  await server.call(caller, 'completeSignUp', request);
  expect(await server.readDocument(`users/${caller.id}`)).toMatchObject({
    ...request,
    email: 'mia@example.org',
  });
});

test('a second call cannot change the role', async () => {
  const caller = await createAuthUser();
  await server.call(caller, 'completeSignUp', request);
  const { user } = await server.call(caller, 'completeSignUp', { ...request, role: 'operator' });
  expect(user.role).toBe('customer');
});

test('refuses the role "admin"', async () => {
  await expect(
    server.call(await createAuthUser(), 'completeSignUp', { ...request, role: 'admin' }),
  ).rejects.toMatchObject({ reason: 'invalid_request' });
});

test('ignores a cafeId in the request', async () => {
  const caller = await createAuthUser();
  const { user } = await server.call(caller, 'completeSignUp', { ...request, cafeId: 'cafe-1' });
  expect(user.cafeId).toBeNull();
});
