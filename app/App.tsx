import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { trackReducedMotion } from '@/components/ui/motion';
import { ToastHost } from '@/components/ui/Toast';
import { AppSettingsContext } from '@/contexts/AppSettingsContext';
import { loadPersistedStores } from '@/store/persistedStore';
import { queryClient } from '@/store/queryClient';
import { fontAssets } from '@/theme/typography';
import type { AppSettings } from '@/types/settings';

import { Session } from './Session';

export function App({ settings }: { settings: AppSettings }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);

  useEffect(() => trackReducedMotion(), []);
  useEffect(() => {
    void loadPersistedStores().finally(() => setAreStoresLoaded(true));
  }, []);

  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);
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
