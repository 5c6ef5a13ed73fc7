import { start } from '@/app/start';
import { getYandexScriptUrl } from '@/lib/settings';
import { createFirebaseClients } from '@/services/firebase/createClients';
import { describeStack } from '@/test/emulator/stack';

import { DEMO_COMPANY } from './app/company';
import { connectToEmulators, EMULATOR_OPTIONS } from './app/emulatorClients';
import { createLocalPush } from './app/localPush';

// The static export for tests has no settings; it is served from its stack's app URL.
const stack = describeStack(process.env.EXPO_PUBLIC_STACK_URL ?? window.location.origin);
const yandexApiKey = process.env.EXPO_PUBLIC_YANDEX_MAPS_API_KEY;

start({
  firebase: () => connectToEmulators(createFirebaseClients(EMULATOR_OPTIONS), stack),
  mapScriptUrl: yandexApiKey
    ? getYandexScriptUrl(yandexApiKey)
    : `${stack.standInsUrl}/ymaps3/script.js`,
  webAppUrl: stack.appUrl,
  company: DEMO_COMPANY,
  push: createLocalPush(stack.standInsUrl),
});
