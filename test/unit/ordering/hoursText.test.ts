import { formatOpenRanges } from '@/lib/ordering/hoursText';

test('full hours are written without minutes', () => {
  expect(formatOpenRanges([{ start: 0, end: 1440 }])).toBe('00–24');
});

test('one half hour gives all ranges their minutes', () => {
  const ranges = [
    { start: 450, end: 720 },
    { start: 840, end: 1080 },
  ];
  expect(formatOpenRanges(ranges)).toBe('07:30–12:00\n14:00–18:00');
});
