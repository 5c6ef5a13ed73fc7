import { toClockTime } from '../berlinTime';
import type { MinuteRange } from '../openingHours';

/** One line per range: "07–18" if all are full hours, otherwise "07:30–18:00". */
export function formatOpenRanges(ranges: readonly MinuteRange[]): string {
  const text = ranges
    .map(({ start, end }) => `${toClockTime(start)}–${toClockTime(end)}`)
    .join('\n');
  const areFullHours = ranges.every(({ start, end }) => start % 60 === 0 && end % 60 === 0);
  return areFullHours ? text.replaceAll(':00', '') : text;
}
