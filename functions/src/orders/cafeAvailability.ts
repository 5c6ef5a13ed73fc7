import type { Transaction } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { MINUTE_MS } from '@/lib/berlinTime';
import { canTakeOrders } from '@/lib/cafeStatus';
import { collectionPaths } from '@/lib/collectionPaths';
import type { Cafe } from '@/types/cafe';

import { writeAuditEntry } from '../core/audit';
import type { Actor, CafeOwner } from '../core/authorization';
import { getCafes } from '../core/collections';
import type { ServerContext } from '../core/context';
import { endOrders } from './endOrders';
import { queryActiveOrders, requireCafe } from './lookups';

type AvailabilityResult = CallableResponse<'setAcceptingOrders'>;

/** Call it after the café document refuses orders. Returns the number of refunded orders. */
export async function endCafeOrders(context: ServerContext, cafeId: string): Promise<number> {
  const refundedCount = await endOrders(context, queryActiveOrders(context.db, 'cafeId', cafeId), {
    cancelReason: 'cafe_unavailable',
    refundReason: 'cafe_stopped',
  });
  await context.db.collection(collectionPaths.cafeClosures).doc(cafeId).delete();
  return refundedCount;
}

/** Completes the work of a call that crashed between closing a café and ending its orders. */
export async function resumeCafeClosures(context: ServerContext): Promise<void> {
  const { docs } = await context.db.collection(collectionPaths.cafeClosures).get();
  await Promise.all(docs.map(({ id }) => endCafeOrders(context, id)));
}

async function updateAvailability(
  context: ServerContext,
  cafeId: string,
  changes: Partial<Pick<Cafe, 'acceptingOrders' | 'suspended'>>,
  writeAudit?: (transaction: Transaction, before: Cafe) => void,
): Promise<AvailabilityResult> {
  const cafe = await context.db.runTransaction(async (transaction) => {
    const reference = getCafes(context.db).doc(cafeId);
    const before = (await transaction.get(reference)).data();
    if (!before) throw new RequestError('cafe_not_found');
    const after = { ...before, ...changes };
    transaction.update(reference, changes);
    writeAudit?.(transaction, before);

    const closure = context.db.collection(collectionPaths.cafeClosures).doc(cafeId);
    if (canTakeOrders(after)) transaction.delete(closure);
    else transaction.set(closure, { createdAt: context.now() });
    return after;
  });
  return { cafe, refundedCount: canTakeOrders(cafe) ? 0 : await endCafeOrders(context, cafeId) };
}

export function setAcceptingOrders(
  context: ServerContext,
  operator: CafeOwner,
  { acceptingOrders }: CallableRequest<'setAcceptingOrders'>,
): Promise<AvailabilityResult> {
  return updateAvailability(context, operator.cafeId, { acceptingOrders });
}

export function setCafeSuspended(
  context: ServerContext,
  admin: Actor,
  { cafeId, suspended }: CallableRequest<'setCafeSuspended'>,
): Promise<AvailabilityResult> {
  return updateAvailability(context, cafeId, { suspended }, (transaction, before) => {
    if (before.suspended === suspended) return;
    writeAuditEntry(context, transaction, admin, {
      recordPath: `${collectionPaths.cafes}/${cafeId}`,
      action: suspended ? 'cafe_suspended' : 'cafe_reinstated',
      detail: '',
    });
  });
}

export async function setBusy(
  context: ServerContext,
  operator: CafeOwner,
  { minutes }: CallableRequest<'setBusy'>,
): Promise<CallableResponse<'setBusy'>> {
  const busyUntil = minutes === 0 ? null : context.now() + minutes * MINUTE_MS;
  await getCafes(context.db).doc(operator.cafeId).update({ busyUntil });
  return { cafe: await requireCafe(context.db, operator.cafeId) };
}
