import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { callables } from '@/functions/src/callables';
import { FUNCTIONS_REGION } from '@/lib/api/callables';

import { ROOT_DIRECTORY } from '../emulator/environment';

const INSTALL_TIMEOUT_MS = 300_000;

const directory = mkdtempSync(path.join(tmpdir(), 'vorbohne-functions-'));
let endpoints: Record<string, object>;

function readJson(...segments: string[]) {
  return JSON.parse(readFileSync(path.join(...segments), 'utf8'));
}

function listLockedPackages(packageDirectory: string): string[] {
  const { packages } = readJson(packageDirectory, 'package-lock.json');
  return Object.entries<{ version: string }>(packages)
    .filter(([location]) => location !== '')
    .map(([location, { version }]) => `${location.split('node_modules/').at(-1)}@${version}`);
}

// Installs a copy outside the checkout, and lists its functions as `firebase deploy` does.
beforeAll(() => {
  cpSync(path.join(ROOT_DIRECTORY, 'functions/dist'), directory, { recursive: true });
  // The root's `npm ci` has put every package into npm's cache.
  execFileSync('npm', ['ci', '--prefer-offline', '--no-audit'], { cwd: directory, stdio: 'pipe' });
  execFileSync('node_modules/.bin/firebase-functions', {
    cwd: directory,
    env: { ...process.env, FUNCTIONS_MANIFEST_OUTPUT_PATH: path.join(directory, 'manifest.json') },
  });
  ({ endpoints } = readJson(directory, 'manifest.json'));
}, INSTALL_TIMEOUT_MS);

afterAll(() => rmSync(directory, { recursive: true }));

test('declares every callable', () => {
  expect(Object.keys(endpoints)).toEqual(expect.arrayContaining(Object.keys(callables)));
});

test('schedules the jobs every minute', () => {
  expect(endpoints.runScheduledJobs).toMatchObject({
    scheduleTrigger: { schedule: 'every 1 minutes' },
  });
});

test("puts every function in the app's region", () => {
  for (const endpoint of Object.values(endpoints)) {
    expect(endpoint).toMatchObject({ region: [FUNCTIONS_REGION] });
  }
});

test('binds the PayPal secret to every function, since each creates the adapters', () => {
  for (const endpoint of Object.values(endpoints)) {
    expect(endpoint).toMatchObject({
      secretEnvironmentVariables: [{ key: 'PAYPAL_CLIENT_SECRET' }],
    });
  }
});

test('installs only the versions that the tests ran with', () => {
  const testedPackages = listLockedPackages(ROOT_DIRECTORY);
  expect(listLockedPackages(directory).filter((name) => !testedPackages.includes(name))).toEqual(
    [],
  );
});
