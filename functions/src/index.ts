import { defineSecret, defineString, projectID, select } from 'firebase-functions/params';

import { FUNCTIONS_REGION } from '@/lib/api/callables';
import { parseOriginSetting, PAYPAL_BASE_URLS, requireSettings } from '@/lib/settings';

import type { ServerAdapters } from './core/context';
import { createFunctions } from './createFunctions';
import { createPayPalGateway } from './paypal/restGateway';

// `firebase deploy` stops and names any of these that has no value.
const webAppUrl = defineString('WEB_APP_URL');
const paypalEnvironment = defineString('PAYPAL_ENVIRONMENT', {
  input: select(Object.keys(PAYPAL_BASE_URLS)),
});
const paypalClientId = defineString('PAYPAL_CLIENT_ID');
const paypalWebhookId = defineString('PAYPAL_WEBHOOK_ID');
const paypalClientSecret = defineSecret('PAYPAL_CLIENT_SECRET');

function getPayPalBaseUrl(environment: string): string {
  if (environment === 'sandbox' || environment === 'live') return PAYPAL_BASE_URLS[environment];
  throw new Error(`PAYPAL_ENVIRONMENT must be "sandbox" or "live": "${environment}"`);
}

function createAdapters(): ServerAdapters {
  const settings = requireSettings({
    WEB_APP_URL: webAppUrl.value(),
    PAYPAL_ENVIRONMENT: paypalEnvironment.value(),
    PAYPAL_CLIENT_ID: paypalClientId.value(),
    PAYPAL_WEBHOOK_ID: paypalWebhookId.value(),
    PAYPAL_CLIENT_SECRET: paypalClientSecret.value(),
  });
  return {
    paypal: createPayPalGateway({
      baseUrl: getPayPalBaseUrl(settings.PAYPAL_ENVIRONMENT),
      clientId: settings.PAYPAL_CLIENT_ID,
      clientSecret: settings.PAYPAL_CLIENT_SECRET,
      webhookId: settings.PAYPAL_WEBHOOK_ID,
    }),
    now: Date.now,
    functionsUrl: `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
    webAppUrl: parseOriginSetting('WEB_APP_URL', settings.WEB_APP_URL),
  };
}

module.exports = createFunctions(createAdapters, [paypalClientSecret]);
