import { z } from 'zod/v3';

import { type Cafe, type HolidayPolicy, holidayPolicySchema, type TimeWindow } from '@/types/cafe';

import type { DateRange } from '../dateRange';
import { exceptionRangesSchema, groupIntoRanges } from './exceptionRanges';
import { addDays } from '../berlinTime';
import { hasHours } from '../cafe/setup';
import { getOpenRanges, type MinuteRange } from '../openingHours';
import {
  filterCurrentExceptions,
  groupByWeekday,
  validateWindows,
  windowFieldsSchema,
} from './windowRules';

const ANY_MONDAY = '2024-01-01';
const DEFAULT_WINDOW: TimeWindow = { opens: '08:00', closes: '18:00' };
const SUGGESTED_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, ...DEFAULT_WINDOW }));

/** A closed day keeps its typed windows, so that switching it back on restores them. */
interface DayValues {
  isOpen: boolean;
  windows: TimeWindow[];
}

export interface HoursValues {
  /** Seven entries, Monday first. */
  days: DayValues[];
  exceptions: (DayValues & DateRange)[];
  holidayPolicy: HolidayPolicy;
}

function getOpenWindows({ isOpen, windows }: DayValues): TimeWindow[] {
  return isOpen ? windows : [];
}

const daysSchema = z
  .array(z.object({ windows: z.array(windowFieldsSchema) }))
  .superRefine((days, context) =>
    days.forEach(({ windows }, index) =>
      validateWindows(context, [index, 'windows'], windows, days.at(index - 1)?.windows),
    ),
  );

/** Validates the form, with issues at its field paths, and returns a `saveCafeHours` request. */
export const hoursFormSchema = z
  .custom<HoursValues>()
  .transform(({ days, exceptions, holidayPolicy }) => ({
    days: days.map((day) => ({ windows: getOpenWindows(day) })),
    exceptions: exceptions.map((range) => ({ ...range, windows: getOpenWindows(range) })),
    holidayPolicy,
  }))
  .pipe(
    z.object({
      days: daysSchema,
      exceptions: exceptionRangesSchema,
      holidayPolicy: holidayPolicySchema,
    }),
  )
  .transform(({ days, exceptions, holidayPolicy }) => ({
    openingHours: days.flatMap(({ windows }, index) =>
      windows.map((window) => ({ weekday: index + 1, ...window })),
    ),
    hoursExceptions: exceptions,
    holidayPolicy,
  }));

function createDayValues(windows: readonly TimeWindow[]): DayValues {
  const isOpen = windows.length > 0;
  return {
    isOpen,
    windows: (isOpen ? windows : [DEFAULT_WINDOW]).map(({ opens, closes }) => ({ opens, closes })),
  };
}

export function createHoursValues(cafe: Cafe, today: string): HoursValues {
  const ranges = groupIntoRanges(filterCurrentExceptions(cafe.hoursExceptions, today));
  return {
    days: groupByWeekday(hasHours(cafe) ? cafe.openingHours : SUGGESTED_HOURS).map(createDayValues),
    exceptions: ranges.map((range) => ({ ...range, ...createDayValues(range.windows) })),
    holidayPolicy: cafe.holidayPolicy,
  };
}

/** Returns a closed day after the last listed date. */
export function createNextException(
  exceptions: HoursValues['exceptions'],
  today: string,
): HoursValues['exceptions'][number] {
  const lastDate = exceptions.reduce(
    (latest, { endsAt }) => (endsAt > latest ? endsAt : latest),
    today,
  );
  const date = addDays(lastDate, 1);
  return { startsAt: date, endsAt: date, ...createDayValues([]) };
}

/** Returns the closing time of a typed window that ends after midnight, and otherwise null. */
export function getOvernightClosingTime(typedWindow: TimeWindow): string | null {
  const window = windowFieldsSchema.safeParse(typedWindow).data;
  return window && window.closes < window.opens ? window.closes : null;
}

/** Returns each weekday's open ranges, Monday first. Windows that do not parse are left out. */
export function getWeeklyRanges(days: HoursValues['days']): MinuteRange[][] {
  const openingHours = days.flatMap((day, index) =>
    getOpenWindows(day)
      .flatMap((window) => windowFieldsSchema.safeParse(window).data ?? [])
      .map((window) => ({ weekday: index + 1, ...window })),
  );
  return days.map((_, index) => getOpenRanges({ openingHours }, addDays(ANY_MONDAY, index)));
}
