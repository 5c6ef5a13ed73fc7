import { toClockTime } from '../berlinTime';
import type { MinuteRange } from '../openingHours';

/** "07–18", or "07:30–18:00" if either end is not a full hour. */
export function formatCompactRange({ start, end }: MinuteRange): string {
  const rangeText = `${toClockTime(start)}–${toClockTime(end)}`;
  return start % 60 === 0 && end % 60 === 0 ? rangeText.replaceAll(':00', '') : rangeText;
}
