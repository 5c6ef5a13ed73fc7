import { z } from 'zod/v3';

import type { Place } from '@/types/place';

import { createTextSchema } from './fields';

export const MIN_PLACE_QUERY_LENGTH = 2;
export const MAX_PLACE_QUERY_LENGTH = 160;

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const placeRequests = {
  searchPlaces: z.object({
    query: createTextSchema({ maxLength: MAX_PLACE_QUERY_LENGTH, tooLong: 'place_query_too_long' }),
    citiesOnly: z.boolean().default(false),
    /** Streets in the city at this position are listed first. */
    near: positionSchema.nullish(),
  }),
  findCityAt: positionSchema,
};

export interface PlaceResponses {
  searchPlaces: { places: Place[] };
  /** `city` is null for a position outside Germany. */
  findCityAt: { city: Place | null };
}
