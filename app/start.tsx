// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { registerRootComponent } from 'expo';

import { type FirebaseClients, setFirebaseFactory } from '@/services/firebase/clients';
import type { AppSettings } from '@/types/settings';

import { App } from './App';

interface StartOptions extends AppSettings {
  firebase: () => FirebaseClients;
}

/** Starts the app with the services and settings of an entry point. */
export function start({ firebase, ...settings }: StartOptions): void {
  setFirebaseFactory(firebase);
  registerRootComponent(() => <App settings={settings} />);
}
