import { RequestError } from '@/lib/api/requestError';
import type { User } from '@/types/user';

import { getUsers } from './collections';
import type { ServerContext } from './context';

/** The verified claims of an ID token. */
export interface Caller {
  uid: string;
  isAdmin: boolean;
  /** When the password was last entered, in epoch milliseconds. */
  authenticatedAt: number;
}

export type Actor = User & Omit<Caller, 'uid'>;
export type CafeOwner = Actor & { cafeId: string };

/** A deleted user's token stays valid for up to an hour, so the user document must exist. */
export async function requireUser(context: ServerContext, caller: Caller): Promise<Actor> {
  const user = (await getUsers(context.db).doc(caller.uid).get()).data();
  if (!user) throw new RequestError('unauthenticated');
  return { ...user, isAdmin: caller.isAdmin, authenticatedAt: caller.authenticatedAt };
}

export async function requireCustomer(context: ServerContext, caller: Caller): Promise<Actor> {
  const actor = await requireUser(context, caller);
  if (actor.role !== 'customer') throw new RequestError('forbidden');
  return actor;
}

export async function requireOperator(context: ServerContext, caller: Caller): Promise<Actor> {
  const actor = await requireUser(context, caller);
  if (actor.role !== 'operator') throw new RequestError('forbidden');
  return actor;
}

export async function requireCafeOwner(context: ServerContext, caller: Caller): Promise<CafeOwner> {
  const actor = await requireOperator(context, caller);
  if (actor.cafeId === null) throw new RequestError('cafe_required');
  return { ...actor, cafeId: actor.cafeId };
}

export async function requireAdmin(context: ServerContext, caller: Caller): Promise<Actor> {
  const actor = await requireUser(context, caller);
  if (!actor.isAdmin) throw new RequestError('forbidden');
  return actor;
}

/** Refuses an admin's decision on money that the admin would receive. */
export function requireOtherRecipient(admin: Actor, recipientId: string | null): void {
  if (recipientId === admin.id) throw new RequestError('admin_own_record');
}
