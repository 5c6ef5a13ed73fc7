import { isHoliday } from 'feiertagejs';

import type { CafeSchedule, TimeWindow } from '@/types/cafe';
import type { StateCode } from '@/types/geo';

import {
  addDays,
  getBerlinDate,
  getBerlinInstant,
  getBerlinMinutes,
  getWeekday,
  MINUTES_PER_DAY,
  toMinutes,
} from './berlinTime';

/** Wall-clock minutes since midnight; `end` is exclusive. */
export interface MinuteRange {
  start: number;
  end: number;
}

type OpenState =
  /** `closesAt` is null if the café stays open through all of tomorrow. */
  { isOpen: true; closesAt: number | null } | { isOpen: false; opensAt: number | null };

const SUNDAY = 7;
const NEXT_OPENING_SEARCH_DAYS = 62;

// feiertagejs builds several Intl formatters per call, which is too slow for a list of cafés.
const holidayCache = new Map<string, boolean>();

export function isPublicHoliday(date: string, state: StateCode): boolean {
  const key = `${state}:${date}`;
  let result = holidayCache.get(key);
  if (result === undefined) {
    result = isHoliday(new Date(`${date}T12:00:00Z`), state);
    holidayCache.set(key, result);
  }
  return result;
}

/** Returns the windows that open on `date`. An exception overrides the holiday policy. */
export function getWindowsOpeningOn(schedule: CafeSchedule, date: string): TimeWindow[] {
  const { openingHours, hoursExceptions = [], holidayPolicy = 'as_usual', state } = schedule;
  const exception = hoursExceptions.find((candidate) => candidate.date === date);
  if (exception) return exception.windows;

  const usesHolidayHours = holidayPolicy !== 'as_usual' && !!state && isPublicHoliday(date, state);
  if (usesHolidayHours && holidayPolicy === 'closed') return [];
  const weekday = usesHolidayHours ? SUNDAY : getWeekday(date);
  return openingHours.filter((row) => row.weekday === weekday);
}

/** `end` exceeds 1440 for a window that closes after midnight. */
export function toMinuteRange({ opens, closes }: TimeWindow): MinuteRange {
  const start = toMinutes(opens);
  const end = toMinutes(closes);
  return { start, end: end > start ? end : end + MINUTES_PER_DAY };
}

function mergeRanges(ranges: MinuteRange[]): MinuteRange[] {
  const merged: MinuteRange[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    const previous = merged.at(-1);
    if (previous && range.start <= previous.end) previous.end = Math.max(previous.end, range.end);
    else merged.push({ ...range });
  }
  return merged;
}

/** Returns the sorted open ranges within `date`, including the tail of the previous night. */
export function getOpenRanges(schedule: CafeSchedule, date: string): MinuteRange[] {
  const overnightRanges = getWindowsOpeningOn(schedule, addDays(date, -1))
    .map(toMinuteRange)
    .filter(({ end }) => end > MINUTES_PER_DAY)
    .map(({ end }) => ({ start: 0, end: end - MINUTES_PER_DAY }));
  const sameDayRanges = getWindowsOpeningOn(schedule, date)
    .map(toMinuteRange)
    .map(({ start, end }) => ({ start, end: Math.min(end, MINUTES_PER_DAY) }));
  return mergeRanges([...overnightRanges, ...sameDayRanges]);
}

/** Returns the start of the first open range after `now`, or null if there is none soon. */
export function findNextOpening(schedule: CafeSchedule, now: number): number | null {
  const today = getBerlinDate(now);
  for (let dayOffset = 0; dayOffset <= NEXT_OPENING_SEARCH_DAYS; dayOffset++) {
    const date = addDays(today, dayOffset);
    const opensAt = getOpenRanges(schedule, date)
      .map(({ start }) => getBerlinInstant(date, start))
      .find((instant) => instant > now);
    if (opensAt !== undefined) return opensAt;
  }
  return null;
}

export function getOpenState(schedule: CafeSchedule, now: number): OpenState {
  const today = getBerlinDate(now);
  const minutes = getBerlinMinutes(now);
  const current = getOpenRanges(schedule, today).find(
    ({ start, end }) => start <= minutes && minutes < end,
  );
  if (!current) return { isOpen: false, opensAt: findNextOpening(schedule, now) };

  const tomorrow = addDays(today, 1);
  const continuation =
    current.end === MINUTES_PER_DAY &&
    getOpenRanges(schedule, tomorrow).find(({ start }) => start === 0);
  if (!continuation) return { isOpen: true, closesAt: getBerlinInstant(today, current.end) };
  if (continuation.end === MINUTES_PER_DAY) return { isOpen: true, closesAt: null };
  return { isOpen: true, closesAt: getBerlinInstant(tomorrow, continuation.end) };
}
