import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';

import { getStackTime } from '@/dev/standIns/clock';
import type { Coordinates } from '@/types/geo';

import { signInWithPassword } from '../emulator/emulatorApi';
import { getStack } from '../emulator/environment';
import { API_KEY } from '../emulator/stack';

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};

const LEIPZIG_MARKET = { lat: 51.3406, lng: 12.3747 };
const TOKEN_LIFETIME_MS = 3_600_000;

interface Login {
  email: string;
  password: string;
}

export interface DeviceOptions extends BrowserContextOptions {
  /** Null denies the location permission. */
  position?: Coordinates | null;
}

/** Returns the browser storage that Firebase Auth writes on sign-in. */
async function createSignedInStorage({ email, password }: Login) {
  const { localId, idToken, refreshToken } = await signInWithPassword(email, password);
  const expirationTime = getStackTime() + TOKEN_LIFETIME_MS;
  const authUser = {
    uid: localId,
    email,
    emailVerified: false,
    isAnonymous: false,
    stsTokenManager: { accessToken: idToken, refreshToken, expirationTime },
  };
  const localStorage = [
    { name: `firebase:authUser:${API_KEY}:[DEFAULT]`, value: JSON.stringify(authUser) },
  ];
  return { cookies: [], origins: [{ origin: getStack().appUrl, localStorage }] };
}

/** Creates a browser context that acts as one user's phone, in central Leipzig by default. */
export async function createDevice(
  browser: Browser,
  login: Login | null,
  { position = LEIPZIG_MARKET, permissions = [], ...options }: DeviceOptions = {},
): Promise<BrowserContext> {
  return browser.newContext({
    baseURL: getStack().appUrl,
    viewport: VIEWPORTS.phone,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    permissions: position ? [...permissions, 'geolocation'] : permissions,
    storageState: login ? await createSignedInStorage(login) : undefined,
    ...options,
  });
}
