import fc from 'fast-check';

import {
  addDays,
  addMonths,
  getBerlinDate,
  getBerlinInstant,
  getBerlinMinutes,
  getBerlinMonth,
  getWeekday,
  toClockTime,
  toMinutes,
} from '@/lib/berlinTime';

test('the date and time of any instant agree with Intl', () => {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Berlin',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2035, 0) }), (instant) => {
      const wallClock = `${getBerlinDate(instant)} ${toClockTime(getBerlinMinutes(instant))}`;
      expect(wallClock).toBe(formatter.format(instant));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['2027-03-28', '01:59', '+01:00'],
  ['2027-03-28', '03:00', '+02:00'],
  ['2027-10-31', '01:59', '+02:00'],
  ['2027-10-31', '03:00', '+01:00'],
])('%s %s, next to a clock change, has the offset %s', (date, time, offset) => {
  expect(getBerlinInstant(date, toMinutes(time))).toBe(Date.parse(`${date}T${time}${offset}`));
});

test('a month begins at midnight in Berlin, not in UTC', () => {
  expect(getBerlinMonth(Date.parse('2026-12-31T23:00:00Z'))).toBe('2027-01');
});

test('Monday is 1 and Sunday is 7', () => {
  expect(['2027-01-04', '2027-01-10'].map(getWeekday)).toEqual([1, 7]);
});

test('addDays reaches a leap day', () => {
  expect(addDays('2028-03-01', -1)).toBe('2028-02-29');
});

test('addMonths crosses a year', () => {
  expect(addMonths('2027-01', -2)).toBe('2026-11');
});

test('the end of the day is 24:00', () => {
  expect(toClockTime(toMinutes('24:00'))).toBe('24:00');
});
