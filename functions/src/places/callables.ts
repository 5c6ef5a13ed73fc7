import { placeRequests } from '@/lib/api/places';

import { requireUser } from '../core/authorization';
import { type Callables, defineCallable } from '../core/callable';
import { findNearestCity } from './findNearestCity';
import { searchPlaces } from './searchPlaces';

export const placeCallables: Callables<keyof typeof placeRequests> = {
  searchPlaces: defineCallable({
    schema: placeRequests.searchPlaces,
    authorize: requireUser,
    handle: async ({ db }, _actor, request) => ({ places: await searchPlaces(db, request) }),
  }),
  findCityAt: defineCallable({
    schema: placeRequests.findCityAt,
    authorize: requireUser,
    handle: async (_context, _actor, position) => ({ city: findNearestCity(position) }),
  }),
};
