import { findNextOpening, getOpenRanges, getOpenState } from '@/lib/openingHours';
import { buildDailyHours } from '@/test/support/builders';

const openingHours = [
  ...buildDailyHours('07:00', '18:00', [1, 2, 3, 4, 5]),
  ...buildDailyHours('10:00', '14:00', [7]),
];
const WEEKDAY_RANGES = [{ start: 420, end: 1080 }];
const SUNDAY_RANGES = [{ start: 600, end: 840 }];
/** A Wednesday, and a public holiday in Bavaria but not in Saxony. */
const EPIPHANY = '2027-01-06';

const toInstant = (localTime: string) => Date.parse(`${localTime}+01:00`);

describe('getOpenRanges', () => {
  test.each([
    ['as_usual', 'BY', WEEKDAY_RANGES],
    ['as_sunday', 'BY', SUNDAY_RANGES],
    ['closed', 'BY', []],
    ['closed', 'SN', WEEKDAY_RANGES],
  ] as const)('applies the holiday policy %s in %s', (holidayPolicy, state, expected) => {
    expect(getOpenRanges({ openingHours, holidayPolicy, state }, EPIPHANY)).toEqual(expected);
  });

  test('a date exception overrides the holiday policy', () => {
    const hoursExceptions = [{ date: EPIPHANY, windows: [{ opens: '09:00', closes: '11:00' }] }];
    const schedule = {
      openingHours,
      hoursExceptions,
      holidayPolicy: 'closed',
      state: 'BY',
    } as const;
    expect(getOpenRanges(schedule, EPIPHANY)).toEqual([{ start: 540, end: 660 }]);
  });

  test("merges the previous night's hours with an adjoining window", () => {
    const schedule = {
      openingHours: [
        ...buildDailyHours('20:00', '06:00', [7]),
        ...buildDailyHours('06:00', '09:00', [1]),
      ],
    };
    expect(getOpenRanges(schedule, '2027-01-11')).toEqual([{ start: 0, end: 540 }]);
  });
});

describe('getOpenState', () => {
  test('reports the closing time while open', () => {
    expect(getOpenState({ openingHours }, toInstant('2027-01-08T07:00'))).toEqual({
      isOpen: true,
      closesAt: toInstant('2027-01-08T18:00'),
    });
  });

  test('reports the next opening, past a closed day, from the closing time on', () => {
    expect(getOpenState({ openingHours }, toInstant('2027-01-08T18:00'))).toEqual({
      isOpen: false,
      opensAt: toInstant('2027-01-10T10:00'),
    });
  });

  test('reports a closing time after midnight', () => {
    const schedule = { openingHours: buildDailyHours('18:00', '02:00') };
    expect(getOpenState(schedule, toInstant('2027-01-08T23:00'))).toEqual({
      isOpen: true,
      closesAt: toInstant('2027-01-09T02:00'),
    });
  });

  test('reports no closing time for a café that never closes', () => {
    const schedule = { openingHours: buildDailyHours('00:00', '24:00') };
    expect(getOpenState(schedule, toInstant('2027-01-08T23:00'))).toEqual({
      isOpen: true,
      closesAt: null,
    });
  });
});

test('a café without hours has no next opening', () => {
  expect(findNextOpening({ openingHours: [] }, toInstant('2027-01-08T08:00'))).toBeNull();
});
