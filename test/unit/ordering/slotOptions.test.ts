import { getBerlinInstant, toMinutes } from '@/lib/berlinTime';
import { formatTime } from '@/lib/dateFormat';
import {
  createSlotOptions,
  resolveSlot,
  selectQuickSlots,
  type SlotOption,
} from '@/lib/ordering/slotOptions';
import { buildCafe, DEFAULT_NOW } from '@/test/support/builders';

const toInstant = (time: string) => getBerlinInstant('2027-01-08', toMinutes(time));
const buildOptions = (fullTimes: string[] = []) =>
  createSlotOptions(buildCafe(), fullTimes.map(toInstant), DEFAULT_NOW);
const formatFirstTimes = (options: SlotOption[]) =>
  options.slice(0, 3).map(({ pickupAt }) => formatTime(pickupAt));

test('without a choice, the earliest slot that is not full is selected', () => {
  expect(resolveSlot(buildOptions(['08:10']), null)).toBe(toInstant('08:15'));
});

test('a chosen slot that has passed moves to the earliest', () => {
  expect(resolveSlot(buildOptions(), toInstant('08:05'))).toBe(toInstant('08:10'));
});

test('a chosen slot that is full moves to the next one', () => {
  expect(resolveSlot(buildOptions(['12:00']), toInstant('12:00'))).toBe(toInstant('12:05'));
});

test('a full last slot does not move to an earlier time', () => {
  expect(resolveSlot(buildOptions(['17:55']), toInstant('17:55'))).toBeNull();
});

test('the row keeps the earliest slot in front of a later hour', () => {
  expect(formatFirstTimes(selectQuickSlots(buildOptions(), toInstant('14:35')))).toEqual([
    '08:10',
    '14:35',
    '14:40',
  ]);
});

test('the row shows at most two full slots before the earliest', () => {
  const options = buildOptions(['08:10', '08:15', '08:20', '08:25']);
  expect(formatFirstTimes(selectQuickSlots(options, null))).toEqual(['08:20', '08:25', '08:30']);
});
