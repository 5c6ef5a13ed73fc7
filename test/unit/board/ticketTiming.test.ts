import { getTicketTiming } from '@/lib/board/ticketTiming';
import { buildOrder } from '@/test/support/builders';

const PREP_MINUTES = 10;

test.each([
  ['paid', '08:04:59', { kind: 'upcoming', minutes: 11 }],
  ['paid', '08:05:00', { kind: 'startNow' }],
  ['preparing', '08:07:00', { kind: 'upcoming', minutes: 8 }],
  ['preparing', '08:15:00', { kind: 'dueNow' }],
  ['preparing', '08:15:59', { kind: 'dueNow' }],
  ['preparing', '08:16:00', { kind: 'late', minutes: 1 }],
  ['paid', '08:17:30', { kind: 'late', minutes: 2 }],
  ['ready', '09:00:00', { kind: 'waiting' }],
] as const)('a %s ticket for 08:15 at %s has the timing %j', (status, time, expected) => {
  const now = Date.parse(`2027-01-08T${time}+01:00`);
  expect(getTicketTiming(buildOrder({ status }), PREP_MINUTES, now)).toEqual(expected);
});
