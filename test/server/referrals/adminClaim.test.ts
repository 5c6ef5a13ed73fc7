import { setAdminClaim } from '@/functions/src/referrals/adminClaim';
import { setUpTestServer } from '@/test/support/testServer';

const server = setUpTestServer();

async function readClaims(uid: string) {
  return (await server.auth.getUser(uid)).customClaims;
}

test('grants the claim to an address in any case and keeps other claims', async () => {
  const { id, email } = await server.createCustomer();
  await server.auth.setCustomUserClaims(id, { beta: true });
  await setAdminClaim(server.auth, ` ${email.toUpperCase()} `, true);
  expect(await readClaims(id)).toEqual({ beta: true, admin: true });
});

test('revokes the claim', async () => {
  const { id, email } = await server.createAdmin();
  await setAdminClaim(server.auth, email, false);
  expect(await readClaims(id)).toEqual({ admin: false });
});

test.each([
  ['nobody@example.org', 'No account found: email=nobody@example.org'],
  ['nobody', 'Malformed e-mail address: email=nobody'],
])('refuses %s', async (email, message) => {
  await expect(setAdminClaim(server.auth, email, true)).rejects.toThrow(message);
});
