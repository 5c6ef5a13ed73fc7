import * as SecureStore from 'expo-secure-store';
import { deleteApp, getApp, initializeApp } from 'firebase/app';
import { initializeAuth, signOut } from 'firebase/auth';

import { authPersistence } from '@/services/firebase/authPersistence';
import { secureStorage } from '@/services/firebase/secureStorage';

jest.mock('expo-secure-store');

const KEY = 'firebase:authUser:demo-api-key:[DEFAULT]';
const keychain = new Map<string, string>();

/** Enforces SecureStore's key format and the size limit of the strictest keychains. */
async function writeKeychainEntry(key: string, value: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
  if (Buffer.byteLength(value) > 2048) throw new Error(`Value too large: key=${key}`);
  keychain.set(key, Buffer.from(value).toString());
}

beforeEach(() => {
  keychain.clear();
  jest.mocked(SecureStore.setItemAsync).mockImplementation(writeKeychainEntry);
  jest
    .mocked(SecureStore.getItemAsync)
    .mockImplementation(async (key) => keychain.get(key) ?? null);
  jest
    .mocked(SecureStore.deleteItemAsync)
    .mockImplementation(async (key) => void keychain.delete(key));
});

test.each([
  ['ASCII', 'a'.repeat(5000)],
  ['surrogate pairs', `a${'𝒜'.repeat(1500)}`],
])('stores more than 2 kB of %s', async (_name, value) => {
  await secureStorage.setItem(KEY, value);
  expect(await secureStorage.getItem(KEY)).toBe(value);
});

test('an interrupted write keeps the previous value', async () => {
  await secureStorage.setItem(KEY, 'a'.repeat(2000));
  jest
    .mocked(SecureStore.setItemAsync)
    .mockImplementationOnce(writeKeychainEntry)
    .mockRejectedValueOnce(new Error('Interrupted'));
  await expect(secureStorage.setItem(KEY, 'b'.repeat(2000))).rejects.toThrow('Interrupted');
  expect(await secureStorage.getItem(KEY)).toBe('a'.repeat(2000));
});

test('the last of concurrent writes wins', async () => {
  await Promise.all([
    secureStorage.setItem(KEY, 'a'.repeat(3000)),
    secureStorage.setItem(KEY, 'b'.repeat(600)),
  ]);
  expect(await secureStorage.getItem(KEY)).toBe('b'.repeat(600));
  expect([...keychain.values()].join()).not.toContain('aa');
});

describe('Firebase Auth without a network', () => {
  async function restoreSession() {
    const stsTokenManager = {
      accessToken: 'a'.repeat(1500),
      refreshToken: 'r'.repeat(800),
      expirationTime: Date.now() + 3_600_000,
    };
    const authUser = {
      uid: 'customer-1',
      emailVerified: false,
      isAnonymous: false,
      stsTokenManager,
    };
    await secureStorage.setItem(KEY, JSON.stringify(authUser));
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    const app = initializeApp({ apiKey: 'demo-api-key' });
    const auth = initializeAuth(app, { persistence: authPersistence });
    await auth.authStateReady();
    return auth;
  }

  // The SDK leaves its request timeout running after a failed request.
  beforeAll(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => deleteApp(getApp()));

  test('restores the stored session', async () => {
    expect((await restoreSession()).currentUser?.uid).toBe('customer-1');
  });

  test('leaves nothing in the keychain after a sign-out', async () => {
    await signOut(await restoreSession());
    expect([...keychain.keys()]).toEqual([]);
  });
});
