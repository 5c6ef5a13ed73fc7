import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getBerlinDate } from '@/lib/berlinTime';
import { filterCurrentExceptions } from '@/lib/hours/windowRules';
import { getOpenState } from '@/lib/openingHours';
import type { Cafe } from '@/types/cafe';

import type { CafeOwner } from '../core/authorization';
import { getCafes } from '../core/collections';
import type { ServerContext } from '../core/context';
import { fetchOpenPickupTimes, readCafe } from './cafeReads';

async function requireNoStrandedOrders(
  { db }: ServerContext,
  previousCafe: Cafe,
  cafe: Cafe,
): Promise<void> {
  const strandedTimes = (await fetchOpenPickupTimes(db, cafe.id)).filter(
    (pickupAt) =>
      getOpenState(previousCafe, pickupAt).isOpen && !getOpenState(cafe, pickupAt).isOpen,
  );
  if (strandedTimes.length > 0) {
    throw new RequestError('orders_outside_hours', { orderCount: strandedTimes.length });
  }
}

export function saveCafeHours(
  context: ServerContext,
  { cafeId }: CafeOwner,
  { confirmed, hoursExceptions, ...weeklyHours }: CallableRequest<'saveCafeHours'>,
): Promise<CallableResponse<'saveCafeHours'>> {
  const today = getBerlinDate(context.now());
  const changes = {
    ...weeklyHours,
    hoursExceptions: filterCurrentExceptions(hoursExceptions, today),
  };
  return context.db.runTransaction(async (transaction) => {
    const previousCafe = await readCafe(context.db, transaction, cafeId);
    const cafe = { ...previousCafe, ...changes };
    if (!confirmed) await requireNoStrandedOrders(context, previousCafe, cafe);
    transaction.update(getCafes(context.db).doc(cafeId), changes);
    return { cafe };
  });
}
