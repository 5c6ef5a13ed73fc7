import type { ServerAdapters } from '@/functions/src/core/context';
import { createPayPalGateway } from '@/functions/src/paypal/restGateway';
import { requestJson } from '@/test/emulator/emulatorApi';
import { getStack } from '@/test/emulator/environment';

import { getStackTime } from '../standIns/clock';
import { getDevPayPalSettings } from './paypalSettings';

export function createDevAdapters(): ServerAdapters {
  const { appUrl, functionsUrl, standInsUrl } = getStack();
  return {
    paypal: createPayPalGateway(getDevPayPalSettings()),
    push: {
      send: (userId, message) => requestJson('POST', `${standInsUrl}/push`, { userId, message }),
    },
    mail: { send: (message) => requestJson('POST', `${standInsUrl}/mail`, message) },
    now: getStackTime,
    functionsUrl,
    webAppUrl: appUrl,
  };
}
