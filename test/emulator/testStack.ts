import { clearBackend, connectToBackend, startBackend } from '@/dev/backend';
import { loadDemoData } from '@/dev/demo/loadDemoData';
import { resetStackTime } from '@/dev/standIns/clock';
import { addCleanup, CommandError } from '@/scripts/command';

import { findChromium } from './chromium';
import { startEmulators } from './emulators';
import { getRunPath, selectStack } from './environment';
import { exportDevApp } from './expo';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import type { Stack } from './stack';
import { serveWebExport } from './staticServer';

/**
 * Each level includes the previous one: `database` is the Auth and Firestore emulators,
 * `functions` adds that emulator and the stand-ins, and `app` adds the web app.
 */
const STACK_LEVELS = ['none', 'database', 'functions', 'app'] as const;
export type StackLevel = (typeof STACK_LEVELS)[number];

/** Runs against the stack of `npm run dev` instead of starting one. */
export const REUSE_FLAG = '--reuse';

async function startWebApp(stack: Stack): Promise<void> {
  await exportDevApp(getRunPath('web'));
  await serveWebExport(getRunPath('web'), stack.ports.app);
}

export function usesDefaultProject(level: StackLevel): boolean {
  return level === 'functions' || level === 'app';
}

async function restoreDemoData(): Promise<void> {
  await clearBackend();
  resetStackTime();
  await loadDemoData(connectToBackend(), () => {});
}

async function reuseDevStack(stack: Stack, level: StackLevel): Promise<void> {
  await fetch(stack.firestoreUrl).catch(() => {
    throw new CommandError(`${REUSE_FLAG} needs \`npm run dev\` running at ${stack.appUrl}.`);
  });
  if (usesDefaultProject(level)) addCleanup(restoreDemoData);
}

/** Provides the highest of the given levels. */
export async function provideTestStack(levels: StackLevel[], reusesDevStack: boolean) {
  const stack = selectStack(reusesDevStack ? 'dev' : 'test');
  const level = STACK_LEVELS.findLast((candidate) => levels.includes(candidate)) ?? 'none';
  if (level === 'none') return;
  if (level === 'app') findChromium();
  if (reusesDevStack) return reuseDevStack(stack, level);

  requireEmulatorTools();
  await requireFreePorts(stack);
  console.log(`Starting the test stack (logs: ${getRunPath()})…`);
  await Promise.all([
    level === 'database' ? startEmulators(stack, { withFunctions: false }) : startBackend(stack),
    level === 'app' && startWebApp(stack),
  ]);
}
