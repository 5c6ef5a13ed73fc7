import { findNextHoliday } from '@/lib/hours/findNextHoliday';
import {
  createHoursValues,
  getWeeklyRanges,
  hoursFormSchema,
  type HoursValues,
} from '@/lib/hours/hoursForm';
import { parseTime } from '@/lib/hours/parseTime';
import { WEEKDAYS } from '@/lib/hours/windowRules';
import { buildCafe, buildDailyHours } from '@/test/support/builders';

function buildValues(windowsByWeekday: Record<number, [string, string][]>): HoursValues {
  return {
    days: WEEKDAYS.map((weekday) => ({
      isOpen: weekday in windowsByWeekday,
      windows: (windowsByWeekday[weekday] ?? [['', '']]).map(([opens, closes]) => ({
        opens,
        closes,
      })),
    })),
    exceptions: [],
    holidayPolicy: 'as_usual',
  };
}

function getIssues(values: HoursValues) {
  const { error } = hoursFormSchema.safeParse(values);
  return error?.issues.map(({ path, message }) => [path.join('.'), message]) ?? [];
}

describe('parseTime', () => {
  test.each([
    ['7', '07:00'],
    ['7:30', '07:30'],
    ['07.30', '07:30'],
    ['7,30', '07:30'],
    ['730', '07:30'],
    [' 18 Uhr ', '18:00'],
    ['18h', '18:00'],
    ['6:30 PM', '18:30'],
    ['12am', '00:00'],
    ['24', '24:00'],
  ])('%j is %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  test.each(['', '7.5', '7:60', '24:30', '25', '-7', '7-18', '13pm', 'noon'])(
    '%j is refused',
    (text) => {
      expect(parseTime(text)).toBeNull();
    },
  );
});

describe('the hours form', () => {
  test('returns a row for each window of an open day and ignores closed days', () => {
    const values = buildValues({
      2: [
        ['7', '12.30'],
        ['14', '18'],
      ],
    });
    expect(hoursFormSchema.parse(values).openingHours).toEqual([
      { weekday: 2, opens: '07:00', closes: '12:30' },
      { weekday: 2, opens: '14:00', closes: '18:00' },
    ]);
  });

  test('stores closing at midnight as 24:00', () => {
    const { openingHours } = hoursFormSchema.parse(buildValues({ 1: [['0', '0']] }));
    expect(openingHours).toEqual([{ weekday: 1, opens: '00:00', closes: '24:00' }]);
  });

  test('accepts adjacent windows', () => {
    expect(
      getIssues(
        buildValues({
          5: [
            ['8', '12'],
            ['12', '2'],
          ],
          6: [['2', '6']],
        }),
      ),
    ).toEqual([]);
  });

  test('reports an invalid time at its field', () => {
    expect(getIssues(buildValues({ 1: [['7', '25']] }))).toEqual([
      ['days.0.windows.0.closes', 'time_invalid'],
    ]);
  });

  test('reports an overlap at the second window', () => {
    const values = buildValues({
      3: [
        ['12', '18'],
        ['8', '13'],
      ],
    });
    expect(getIssues(values)).toEqual([['days.2.windows.1.opens', 'hours_overlap']]);
  });

  test('reports an overlap of Sunday night with Monday morning', () => {
    const values = buildValues({ 7: [['18', '7']], 1: [['6', '12']] });
    expect(getIssues(values)).toEqual([['days.0.windows.0.opens', 'hours_overlap_overnight']]);
  });

  test('refuses equal opening and closing times', () => {
    expect(getIssues(buildValues({ 1: [['7', '07:00']] }))).toEqual([
      ['days.0.windows.0.opens', 'hours_empty_window'],
    ]);
  });

  test('refuses a repeated exception date', () => {
    const range = { startsAt: '2027-02-01', endsAt: '2027-02-01', isOpen: false, windows: [] };
    const values = { ...buildValues({}), exceptions: [range, range] };
    expect(getIssues(values)).toEqual([['exceptions.1.startsAt', 'exception_date_repeated']]);
  });

  test('returns saved hours unchanged', () => {
    const schedule = {
      openingHours: buildDailyHours('18:00', '02:00', [5, 6]),
      hoursExceptions: [{ date: '2027-02-01', windows: [] }],
      holidayPolicy: 'closed' as const,
    };
    expect(hoursFormSchema.parse(createHoursValues(buildCafe(schedule), '2027-01-08'))).toEqual(
      schedule,
    );
  });

  test('charts the hours after Sunday midnight on Monday', () => {
    const [mondayRanges] = getWeeklyRanges(buildValues({ 7: [['18', '2']] }).days);
    expect(mondayRanges).toEqual([{ start: 0, end: 120 }]);
  });
});

test.each([
  ['2027-01-02', 'BY', '2027-01-06'],
  ['2027-01-02', 'SN', '2027-03-26'],
  ['2027-12-27', 'SN', '2028-01-01'],
] as const)('the first holiday from %s in %s is %s', (today, state, expectedDate) => {
  expect(findNextHoliday(today, state)).toBe(expectedDate);
});
