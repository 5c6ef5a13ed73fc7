import { z } from 'zod/v3';

import { createPersistedStore } from './persistedStore';

/** Saved, because a tablet in a stand scans with its front camera every time. */
export const useScannerStore = createPersistedStore({
  name: 'scanner',
  version: 1,
  schema: z.object({ facing: z.enum(['back', 'front']) }),
  initialState: { facing: 'back' },
});

export function switchCamera(): void {
  useScannerStore.setState(({ facing }) => ({ facing: facing === 'back' ? 'front' : 'back' }));
}
