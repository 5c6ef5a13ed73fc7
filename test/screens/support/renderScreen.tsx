import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppSettingsContext } from '@/contexts/AppSettingsContext';
import { UserContext } from '@/contexts/UserContext';
import { DEMO_COMPANY } from '@/dev/app/company';
import { i18n } from '@/locales/i18n';
import { syncClock } from '@/store/clockStore';
import { queryClient } from '@/store/queryClient';
import { useAuthStore, useSessionStore } from '@/store/sessionStore';
import { buildUser, DEFAULT_NOW } from '@/test/support/builders';
import type { User } from '@/types/user';

const Stack = createNativeStackNavigator();

const SETTINGS = {
  mapScriptUrl: 'https://maps.vorbohne.example/script.js',
  webAppUrl: 'https://vorbohne.example',
  company: DEMO_COMPANY,
};

// On a cold cache, Jest transforms React Native's lazily required components during a render.
configure({ asyncUtilTimeout: 30_000 });

// An infinite `gcTime` sets no timer that would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

interface RenderOptions {
  user?: User | null;
  params?: object;
  now?: number;
}

/** Renders a screen inside the app's providers. The test mocks the services/ modules it uses. */
export async function renderScreen(
  Screen: ComponentType<any>,
  { user = buildUser(), params, now = DEFAULT_NOW }: RenderOptions = {},
) {
  queryClient.clear();
  syncClock(now);
  useSessionStore.setState({ user });
  useAuthStore.setState({ authUserId: user?.id ?? null });
  await i18n.changeLanguage(user?.language ?? 'en');

  return renderAsync(
    <AppSettingsContext value={SETTINGS}>
      <QueryClientProvider client={queryClient}>
        <UserContext value={user}>
          <SafeAreaProvider>
            <GestureHandlerRootView>
              <NavigationContainer>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Screen" component={Screen} initialParams={params} />
                </Stack.Navigator>
              </NavigationContainer>
            </GestureHandlerRootView>
          </SafeAreaProvider>
        </UserContext>
      </QueryClientProvider>
    </AppSettingsContext>,
  );
}
