import { z } from 'zod/v3';

import { sortOrderSchema } from '@/lib/discover/cafeList';
import { coordinatesSchema } from '@/types/geo';
import { type Focus, focusSchema } from '@/types/map';
import { type Place, placeSchema } from '@/types/place';

import { createPersistedStore } from './persistedStore';

const MAX_RECENT_PLACES = 6;

export const useDiscoverStore = createPersistedStore({
  name: 'discover',
  version: 1,
  schema: z.object({
    focus: focusSchema.nullable(),
    lastPosition: coordinatesSchema.nullable(),
    recentPlaces: z.array(placeSchema),
    sortOrder: sortOrderSchema,
  }),
  initialState: { focus: null, lastPosition: null, recentPlaces: [], sortOrder: 'distance' },
});

export function setFocus(focus: Focus): void {
  useDiscoverStore.setState({ focus });
}

export function focusPlace({ name, lat, lng }: Pick<Place, 'name' | 'lat' | 'lng'>): void {
  setFocus({ kind: 'place', name, lat, lng, zoom: null });
}

export function addRecentPlace(place: Place): void {
  useDiscoverStore.setState(({ recentPlaces }) => ({
    recentPlaces: [place, ...recentPlaces.filter(({ label }) => label !== place.label)].slice(
      0,
      MAX_RECENT_PLACES,
    ),
  }));
}

export function clearRecentPlaces(): void {
  useDiscoverStore.setState({ recentPlaces: [] });
}

export function toggleSortOrder(): void {
  useDiscoverStore.setState(({ sortOrder }) => ({
    sortOrder: sortOrder === 'distance' ? 'rating' : 'distance',
  }));
}
