import { MINUTES_PER_DAY, toClockTime } from '../berlinTime';

/** Captures hours, minutes and a suffix. A German decimal keypad offers only the comma. */
const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,h]? ?(\d{2}))? ?(uhr|h|am|pm)?$/;

/**
 * Parses a typed time, such as "7", "7:30", "07.30", "730" or "7 Uhr", to "HH:MM". Returns null
 * for anything else, including "7.5", which could mean 07:05, 07:30 or 07:50.
 */
export function parseTime(text: string): string | null {
  const match = TIME_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!match) return null;
  const [, hourText, minuteText = '0', suffix] = match;
  let hours = Number(hourText);
  const minutes = Number(minuteText);

  if (suffix === 'am' || suffix === 'pm') {
    if (hours < 1 || hours > 12) return null;
    hours = (hours % 12) + (suffix === 'pm' ? 12 : 0);
  }
  const totalMinutes = hours * 60 + minutes;
  return minutes < 60 && totalMinutes <= MINUTES_PER_DAY ? toClockTime(totalMinutes) : null;
}
