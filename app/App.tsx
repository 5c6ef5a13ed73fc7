import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { trackReducedMotion } from '@/components/ui/motion';
import { ToastHost } from '@/components/ui/Toast';
import { AppSettingsContext } from '@/contexts/AppSettingsContext';
import { useLocale } from '@/locales/useLocale';
import { loadPersistedStores } from '@/store/persistedStore';
import { queryClient } from '@/store/queryClient';
import { useSessionStore } from '@/store/sessionStore';
import { fontAssets } from '@/theme/typography';
import type { AppSettings } from '@/types/settings';

import { preloadHomeScreen } from './navigation/preloadScreens';
import { Session } from './Session';

async function restoreSession(): Promise<void> {
  await loadPersistedStores();
  await preloadHomeScreen(useSessionStore.getState().user?.role);
}

export function App({ settings }: { settings: AppSettings }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isSessionRestored, setIsSessionRestored] = useState(false);
  const { language } = useLocale();

  useEffect(() => trackReducedMotion(), []);
  useEffect(() => {
    void restoreSession().finally(() => setIsSessionRestored(true));
  }, []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);
  return (
    <AppSettingsContext value={settings}>
      <QueryClientProvider client={queryClient}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          {isReady && <Session />}
          <ToastHost />
        </SafeAreaProvider>
      </QueryClientProvider>
    </AppSettingsContext>
  );
}
