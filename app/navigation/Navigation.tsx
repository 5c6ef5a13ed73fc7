import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useMemo } from 'react';

import { useAppSettings } from '@/contexts/AppSettingsContext';
import type { SessionStatus } from '@/hooks/session/useSessionStatus';
import { colors } from '@/theme/colors';

import { createLinking, navigationRef } from './linking';
import { RootNavigator } from './RootNavigator';
import { useDeferredLink } from './useDeferredLink';

const THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.page,
    card: colors.card,
  },
};

function formatDocumentTitle(options: { title?: string } | undefined): string {
  return options?.title ? `${options.title} · Vorbohne` : 'Vorbohne';
}

export function Navigation({ status }: { status: SessionStatus }): ReactNode {
  const { webAppUrl } = useAppSettings();
  const linking = useMemo(() => createLinking(webAppUrl), [webAppUrl]);
  useDeferredLink(status === 'signedIn');

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: formatDocumentTitle }}
      onReady={hideSplashScreen}
    >
      <RootNavigator status={status} />
    </NavigationContainer>
  );
}
