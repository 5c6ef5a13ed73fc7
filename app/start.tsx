// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import './web.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { loadIconFont } from '@/components/ui/Icon';
import { type FirebaseClients, setFirebaseFactory } from '@/services/firebase/clients';
import type { AppSettings } from '@/types/settings';

import { App } from './App';

interface StartOptions extends AppSettings {
  firebase: () => FirebaseClients;
}

/** Starts the app with the services and settings of an entry point. */
export function start({ firebase, ...settings }: StartOptions): void {
  // On web, PayPal's popup returns to this app. This call tells its opener to close it.
  maybeCompleteAuthSession();
  void preventAutoHideAsync();
  // On web, registering a font resets the ones before it, so this precedes the text fonts.
  void loadIconFont();
  setFirebaseFactory(firebase);
  registerRootComponent(() => <App settings={settings} />);
}
