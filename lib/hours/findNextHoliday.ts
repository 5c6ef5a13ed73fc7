import { getHolidays } from 'feiertagejs';

import type { StateCode } from '@/types/geo';

/** Returns the first public holiday of `state` on or after `today`. */
export function findNextHoliday(today: string, state: StateCode): string {
  const year = Number(today.slice(0, 4));
  const holiday = getHolidays(year, state).find(({ dateString }) => dateString >= today);
  return holiday?.dateString ?? `${year + 1}-01-01`;
}
