import { moveRangeStart } from '@/lib/dateRange';
import { exceptionRangesSchema, groupIntoRanges } from '@/lib/hours/exceptionRanges';

function buildClosure(startsAt: string, endsAt: string) {
  return { startsAt, endsAt, windows: [] };
}

function getFirstIssue(ranges: unknown[]) {
  return exceptionRangesSchema.safeParse(ranges).error?.issues[0];
}

describe('exceptionRangesSchema', () => {
  test('returns one exception per date across a clock change', () => {
    const exceptions = exceptionRangesSchema.parse([buildClosure('2027-03-27', '2027-03-29')]);
    expect(exceptions.map(({ date }) => date)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
  });

  test('refuses an end before the start', () => {
    expect(getFirstIssue([buildClosure('2027-08-02', '2027-08-01')])).toMatchObject({
      path: [0, 'endsAt'],
      message: 'end_before_start',
    });
  });

  test('refuses an incomplete date', () => {
    expect(getFirstIssue([buildClosure('', '2027-08-01')])).toMatchObject({
      path: [0, 'startsAt'],
      message: 'date_invalid',
    });
  });

  test('refuses an invalid time at its field', () => {
    const range = {
      startsAt: '2027-08-01',
      endsAt: '2027-08-02',
      windows: [{ opens: '8', closes: '25' }],
    };
    expect(getFirstIssue([range])).toMatchObject({
      path: [0, 'windows', 0, 'closes'],
      message: 'time_invalid',
    });
  });

  test('refuses ranges that share a date', () => {
    const ranges = [
      buildClosure('2027-08-01', '2027-08-14'),
      buildClosure('2027-07-30', '2027-08-01'),
    ];
    expect(getFirstIssue(ranges)).toMatchObject({
      path: [1, 'startsAt'],
      message: 'exception_date_repeated',
    });
  });

  test('accepts 40 dates', () => {
    expect(exceptionRangesSchema.parse([buildClosure('2027-08-01', '2027-09-09')])).toHaveLength(
      40,
    );
  });

  test('refuses 41 dates', () => {
    expect(getFirstIssue([buildClosure('2027-08-01', '2027-09-10')])).toMatchObject({ path: [] });
  });
});

describe('groupIntoRanges', () => {
  test('restores the saved ranges', () => {
    const ranges = [
      buildClosure('2027-08-01', '2027-08-14'),
      buildClosure('2027-08-16', '2027-08-16'),
    ];
    expect(groupIntoRanges(exceptionRangesSchema.parse(ranges))).toEqual(ranges);
  });

  test('separates consecutive dates with different hours', () => {
    const exceptions = [
      { date: '2027-12-24', windows: [{ opens: '08:00', closes: '12:00' }] },
      { date: '2027-12-25', windows: [] },
    ];
    expect(groupIntoRanges(exceptions)).toHaveLength(2);
  });
});

describe('moveRangeStart', () => {
  test.each([
    ['keeps a later end', '2027-08-14', '2027-08-03', '2027-08-14'],
    ['moves an end that would be before the start', '2027-08-14', '2027-08-20', '2027-08-20'],
    ['keeps a single day single', '2027-08-01', '2027-07-20', '2027-07-20'],
  ])('%s', (_name, endsAt, newStart, expectedEnd) => {
    expect(moveRangeStart({ startsAt: '2027-08-01', endsAt }, newStart).endsAt).toBe(expectedEnd);
  });
});
