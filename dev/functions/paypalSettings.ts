import type { PayPalSettings } from '@/functions/src/paypal/restGateway';
import { PAYPAL_BASE_URLS } from '@/lib/settings';
import { getStack, getStackName } from '@/test/emulator/environment';

export const STAND_IN_CREDENTIALS = {
  clientId: 'demo-client',
  clientSecret: 'demo-secret',
  webhookId: 'DEMOWEBHOOK',
};

export function getPayPalStandInUrl(): string {
  return `${getStack().standInsUrl}/paypal`;
}

/** Returns null unless sandbox credentials are set. */
export function getSandboxSettings(): PayPalSettings | null {
  const clientId = process.env.PAYPAL_SANDBOX_CLIENT_ID;
  const clientSecret = process.env.PAYPAL_SANDBOX_CLIENT_SECRET;
  if (!clientId || !clientSecret) return null;
  // PayPal cannot reach a local webhook, so there is none to verify.
  return { baseUrl: PAYPAL_BASE_URLS.sandbox, clientId, clientSecret, webhookId: '' };
}

/** The test stack always uses the stand-in, because tests operate its approval page. */
export function getDevPayPalSettings(): PayPalSettings {
  const sandboxSettings = getStackName() === 'dev' ? getSandboxSettings() : null;
  return sandboxSettings ?? { ...STAND_IN_CREDENTIALS, baseUrl: getPayPalStandInUrl() };
}
