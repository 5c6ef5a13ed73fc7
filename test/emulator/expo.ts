import { once } from 'node:events';
import { get } from 'node:http';
import path from 'node:path';
import { finished } from 'node:stream/promises';

import { getBinaryPath, runProcess } from '@/scripts/command';

import { ROOT_DIRECTORY } from './environment';
import { startService } from './service';
import { LOOPBACK_HOST, type Stack } from './stack';

const DEV_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

export async function startExpo(stack: Stack): Promise<void> {
  const hostFlag = stack.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  await startService({
    name: 'expo',
    command: getBinaryPath('expo'),
    args: ['start', hostFlag, '--port', `${stack.ports.app}`],
    readyText: 'Waiting on',
    cwd: DEV_PROJECT_DIRECTORY,
    env: {
      EXPO_PUBLIC_STACK_URL: stack.appUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: stack.host,
      // A lazy bundle's URL cannot address a module above the Expo project's directory.
      EXPO_NO_METRO_LAZY: '1',
      // `--localhost` binds to the first address that the name resolves to.
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
  });
}

/** Requests the web bundle once, so that the first visit does not wait on a blank page. */
export async function prebuildWebBundle({ appUrl }: Stack): Promise<void> {
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  // `fetch` would give up after five minutes, which a cold build on a slow machine can exceed.
  const [response] = await once(get(`${appUrl}${bundlePath}`), 'response');
  await finished(response.resume());
}

/** Builds the dev entry for the web in production mode. */
export async function exportDevApp(outputDirectory: string): Promise<void> {
  await runProcess(
    getBinaryPath('expo'),
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    {
      cwd: DEV_PROJECT_DIRECTORY,
      // Tests always use the map stand-in.
      env: { EXPO_NO_DOTENV: '1', EXPO_PUBLIC_YANDEX_MAPS_API_KEY: undefined },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
