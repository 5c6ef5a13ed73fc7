import { z } from 'zod/v3';

import type { HoursException, TimeWindow } from '@/types/cafe';

import { calendarDateSchema, MAX_HOURS_EXCEPTIONS } from '../api/cafes';
import { withReason } from '../api/fields';
import { createRange, sumBy } from '../arrays';
import { addDays } from '../berlinTime';
import { countDays, type DateRange } from '../dateRange';
import { validateWindows, windowFieldsSchema } from './windowRules';

/** Consecutive dates with the same hours. The café document stores one exception per date. */
interface ExceptionRange extends DateRange {
  windows: TimeWindow[];
}

function formatWindows(windows: readonly TimeWindow[]): string {
  return windows.map(({ opens, closes }) => `${opens}-${closes}`).join();
}

/** `exceptions` must be sorted by date. */
export function groupIntoRanges(exceptions: readonly HoursException[]): ExceptionRange[] {
  const ranges: ExceptionRange[] = [];
  for (const { date, windows } of exceptions) {
    const lastRange = ranges.at(-1);
    const continuesLastRange =
      lastRange?.endsAt === addDays(date, -1) &&
      formatWindows(lastRange.windows) === formatWindows(windows);
    if (continuesLastRange) lastRange.endsAt = date;
    else ranges.push({ startsAt: date, endsAt: date, windows });
  }
  return ranges;
}

function expandRange(range: ExceptionRange): HoursException[] {
  return createRange(countDays(range)).map((dayOffset) => ({
    date: addDays(range.startsAt, dayOffset),
    windows: range.windows,
  }));
}

export function exceedsExceptionLimit(ranges: readonly DateRange[]): boolean {
  return sumBy(ranges, countDays) > MAX_HOURS_EXCEPTIONS;
}

function validateNoOverlap(ranges: readonly DateRange[], context: z.RefinementCtx): void {
  const overlapIndex = ranges.findIndex(({ startsAt, endsAt }, index) =>
    ranges.slice(0, index).some((other) => startsAt <= other.endsAt && other.startsAt <= endsAt),
  );
  if (overlapIndex === -1) return;
  context.addIssue({
    code: 'custom',
    ...withReason('exception_date_repeated'),
    path: [overlapIndex, 'startsAt'],
  });
}

const rangeSchema = z
  .object({
    startsAt: calendarDateSchema,
    endsAt: calendarDateSchema,
    windows: z.array(windowFieldsSchema),
  })
  .superRefine(({ windows }, context) => validateWindows(context, ['windows'], windows))
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, {
    ...withReason('end_before_start'),
    path: ['endsAt'],
  });

/** Validates the form's ranges and returns one exception per date. */
export const exceptionRangesSchema = z
  .array(rangeSchema)
  .superRefine(validateNoOverlap)
  .refine((ranges) => !exceedsExceptionLimit(ranges))
  .transform((ranges) => ranges.flatMap(expandRange));
