import type { Cafe, CafeSchedule } from '@/types/cafe';

import {
  addDays,
  getBerlinDate,
  getBerlinInstant,
  getBerlinMinutes,
  MINUTE_MS,
} from './berlinTime';
import { getOpenRanges } from './openingHours';

const SLOT_MINUTES = 5;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;

export type SlotRules = CafeSchedule & Pick<Cafe, 'prepMinutes'> & Partial<Pick<Cafe, 'busyUntil'>>;

/**
 * Returns today's remaining pickup times as epoch milliseconds: on the 5-minute grid, at least
 * `prepMinutes` after `now`, and at least 5 minutes before closing.
 */
export function pickupSlots(cafe: SlotRules, now: number | Date): number[] {
  const nowMs = Number(now);
  const today = getBerlinDate(nowMs);
  const openRanges = getOpenRanges(cafe, today);
  const earliest = Math.max(nowMs + cafe.prepMinutes * MINUTE_MS, cafe.busyUntil ?? 0);
  const midnight = getBerlinInstant(addDays(today, 1));

  // Iterating over instants, not wall-clock times, covers the 23- and 25-hour days.
  const slots: number[] = [];
  for (let slot = Math.ceil(earliest / SLOT_MS) * SLOT_MS; slot < midnight; slot += SLOT_MS) {
    const minutes = getBerlinMinutes(slot);
    if (openRanges.some(({ start, end }) => start <= minutes && minutes <= end - SLOT_MINUTES)) {
      slots.push(slot);
    }
  }
  return slots;
}
