import type { Cafe } from '@/types/cafe';

/** A café is hidden from customers while suspended and after its operator's account is deleted. */
export function isCafeListed(cafe: Pick<Cafe, 'ownerId' | 'suspended'>): boolean {
  return cafe.ownerId !== null && !cafe.suspended;
}

export function canTakeOrders(
  cafe: Pick<Cafe, 'ownerId' | 'suspended' | 'acceptingOrders'>,
): boolean {
  return isCafeListed(cafe) && cafe.acceptingOrders;
}
