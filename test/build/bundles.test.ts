import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DEMO_COMPANY } from '@/dev/app/company';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { STAND_IN_CREDENTIALS } from '@/dev/functions/paypalSettings';

import { ROOT_DIRECTORY } from '../emulator/environment';
import { API_KEY, PROJECT_ID } from '../emulator/stack';

const DEV_VALUES = [
  PROJECT_ID,
  API_KEY,
  DEMO_COMPANY.name,
  DEMO_LOGINS.customer.email,
  STAND_IN_CREDENTIALS.clientSecret,
];

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => pattern.test(fileName))
    .map((fileName) => path.join(ROOT_DIRECTORY, directory, fileName));
}

/** Returns paths relative to the repository. Metro's start with a slash, esbuild's with "../". */
function readSourcePaths(mapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, 'utf8'));
  return sources.map((source) =>
    source.startsWith('/')
      ? source.slice(1)
      : path.relative(ROOT_DIRECTORY, path.join(path.dirname(mapPath), source)),
  );
}

describe.each([
  { directory: 'dist/web', mapDirectory: 'dist/web-source-maps' },
  { directory: 'dist/native/_expo/static/js/ios' },
  { directory: 'dist/native/_expo/static/js/android' },
  { directory: 'functions/dist' },
])('$directory', ({ directory, mapDirectory = directory }) => {
  test('has no module from dev/ or test/', () => {
    const sourcePaths = listFiles(mapDirectory, /\.map$/).flatMap(readSourcePaths);
    expect(sourcePaths).toContain('lib/pricing.ts');
    expect(sourcePaths.filter((sourcePath) => /^(dev|test)\//.test(sourcePath))).toEqual([]);
  });

  test('has no demo setting or login', () => {
    const code = Buffer.concat(
      listFiles(directory, /\.(js|hbc)$/).map((file) => readFileSync(file)),
    );
    expect(code.includes('completeSignUp')).toBe(true);
    expect(DEV_VALUES.filter((value) => code.includes(value))).toEqual([]);
  });
});
