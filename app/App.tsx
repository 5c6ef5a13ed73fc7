import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { trackReducedMotion } from '@/components/ui/motion';
import { ToastHost } from '@/components/ui/Toast';
import { AppSettingsContext } from '@/contexts/AppSettingsContext';
import { useLocale } from '@/locales/useLocale';
import { queryClient } from '@/store/queryClient';
import type { AppSettings } from '@/types/settings';

import { Session } from './Session';

interface AppProps {
  settings: AppSettings;
  /** The result of `prepareApp`, which starts before the first render. */
  preparation: Promise<void>;
}

export function App({ settings, preparation }: AppProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  const { language } = useLocale();

  useEffect(() => trackReducedMotion(), []);
  useEffect(() => {
    void preparation.then(() => setIsReady(true));
  }, [preparation]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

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
