import { z } from 'zod/v3';

import type { HoursException, OpeningHours, TimeWindow } from '@/types/cafe';

import { withReason } from '../api/fields';
import { addDays, MINUTES_PER_DAY } from '../berlinTime';
import { toMinuteRange } from '../openingHours';
import { parseTime } from './parseTime';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const MAX_WINDOWS_PER_DAY = 4;

const timeSchema = z
  .string()
  .transform(parseTime)
  .pipe(z.string(withReason('time_invalid')));

/** Parses typed times. Closing at midnight is always stored as "24:00". */
export const windowFieldsSchema = z.object({
  opens: timeSchema.refine((time) => time !== '24:00', withReason('time_invalid')),
  closes: timeSchema.transform((time) => (time === '00:00' ? '24:00' : time)),
});

interface WindowConflict {
  index: number;
  reason: 'hours_empty_window' | 'hours_overlap' | 'hours_overlap_overnight';
}

/** Returns the first invalid window of one day. Windows may touch: 08–12 and 12–18 are valid. */
function findWindowConflict(
  windows: readonly TimeWindow[],
  previousDayWindows: readonly TimeWindow[] = [],
): WindowConflict | null {
  const ranges = windows.map(toMinuteRange);
  const overnightEnds = previousDayWindows.map(
    (window) => toMinuteRange(window).end - MINUTES_PER_DAY,
  );
  for (const [index, { start, end }] of ranges.entries()) {
    if (windows[index]?.opens === windows[index]?.closes) {
      return { index, reason: 'hours_empty_window' };
    }
    if (ranges.slice(0, index).some((other) => start < other.end && other.start < end)) {
      return { index, reason: 'hours_overlap' };
    }
    if (overnightEnds.some((overnightEnd) => start < overnightEnd)) {
      return { index, reason: 'hours_overlap_overnight' };
    }
  }
  return null;
}

/** Adds an issue at the conflicting window's `opens` field, below `path`. */
export function validateWindows(
  context: z.RefinementCtx,
  path: (string | number)[],
  windows: readonly TimeWindow[],
  previousDayWindows?: readonly TimeWindow[],
): void {
  const conflict = findWindowConflict(windows, previousDayWindows);
  if (!conflict) return;
  context.addIssue({
    code: 'custom',
    ...withReason(conflict.reason),
    path: [...path, conflict.index, 'opens'],
  });
}

export function sortWindows<Window extends TimeWindow>(windows: readonly Window[]): Window[] {
  return [...windows].sort((left, right) => left.opens.localeCompare(right.opens));
}

/** Returns seven sorted lists of rows, Monday first. */
export function groupByWeekday(openingHours: readonly OpeningHours[]): OpeningHours[][] {
  return WEEKDAYS.map((weekday) =>
    sortWindows(openingHours.filter((row) => row.weekday === weekday)),
  );
}

/** Sorts by date and drops past dates. Yesterday's still determines the hours after midnight. */
export function filterCurrentExceptions(
  exceptions: readonly HoursException[],
  today: string,
): HoursException[] {
  return exceptions
    .filter(({ date }) => date >= addDays(today, -1))
    .sort((left, right) => left.date.localeCompare(right.date));
}
