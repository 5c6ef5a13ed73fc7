import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import { getRunPath } from '@/test/emulator/environment';

// The offset is in a file, because several processes read it and `now()` is synchronous.
const OFFSET_FILE = 'clock-offset';

function writeOffset(offsetMs: number): void {
  const temporaryPath = getRunPath(`${OFFSET_FILE}.${process.pid}`);
  writeFileSync(temporaryPath, String(offsetMs));
  renameSync(temporaryPath, getRunPath(OFFSET_FILE));
}

export function getStackTime(): number {
  return Date.now() + Number(readFileSync(getRunPath(OFFSET_FILE), 'utf8'));
}

/** Sets the clock of the functions and stand-ins, which keeps running from `time`. */
export function setStackTime(time: number): void {
  writeOffset(time - Date.now());
}

export function resetStackTime(): void {
  writeOffset(0);
}
