import { DAY_MS } from './berlinTime';

/** Two YYYY-MM-DD dates, both included. */
export interface DateRange {
  startsAt: string;
  endsAt: string;
}

/** Returns 0 if a date is incomplete or `endsAt` is before `startsAt`. */
export function countDays({ startsAt, endsAt }: DateRange): number {
  const dayCount = (Date.parse(endsAt) - Date.parse(startsAt)) / DAY_MS + 1;
  return dayCount >= 1 ? dayCount : 0;
}

/** Moves `endsAt` too if the range is a single day or would end before `startsAt`. */
export function moveRangeStart(range: DateRange, startsAt: string): DateRange {
  const movesEnd = range.startsAt === range.endsAt || range.endsAt < startsAt;
  return { startsAt, endsAt: movesEnd ? startsAt : range.endsAt };
}
