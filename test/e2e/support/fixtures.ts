/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { clearBackend, connectToBackend } from '@/dev/backend';
import { getStackTime, resetStackTime, setStackTime } from '@/dev/standIns/clock';
import type { ServerContext } from '@/functions/src/core/context';
import { LOOPBACK_HOST } from '@/test/emulator/stack';
import { createDevice, type DeviceOptions } from '@/test/support/appPage';
import { DEFAULT_NOW } from '@/test/support/builders';
import { createTestProject } from '@/test/support/testProject';

interface TestFixtures {
  /** The emptied project behind the app. */
  server: ReturnType<typeof createTestProject>;
  devices: BrowserContext[];
  /** Opens the app on a new device, signed in unless `login` is null. */
  openApp: (
    login: Parameters<typeof createDevice>[1],
    path?: string,
    options?: DeviceOptions,
  ) => Promise<Page>;
  /** Sets the running clocks of the server and of all devices. They start at `DEFAULT_NOW`. */
  setTime: (time: number) => Promise<void>;
}

/** The Firestore SDK tries this after a failed connection. The test browser resolves no such host. */
const FIRESTORE_PROBE_URL = 'https://www.google.com/images/cleardot.gif';

function collectViolations(device: BrowserContext, violations: string[]): void {
  device.on('weberror', (event) => violations.push(`Uncaught error: ${event.error().stack}`));
  device.on('request', (request) => {
    const { hostname, href } = new URL(request.url());
    if (href.split('?')[0] === FIRESTORE_PROBE_URL) return;
    if (hostname && hostname !== LOOPBACK_HOST) violations.push(`Request left loopback: ${href}`);
  });
}

export const test = baseTest.extend<TestFixtures, { serverContext: ServerContext }>({
  serverContext: [({}, provide) => provide(connectToBackend()), { scope: 'worker' }],

  server: [
    async ({ serverContext }, provide) => {
      await clearBackend();
      setStackTime(DEFAULT_NOW);
      await provide(createTestProject(serverContext));
      resetStackTime();
    },
    { auto: true },
  ],

  devices: async ({}, provide) => {
    const devices: BrowserContext[] = [];
    await provide(devices);
    await Promise.all(devices.map((device) => device.close()));
  },

  openApp: async ({ browser, devices }, provide) => {
    const violations: string[] = [];
    await provide(async (login, path = '/', options = {}) => {
      const device = await createDevice(browser, login, options);
      devices.push(device);
      collectViolations(device, violations);
      await device.clock.setSystemTime(getStackTime());
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    expect(violations).toEqual([]);
  },

  setTime: ({ devices }, provide) =>
    provide(async (time) => {
      setStackTime(time);
      await Promise.all(devices.map((device) => device.clock.setSystemTime(time)));
    }),
});

export { expect };
