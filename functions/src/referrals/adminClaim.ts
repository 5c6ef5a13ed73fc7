import type { Auth } from 'firebase-admin/auth';

import { emailSchema } from '@/lib/api/fields';

/** Grants or revokes the admin claim and keeps all other claims. Returns the account's uid. */
export async function setAdminClaim(auth: Auth, email: string, isAdmin: boolean): Promise<string> {
  const normalizedEmail = emailSchema.safeParse(email).data;
  if (!normalizedEmail) throw new Error(`Malformed e-mail address: email=${email}`);
  const {
    users: [user],
  } = await auth.getUsers([{ email: normalizedEmail }]);
  if (!user) throw new Error(`No account found: email=${normalizedEmail}`);

  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, admin: isAdmin });
  return user.uid;
}
