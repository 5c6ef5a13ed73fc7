import { cafeRequests } from '@/lib/api/cafes';

import { requireCafeOwner, requireOperator } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { geocodeAddress } from '../places/geocodeAddress';
import { saveCafeHours } from './saveCafeHours';
import { saveCafeProfile } from './saveCafeProfile';

export const cafeCallables: Callables<keyof typeof cafeRequests> = {
  geocodeCafeAddress: defineCallable({
    schema: cafeRequests.geocodeCafeAddress,
    authorize: requireOperator,
    handle: async (_context, _operator, address) => ({ location: geocodeAddress(address) }),
  }),
  saveCafeProfile: defineCallable({
    schema: cafeRequests.saveCafeProfile,
    authorize: requireOperator,
    handle: saveCafeProfile,
  }),
  saveCafeHours: defineCallable({
    schema: cafeRequests.saveCafeHours,
    authorize: requireCafeOwner,
    handle: saveCafeHours,
  }),
};
