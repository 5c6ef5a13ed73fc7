import type { Transaction } from 'firebase-admin/firestore';

import type { CafeLocation } from '@/lib/api/cafes';
import type { CallableRequest, CallableResponse } from '@/lib/api/callables';
import { RequestError } from '@/lib/api/requestError';
import { getPinStatus } from '@/lib/cafe/pin';
import { formatAddress } from '@/lib/geo';
import { normalizeText } from '@/lib/text';
import type { Cafe } from '@/types/cafe';

import type { Actor } from '../core/authorization';
import { getCafes, getUsers } from '../core/collections';
import type { ServerContext } from '../core/context';
import { geocodeAddress } from '../places/geocodeAddress';
import { attachInvitation } from '../referrals/invitations';
import { fetchOpenPickupTimes, readCafe } from './cafeReads';

type ProfileRequest = CallableRequest<'saveCafeProfile'>;
type ProfileFields = CafeLocation &
  Pick<Cafe, 'name' | 'street' | 'postcode' | 'prepMinutes' | 'slotCapacity'>;

function resolveProfileFields(request: ProfileRequest): ProfileFields {
  const { name, street, postcode, pin, prepMinutes, slotCapacity } = request;
  const location = geocodeAddress(request);
  if (getPinStatus(pin, location) === 'tooFar') {
    throw new RequestError('pin_too_far');
  }
  return { name, street, postcode, prepMinutes, slotCapacity, ...location, ...pin };
}

async function createCafe(
  context: ServerContext,
  transaction: Transaction,
  ownerId: string,
  request: ProfileRequest,
): Promise<Cafe> {
  // The id appears in shared links and outlives the account, so it is not the owner's uid.
  const reference = getCafes(context.db).doc();
  const cafe: Cafe = {
    ...resolveProfileFields(request),
    id: reference.id,
    ownerId,
    openingHours: [],
    hoursExceptions: [],
    holidayPolicy: 'as_sunday',
    acceptingOrders: true,
    suspended: false,
    busyUntil: null,
    avgRating: 0,
    ratingCount: 0,
    starCounts: [0, 0, 0, 0, 0],
    offers: [],
    createdAt: context.now(),
  };
  if (request.invitationCode !== '') {
    await attachInvitation(context.db, transaction, request.invitationCode, cafe.id);
  }
  transaction.create(reference, cafe);
  transaction.update(getUsers(context.db).doc(ownerId), { cafeId: cafe.id });
  return cafe;
}

async function updateCafe(
  { db }: ServerContext,
  transaction: Transaction,
  cafeId: string,
  request: ProfileRequest,
): Promise<Cafe> {
  const changes = resolveProfileFields(request);
  const previousCafe = await readCafe(db, transaction, cafeId);
  const hasMoved =
    normalizeText(formatAddress(previousCafe)) !== normalizeText(formatAddress(changes));
  if (hasMoved && !request.confirmed) {
    const orderCount = (await fetchOpenPickupTimes(db, cafeId)).length;
    if (orderCount > 0) throw new RequestError('orders_at_old_address', { orderCount });
  }
  transaction.update(getCafes(db).doc(cafeId), changes);
  return { ...previousCafe, ...changes };
}

/** Creates the operator's café on the first call and updates it on every later one. */
export function saveCafeProfile(
  context: ServerContext,
  operator: Actor,
  request: ProfileRequest,
): Promise<CallableResponse<'saveCafeProfile'>> {
  return context.db.runTransaction(async (transaction) => {
    // Reading `cafeId` in the transaction makes concurrent first calls create one café.
    const user = (await transaction.get(getUsers(context.db).doc(operator.id))).data();
    if (!user) throw new RequestError('unauthenticated');
    const cafe =
      user.cafeId === null
        ? await createCafe(context, transaction, user.id, request)
        : await updateCafe(context, transaction, user.cafeId, request);
    return { cafe };
  });
}
