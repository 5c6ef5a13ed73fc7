import { createHash } from 'node:crypto';

import type { CallableRequest } from '@/lib/api/callables';
import { toCafeKey } from '@/lib/referrals/cafeNames';
import type { Lead } from '@/types/referral';

export type CafeIdentity = Pick<Lead, 'cafeName' | 'city' | 'cityId'>;

function hashValues(values: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(values)).digest('hex').slice(0, 24);
}

export function computeLeadId({ cafeName, city, cityId }: CafeIdentity): string {
  return hashValues([cityId, toCafeKey(cafeName, city)]);
}

export function computePayoutId(userId: string, request: CallableRequest<'requestPayout'>): string {
  return hashValues([userId, request.requestId, request.amountCents, request.receiverEmail]);
}
