import type { Cafe } from '@/types/cafe';

import type { CafeProfile } from '../api/cafes';

const DEFAULT_PREP_MINUTES = 10;

export function createProfileValues(cafe: Cafe | null, invitationCode: string): CafeProfile {
  return {
    name: cafe?.name ?? '',
    street: cafe?.street ?? '',
    postcode: cafe?.postcode ?? '',
    city: cafe?.city ?? '',
    pin: cafe && { lat: cafe.lat, lng: cafe.lng },
    prepMinutes: cafe?.prepMinutes ?? DEFAULT_PREP_MINUTES,
    slotCapacity: cafe?.slotCapacity ?? null,
    invitationCode,
  };
}
