import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

// Instants are epoch milliseconds, dates are "YYYY-MM-DD" and months are "YYYY-MM". Only this
// module converts between them, and it never reads the device's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MINUTES_PER_DAY = 24 * 60;

// One Intl lookup costs more than computing a day's slots.
const offsetMsByDay = new Map<number, number>();

function getOffsetMs(instant: number): number {
  // EU clocks change at 01:00 UTC, so the offset is constant from then until the next 01:00 UTC.
  const dayIndex = Math.floor((instant - HOUR_MS) / DAY_MS);
  let offsetMs = offsetMsByDay.get(dayIndex);
  if (offsetMs === undefined) {
    // Sampled at noon, because `getTimezoneOffset` is wrong in the hours around a change.
    offsetMs = getTimezoneOffset('Europe/Berlin', dayIndex * DAY_MS + 12 * HOUR_MS);
    offsetMsByDay.set(dayIndex, offsetMs);
  }
  return offsetMs;
}

/** Returns a Date whose UTC fields are the Berlin wall-clock time of `instant`. */
function toWallClock(instant: number): Date {
  return new Date(instant + getOffsetMs(instant));
}

export function getBerlinDate(instant: number): string {
  return toWallClock(instant).toISOString().slice(0, 10);
}

export function getBerlinMonth(instant: number): string {
  return getBerlinDate(instant).slice(0, 7);
}

/** Returns the wall-clock minutes since midnight. */
export function getBerlinMinutes(instant: number): number {
  const wallClock = toWallClock(instant);
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes();
}

/** Returns the instant at which the wall clock shows `minutes` after midnight on `date`. */
export function getBerlinInstant(date: string, minutes = 0): number {
  const wallClockMs = Date.parse(date) + minutes * MINUTE_MS;
  const standardTimeInstant = wallClockMs - HOUR_MS;
  return wallClockMs - getOffsetMs(wallClockMs - getOffsetMs(standardTimeInstant));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay() || 7;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function addMonths(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 7);
}

/** Converts "HH:MM" to minutes since midnight. */
export function toMinutes(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3, 5));
}

/** Converts minutes since midnight to "HH:MM"; 1440 gives "24:00". */
export function toClockTime(minutes: number): string {
  const hourText = String(Math.floor(minutes / 60)).padStart(2, '0');
  return `${hourText}:${String(minutes % 60).padStart(2, '0')}`;
}
