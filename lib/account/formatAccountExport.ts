import type { AccountExport } from '../api/accounts';

function toIsoTime(instant: number): string {
  return new Date(instant).toISOString();
}

function replaceInstants(key: string, value: unknown): unknown {
  if (key === 'statusTimes') {
    const entries = Object.entries(value as Record<string, number>);
    return Object.fromEntries(entries.map(([status, instant]) => [status, toIsoTime(instant)]));
  }
  return typeof value === 'number' && /(At|Until)$/.test(key) ? toIsoTime(value) : value;
}

/** Returns indented JSON with ISO 8601 times in place of epoch milliseconds. */
export function formatAccountExport({ records, ...header }: AccountExport): string {
  return JSON.stringify({ ...header, ...records }, replaceInstants, 2);
}
