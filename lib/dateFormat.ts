import type { Language } from '@/types/user';

import { getBerlinDate, getBerlinMinutes, toClockTime } from './berlinTime';

const DATE_LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

const DATE_STYLES = {
  /** 5 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Tue 5 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 5 Jan 2027 */
  full: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 05.01.2027 */
  numeric: { day: '2-digit', month: '2-digit', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats an instant, a date (YYYY-MM-DD) or a month (YYYY-MM). */
export function formatDate(value: number | string, style: DateStyle, language: Language): string {
  const key = `${language}:${style}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
    formatter = new Intl.DateTimeFormat(DATE_LOCALES[language], options);
    formatters.set(key, formatter);
  }
  return formatter.format(new Date(typeof value === 'number' ? getBerlinDate(value) : value));
}

/** `weekday` is 1 (Monday) to 7 (Sunday). */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort',
  language: Language,
): string {
  // 1 January 2024 was a Monday.
  return formatDate(`2024-01-0${weekday}`, style, language);
}

/** Returns the Berlin time of `instant` as "HH:MM". */
export function formatTime(instant: number): string {
  return toClockTime(getBerlinMinutes(instant));
}
