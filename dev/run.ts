import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import { CommandError, runCommand } from '@/scripts/command';
import { getRunPath, selectStack } from '@/test/emulator/environment';
import { prebuildWebBundle, startExpo } from '@/test/emulator/expo';
import { requireEmulatorTools, requireFreePorts } from '@/test/emulator/prerequisites';
import { LOOPBACK_HOST, type Stack } from '@/test/emulator/stack';

import { connectToBackend, startBackend, triggerScheduledJobs } from './backend';
import { loadDemoData } from './demo/loadDemoData';
import { DEMO_LOGINS } from './demo/logins';

const SCHEDULE_INTERVAL_MS = 60_000;

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) throw new CommandError('--lan needs a network interface with an IPv4 address.');
  return address;
}

function parseHost(args: string[]): string {
  if (args.some((arg) => arg !== '--lan')) throw new CommandError('Usage: npm run dev [-- --lan]');
  return args.length > 0 ? findLanAddress() : LOOPBACK_HOST;
}

async function startServer(stack: Stack): Promise<void> {
  console.log('Starting the emulators and stand-ins…');
  const functionsBundler = await startBackend(stack);
  await loadDemoData(connectToBackend(), console.log);
  await functionsBundler.watch();
}

async function startApp(stack: Stack): Promise<void> {
  console.log('Starting Expo and bundling the app…');
  await startExpo(stack);
  await prebuildWebBundle(stack);
}

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(10)}${value}`);
}

function printSummary(stack: Stack): void {
  console.log(`\nVorbohne is running at ${stack.appUrl}\n`);
  for (const [name, { email, password }] of Object.entries(DEMO_LOGINS)) {
    printRow(name, `${email}, password: ${password}`);
  }
  if (stack.host !== LOOPBACK_HOST) printRow('Expo Go', `exp://${stack.host}:${stack.ports.app}`);
  printRow('mail', `${stack.standInsUrl}/mail`);
  printRow('logs', getRunPath());
  console.log('\nPress Ctrl-C to stop.');
}

async function runScheduleTicker(): Promise<void> {
  for (;;) {
    await sleep(SCHEDULE_INTERVAL_MS);
    await triggerScheduledJobs().catch((error: Error) => console.error(error.message));
  }
}

runCommand(async () => {
  const stack = selectStack('dev', parseHost(process.argv.slice(2)));
  requireEmulatorTools();
  await requireFreePorts(stack);
  await Promise.all([startServer(stack), startApp(stack)]);
  printSummary(stack);
  await runScheduleTicker();
});
