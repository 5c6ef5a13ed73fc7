import { cp, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { getBinaryPath, runCommand, runProcess } from './command';
import { stageFunctions } from './stageFunctions';

const ROOT_DIRECTORY = path.dirname(__dirname);

function exportApp(platforms: string[], outputDirectory: string): Promise<void> {
  const platformArgs = platforms.flatMap((platform) => ['--platform', platform]);
  return runProcess(
    getBinaryPath('expo'),
    ['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: ROOT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Everything in dist/web is published, so its source maps go elsewhere. */
async function moveWebSourceMaps(): Promise<void> {
  const webDirectory = path.join(ROOT_DIRECTORY, 'dist/web');
  const fileNames = await readdir(webDirectory, { recursive: true });
  for (const fileName of fileNames.filter((name) => name.endsWith('.map'))) {
    const mapPath = path.join(webDirectory, fileName);
    await cp(mapPath, path.join(ROOT_DIRECTORY, 'dist/web-source-maps', path.basename(fileName)));
    await rm(mapPath);
  }
}

runCommand(async () => {
  await rm(path.join(ROOT_DIRECTORY, 'dist'), { recursive: true, force: true });
  console.log('Building the functions into functions/dist…');
  await stageFunctions(ROOT_DIRECTORY);
  console.log('Building the web app into dist/web…');
  await exportApp(['web'], 'dist/web');
  await moveWebSourceMaps();
  console.log('Building the iOS and Android bundles into dist/native…');
  await exportApp(['ios', 'android'], 'dist/native');
});
