import './platformSetup';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { type FirebaseClients, setFirebaseFactory } from '@/services/firebase/clients';
import type { AppSettings } from '@/types/settings';

import { App } from './App';
import { prepareApp } from './prepareApp';

interface StartOptions extends AppSettings {
  firebase: () => FirebaseClients;
}

/** Starts the app with the services and settings of an entry point. */
export function start({ firebase, ...settings }: StartOptions): void {
  // On web, PayPal's popup returns to this app. This call tells its opener to close it.
  maybeCompleteAuthSession();
  void preventAutoHideAsync();
  setFirebaseFactory(firebase);
  const preparation = prepareApp();
  registerRootComponent(() => <App settings={settings} preparation={preparation} />);
}
