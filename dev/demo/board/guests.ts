import type { Actor } from '@/functions/src/core/authorization';
import { collectionPaths } from '@/lib/collectionPaths';
import { normalizeText } from '@/lib/text';
import { buildUser } from '@/test/support/builders';
import type { Wallet } from '@/types/credit';
import type { User } from '@/types/user';

import type { DocumentEntry } from '../writeDocuments';

export const GUEST_NAMES = ['Lena', 'Ben', 'Emre', 'Sophie', 'Paul', 'Aylin', 'Noah', 'Johanna'];

/** Guests pay with credit, so that their orders can be refunded without a PayPal capture. */
const GUEST_WALLET: Wallet = { earnedCents: 10_000, availableCents: 10_000 };

export function createGuest(displayName: string): User {
  const id = `guest-${normalizeText(displayName)}`;
  return buildUser({ id, email: `${id}@example.org`, displayName, language: 'de' });
}

export function createGuestDocuments(): DocumentEntry[] {
  return GUEST_NAMES.map(createGuest).flatMap((guest): DocumentEntry[] => [
    [`${collectionPaths.users}/${guest.id}`, guest],
    [`${collectionPaths.wallets}/${guest.id}`, GUEST_WALLET],
  ]);
}

/** Returns the principal with which a handler can be called directly. */
export function createActor(user: Partial<User>): Actor {
  return { isAdmin: false, authenticatedAt: 0, ...buildUser(user) };
}
