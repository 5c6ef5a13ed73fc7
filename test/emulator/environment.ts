import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { CommandError } from '@/scripts/command';

import { describeStack, LOOPBACK_HOST, type Stack } from './stack';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const DEFAULT_PORT_BASE = 19000;
/** Tests have their own ports, so they can run beside `npm run dev` without touching its data. */
const PORT_OFFSETS = { dev: 0, test: 20 };

type StackName = keyof typeof PORT_OFFSETS;

function readPortBase(): number {
  const value = process.env.VORBOHNE_PORT_BASE || DEFAULT_PORT_BASE;
  const portBase = Number(value);
  if (!Number.isInteger(portBase) || portBase < 1024 || portBase > 65000) {
    throw new CommandError(`VORBOHNE_PORT_BASE must be an integer from 1024 to 65000: "${value}"`);
  }
  return portBase;
}

/** Points this process and its children at a stack, and disables the tools' outside requests. */
export function selectStack(name: StackName, host = LOOPBACK_HOST): Stack {
  const stack = describeStack(`http://${host}:${readPortBase() + PORT_OFFSETS[name]}`);
  Object.assign(process.env, {
    VORBOHNE_STACK_URL: stack.appUrl,
    VORBOHNE_STACK_NAME: name,
    VORBOHNE_RUN_DIRECTORY: path.join(ROOT_DIRECTORY, '.run', `${name}-${stack.ports.app}`),
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${stack.ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${stack.ports.auth}`,
    // firebase-admin probes Google's metadata server unless both of these are set.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${stack.ports.metadata}`,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_WEB_SETUP: '0',
  });
  mkdirSync(getRunPath(), { recursive: true });
  return stack;
}

/** Returns the stack that this process, or its parent, selected. */
export function getStack(): Stack {
  const appUrl = process.env.VORBOHNE_STACK_URL;
  if (!appUrl) throw new Error('VORBOHNE_STACK_URL is not set; run this through its npm script');
  return describeStack(appUrl);
}

export function getStackName(): StackName {
  return process.env.VORBOHNE_STACK_NAME as StackName;
}

/** Returns a path in the selected stack's git-ignored directory. */
export function getRunPath(...segments: string[]): string {
  // `ROOT_DIRECTORY` is wrong inside the bundled functions, so the path comes from the parent.
  return path.join(process.env.VORBOHNE_RUN_DIRECTORY as string, ...segments);
}
