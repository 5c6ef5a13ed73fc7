import { writeFileSync } from 'node:fs';
import path from 'node:path';

import * as esbuild from 'esbuild';

import functionsPackage from '@/functions/package.json';
import type { ServerContext } from '@/functions/src/core/context';
import { addCleanup, CommandError } from '@/scripts/command';
import { getFunctionsBuildOptions } from '@/scripts/functionsBundle';
import { connectAdminClients } from '@/test/emulator/adminClients';
import { clearProject, requestJson } from '@/test/emulator/emulatorApi';
import { getFunctionsDirectory, startEmulators } from '@/test/emulator/emulators';
import { getRunPath, getStack } from '@/test/emulator/environment';
import { PROJECT_ID, type Stack } from '@/test/emulator/stack';

import { createDevAdapters } from './functions/adapters';
import { resetStackTime } from './standIns/clock';
import { startStandInHost } from './standIns/host';

async function bundleFunctions(): Promise<esbuild.BuildContext> {
  const bundler = await esbuild.context(
    getFunctionsBuildOptions(
      path.join(__dirname, 'functions/index.ts'),
      path.join(getFunctionsDirectory(), 'index.js'),
    ),
  );
  addCleanup(() => bundler.dispose());
  await bundler.rebuild();
  writeFileSync(
    path.join(getFunctionsDirectory(), 'package.json'),
    JSON.stringify({ ...functionsPackage, main: 'index.js' }),
  );
  return bundler;
}

async function callEmptyCallable(): Promise<void> {
  await requestJson('POST', `${getStack().functionsUrl}/emptyCallable`, { data: null });
}

/** Starts the three emulators and the stand-ins. Returns the functions' bundler. */
export async function startBackend(stack: Stack): Promise<esbuild.BuildContext> {
  resetStackTime();
  const bundler = await bundleFunctions();
  await startStandInHost(stack, connectAdminClients(PROJECT_ID).db);
  await startEmulators(stack, { withFunctions: true });
  // The CLI reports that it is ready even if the functions failed to load.
  await callEmptyCallable().catch(() => {
    throw new CommandError(`The functions did not load. See ${getRunPath('emulators.log')}`);
  });
  return bundler;
}

/** Returns a context like the emulated functions' own, for running handlers in this process. */
export function connectToBackend(): ServerContext {
  const { db, auth } = connectAdminClients(PROJECT_ID);
  return { ...createDevAdapters(), db, auth };
}

export async function triggerScheduledJobs(): Promise<void> {
  await requestJson('POST', `${getStack().functionsUrl}/runScheduledJobs`, {});
}

/** Empties the project that has functions, including what a running trigger writes afterwards. */
export async function clearBackend(): Promise<void> {
  await clearProject(PROJECT_ID);
  // The emulator runs one invocation at a time, so this waits for every queued trigger.
  await callEmptyCallable();
  await clearProject(PROJECT_ID);
}
