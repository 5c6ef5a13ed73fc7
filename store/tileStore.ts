import { z } from 'zod/v3';

import { offerSchema } from '@/types/promotion';
import { tileSchema } from '@/types/tile';

import { createPersistedStore } from './persistedStore';

/** Discover renders from this store, so the saved cafés show before the network answers. */
export const useTileStore = createPersistedStore({
  name: 'tiles',
  version: 1,
  schema: z.object({ tiles: z.array(tileSchema) }),
  initialState: { tiles: [] },
});

export const useAppOffersStore = createPersistedStore({
  name: 'appOffers',
  version: 1,
  schema: z.object({ offers: z.array(offerSchema) }),
  initialState: { offers: [] },
});
