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

runCommand(async () => {
  console.log('Building the functions into functions/dist…');
  await stageFunctions(ROOT_DIRECTORY);
  console.log('Building the web app into dist/web…');
  await exportApp(['web'], 'dist/web');
  console.log('Building the iOS and Android bundles into dist/native…');
  await exportApp(['ios', 'android'], 'dist/native');
});
