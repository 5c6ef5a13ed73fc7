import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import { prepareApp } from '@/app/prepareApp';
import { DEMO_COMPANY } from '@/dev/app/company';
import { subscribeToAuthUserId } from '@/services/auth';
import { clearPersistedStores } from '@/store/persistedStore';
import { queryClient } from '@/store/queryClient';
import { useAuthStore } from '@/store/sessionStore';
import { buildOrder, buildUser } from '@/test/support/builders';

jest.mock('@/services/auth');
jest.mock('@/services/firebase/clients', () => ({ loadFirestore: () => new Promise(() => {}) }));

const SETTINGS = {
  mapScriptUrl: 'https://maps.vorbohne.example/script.js',
  webAppUrl: 'https://vorbohne.example',
  company: DEMO_COMPANY,
};
/** The first import of a screen includes transforming its modules. */
const IMPORT_TIMEOUT = { timeout: 50_000 };

function storeState(name: string, state: object) {
  return AsyncStorage.setItem(`vorbohne.${name}`, JSON.stringify({ state, version: 1 }));
}

beforeEach(async () => {
  // An infinite `gcTime` sets no timer that would keep Jest running.
  queryClient.setDefaultOptions({
    queries: { gcTime: Infinity, retry: false },
    mutations: { gcTime: Infinity },
  });
  useAuthStore.setState({ authUserId: undefined });
  await clearPersistedStores();
});

test('without a session, the app opens the sign-in form', async () => {
  jest.mocked(subscribeToAuthUserId).mockImplementationOnce((onChange) => {
    onChange(null);
    return () => {};
  });

  await renderAsync(<App settings={SETTINGS} preparation={prepareApp()} />);

  expect(await screen.findByRole('button', { name: 'Sign in' }, IMPORT_TIMEOUT)).toBeOnTheScreen();
});

test('a saved order opens from Discover before Firebase has answered', async () => {
  await storeState('session', { user: buildUser(), isAdmin: false, pendingSignUp: null });
  await storeState('activeOrders', {
    orders: [buildOrder({ pickupAt: Date.now() })],
    endedOrders: [],
  });
  await renderAsync(<App settings={SETTINGS} preparation={prepareApp()} />);

  await userEvent.press(await screen.findByText('0472', {}, IMPORT_TIMEOUT));

  expect(await screen.findByText('Your order', {}, IMPORT_TIMEOUT)).toBeOnTheScreen();
});
