import { formatTime } from '@/lib/dateFormat';
import { pickupSlots, type SlotRules } from '@/lib/pickupSlots';
import { buildDailyHours } from '@/test/support/builders';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const FRIDAY_NIGHT = { openingHours: buildDailyHours('18:00', '02:00', [5]) };
const ALL_DAY = { openingHours: buildDailyHours('00:00', '24:00'), prepMinutes: 0 };

function getSlotTimes(date: string, time: string, overrides: Partial<SlotRules> = {}) {
  const rules = { openingHours: buildDailyHours('07:00', '18:00'), prepMinutes: 10, ...overrides };
  return pickupSlots(rules, Date.parse(`${date}T${time}+01:00`)).map(formatTime);
}

test('at 17:45:00 only 17:55 is left before closing at 18:00', () => {
  expect(getSlotTimes(FRIDAY, '17:45:00')).toEqual(['17:55']);
});

test.each(['17:45:01', '17:46', '17:58', '21:00'])('no slot is left at %s', (time) => {
  expect(getSlotTimes(FRIDAY, time)).toEqual([]);
});

test('before opening, the first slot is the opening time', () => {
  expect(getSlotTimes(FRIDAY, '06:10')[0]).toBe('07:00');
});

test('skips the gap between two windows', () => {
  const openingHours = [...buildDailyHours('08:00', '12:00'), ...buildDailyHours('14:00', '18:00')];
  expect(getSlotTimes(FRIDAY, '11:45', { openingHours }).slice(0, 2)).toEqual(['11:55', '14:00']);
});

test('a window that closes after midnight offers slots until 23:55', () => {
  expect(getSlotTimes(FRIDAY, '20:00', FRIDAY_NIGHT).at(-1)).toBe('23:55');
});

test('the hours after midnight belong to the next date', () => {
  const times = getSlotTimes(SATURDAY, '00:30', FRIDAY_NIGHT);
  expect([times[0], times.at(-1)]).toEqual(['00:40', '01:55']);
});

test('keeps slots on the grid when the hours are not', () => {
  const openingHours = buildDailyHours('07:03', '07:18');
  expect(getSlotTimes(FRIDAY, '06:00', { openingHours })).toEqual(['07:05', '07:10']);
});

test('a weekday without hours has no slots', () => {
  const openingHours = buildDailyHours('07:00', '18:00', [1, 2, 3, 4, 5]);
  expect(getSlotTimes(SATURDAY, '08:00', { openingHours })).toEqual([]);
});

test('a busy period blocks the slots before its end', () => {
  const busyUntil = Date.parse(`${FRIDAY}T08:31+01:00`);
  expect(getSlotTimes(FRIDAY, '08:01', { busyUntil })[0]).toBe('08:35');
});

test.each([
  ['2027-03-28T00:00+01:00', 23],
  ['2027-10-31T00:00+02:00', 25],
])('the day starting at %s has %i hours of slots', (midnight, hourCount) => {
  expect(pickupSlots(ALL_DAY, Date.parse(midnight))).toHaveLength(hourCount * 12);
});
