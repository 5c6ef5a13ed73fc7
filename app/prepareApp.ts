import { loadAsync as loadFonts } from 'expo-font';

import { loadIconFont } from '@/components/ui/Icon';
import { loadPersistedStores } from '@/store/persistedStore';
import { useSessionStore } from '@/store/sessionStore';
import { fontAssets } from '@/theme/typography';

import { preloadHomeScreen } from './navigation/preloadScreens';

async function restoreSession(): Promise<void> {
  await loadPersistedStores();
  await preloadHomeScreen(useSessionStore.getState().user?.role);
}

/** Loads what the first frame needs. It never rejects: the app opens without a part that failed. */
export async function prepareApp(): Promise<void> {
  // Not awaited, but first: on web, registering a font resets the ones registered before it.
  void loadIconFont();
  await Promise.allSettled([loadFonts(fontAssets), restoreSession()]);
}
