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
import { fontAssets } from '@/theme/typography';
import type { AppSettings } from '@/types/settings';

import { Session } from './Session';

export function App({ settings }: { settings: AppSettings }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const { language } = useLocale();

  useEffect(() => trackReducedMotion(), []);
  useEffect(() => {
    void loadPersistedStores().finally(() => setAreStoresLoaded(true));
  }, []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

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
